import sharp from 'sharp';

/** `scale` is the prepared image's size divided by the original's `width` and `height`. */
export type PreparedImage = { png: Buffer; width: number; height: number; scale: number };

const LONG_EDGE_PIXELS = 2000;
/** Tesseract needs this width for the 40 to 50 characters in a row of a long receipt. */
const MIN_WIDTH_PIXELS = 1100;
const MAX_HEIGHT_PIXELS = 8000;
const BACKGROUND_BLUR_SIGMA = 25;
const NOISE_BLUR_SIGMA = 1;
const WHITE = 255;

function calculateScale(width: number, height: number): number {
  const scale = Math.max(LONG_EDGE_PIXELS / Math.max(width, height), MIN_WIDTH_PIXELS / width);
  return Math.min(scale, MAX_HEIGHT_PIXELS / height);
}

/** Scales a photo and removes its shadows, by dividing it by a blurred copy of itself. */
export async function prepareImage(image: Buffer): Promise<PreparedImage> {
  const { width, height } = (await sharp(image).metadata()).autoOrient;
  const { data, info } = await sharp(image, { autoOrient: true })
    .flatten({ background: 'white' })
    .grayscale()
    .resize({ height: Math.ceil(height * calculateScale(width, height)) })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 1 } as const;
  const background = await sharp(data, { raw })
    .blur(BACKGROUND_BLUR_SIGMA)
    .grayscale()
    .raw()
    .toBuffer();
  const quotient = data.map((value, index) =>
    Math.min(WHITE, (WHITE * value) / (background[index] || 1)),
  );
  const png = await sharp(quotient, { raw }).blur(NOISE_BLUR_SIGMA).normalize().png().toBuffer();
  return { png, width, height, scale: info.height / height };
}
