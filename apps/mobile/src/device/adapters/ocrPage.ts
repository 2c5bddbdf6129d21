import type { OcrPage } from '@inventory/core';
import type { RecognitionResult } from 'expo-mlkit-ocr';
import type { LocalImage } from '../deviceServices';

export function convertToOcrPage(result: RecognitionResult, image: LocalImage): OcrPage {
  const lines = result.blocks
    .flatMap((block) => block.lines)
    // Contrary to its type, boundingBox is an empty object on Android when ML Kit reports no box.
    .filter((line) => 'x' in line.boundingBox)
    .map((line) => ({ text: line.text, ...line.boundingBox }));
  return { width: image.width, height: image.height, lines };
}
