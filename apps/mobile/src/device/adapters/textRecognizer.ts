import { recognizeText } from 'expo-mlkit-ocr';
import type { TextRecognizer } from '../deviceServices';
import { convertToOcrPage } from './ocrPage';

export const textRecognizer: TextRecognizer = {
  recognizeText: async (image) => convertToOcrPage(await recognizeText(image.uri), image),
};
