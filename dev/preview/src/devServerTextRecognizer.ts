import type { OcrPage } from '@inventory/core';
import type { TextRecognizer } from '@inventory/mobile/src/device/deviceServices';
import { readBlob } from './browserStorage';

/** A phone recognizes text on the device. The preview delegates to the development server. */
export function createDevServerTextRecognizer(apiUrl: string): TextRecognizer {
  return {
    async recognizeText(image) {
      const url = `${apiUrl}/dev/ocr`;
      const response = await fetch(url, { method: 'POST', body: await readBlob(image.uri) });
      if (!response.ok) {
        throw new Error(`Text recognition failed: url=${url}, status=${response.status}`);
      }
      return (await response.json()) as OcrPage;
    },
  };
}
