import Joi from 'joi';

/** One line of recognized text. The box is in pixels, from the image's top left corner. */
export type OcrLine = { text: string; x: number; y: number; width: number; height: number };

export type OcrPage = { width: number; height: number; lines: OcrLine[] };

/** A label from the device's image classifier. `confidence` is from 0 to 1. */
export type ImageLabel = { text: string; confidence: number };

export const CAPTURE_MODES = ['item', 'receipt'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** What the phone recognized in a photo. Extraction reads this, never the pixels. */
export type ImageEvidence = { mode: CaptureMode; page: OcrPage; labels: ImageLabel[] };

const MAX_OCR_LINE_COUNT = 2000;
const MAX_OCR_TEXT_LENGTH = 1000;
const MAX_IMAGE_LABEL_COUNT = 100;
const MAX_COORDINATE_PIXELS = 100_000;

const textSchema = Joi.string().allow('').max(MAX_OCR_TEXT_LENGTH);
const sizeSchema = Joi.number().min(0).max(MAX_COORDINATE_PIXELS);
// The box of text at the edge can start outside the image.
const offsetSchema = sizeSchema.min(-MAX_COORDINATE_PIXELS);

const ocrLineSchema = Joi.object<OcrLine>({
  text: textSchema,
  x: offsetSchema,
  y: offsetSchema,
  width: sizeSchema,
  height: sizeSchema,
});

const imageLabelSchema = Joi.object<ImageLabel>({
  text: textSchema,
  confidence: Joi.number().min(0).max(1),
});

export const imageEvidenceSchema = Joi.object<ImageEvidence>({
  mode: Joi.valid(...CAPTURE_MODES),
  page: Joi.object<OcrPage>({
    width: sizeSchema,
    height: sizeSchema,
    lines: Joi.array().max(MAX_OCR_LINE_COUNT).items(ocrLineSchema.optional()),
  }),
  labels: Joi.array().max(MAX_IMAGE_LABEL_COUNT).items(imageLabelSchema.optional()),
}).options({ presence: 'required' });
