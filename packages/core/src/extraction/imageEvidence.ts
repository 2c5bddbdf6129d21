/** One line of recognized text. The box is in pixels, from the image's top left corner. */
export type OcrLine = { text: string; x: number; y: number; width: number; height: number };

export type OcrPage = { width: number; height: number; lines: OcrLine[] };

/** A label from the device's image classifier. `confidence` is from 0 to 1. */
export type ImageLabel = { text: string; confidence: number };

export const CAPTURE_MODES = ['item', 'receipt'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** What the phone recognized in a photo. Extraction reads this, never the pixels. */
export type ImageEvidence = { mode: CaptureMode; page: OcrPage; labels: ImageLabel[] };
