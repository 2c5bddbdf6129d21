import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeCamera } from './fakeCamera';

const DEFAULT_PHOTO_PATH = path.join(__dirname, 'photo.jpg');
const PHOTO_SIZE = { width: 1200, height: 1600 };
const TEXT_LINE_BOX = { x: 100, width: 1000, height: 40 };
const TEXT_LINE_PITCH_PIXELS = 60;

function buildOcrPage(textLines) {
  const lines = textLines.map((text, index) => ({
    ...TEXT_LINE_BOX,
    text,
    y: (index + 1) * TEXT_LINE_PITCH_PIXELS,
  }));
  return { ...PHOTO_SIZE, lines };
}

/** The camera and the image library take photos from one queue. */
export function createFakeImages(fileSystem) {
  const queuedPhotoUris = [];
  const evidenceByUri = new Map();
  const camera = createFakeCamera(queuedPhotoUris);
  return {
    services: {
      ...camera.services,
      imageLibrary: { pickImages: async (maxCount) => queuedPhotoUris.splice(0, maxCount) },
      imageEncoder: { encodeUprightJpeg: async (uri) => ({ uri, ...PHOTO_SIZE }) },
      textRecognizer: {
        recognizeText: async ({ uri }) => evidenceByUri.get(uri)?.page ?? buildOcrPage([]),
      },
      imageLabeler: { labelImage: async ({ uri }) => evidenceByUri.get(uri)?.labels ?? [] },
    },
    controls: {
      ...camera.controls,
      /**
       * Pass `textLines`, which are laid out from top to bottom, or a complete OcrPage as `page`.
       * Each label is `{ text, confidence }`. `bytes` defaults to a small valid JPEG.
       */
      queuePhoto({
        textLines = [],
        page = buildOcrPage(textLines),
        labels = [],
        bytes = readFileSync(DEFAULT_PHOTO_PATH),
      } = {}) {
        const uri = fileSystem.createTemporaryFile(bytes);
        evidenceByUri.set(uri, { page, labels });
        queuedPhotoUris.push(uri);
      },
    },
  };
}
