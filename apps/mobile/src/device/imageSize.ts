type ImageSize = { width: number; height: number };

/** From 0 to 1. Lower values blur the small print on receipts. */
export const JPEG_QUALITY = 0.85;

/** Scales `size` down, never up, so that its longer edge is at most `maxEdgePixels`. */
export function limitImageSize(size: ImageSize, maxEdgePixels: number): ImageSize {
  const scale = Math.min(1, maxEdgePixels / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
