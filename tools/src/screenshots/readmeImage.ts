import path from 'node:path';
import sharp from 'sharp';
import { STANDARD_PHONE } from '../browser/phonePage';
import { resolveRepositoryPath } from '../repositoryPath';
import { OUTPUT_DIRECTORY } from './captureScreenshots';

const IMAGE_PATH = resolveRepositoryPath('docs/images/screens.png');
const SCREENS = [
  { scenarioName: 'home', colorScheme: 'light' },
  { scenarioName: 'inventory', colorScheme: 'light' },
  { scenarioName: 'detail-depreciation', colorScheme: 'light' },
  { scenarioName: 'receipt-form', colorScheme: 'light' },
  { scenarioName: 'spending', colorScheme: 'dark' },
];

export const README_SCENARIO_NAMES = SCREENS.map(({ scenarioName }) => scenarioName);

// In pixels.
const SCREEN_WIDTH = 480;
const SCREEN_HEIGHT = Math.round((SCREEN_WIDTH * STANDARD_PHONE.height) / STANDARD_PHONE.width);
const SCREEN_GAP = 28;
const CORNER_RADIUS = 48;

function drawRoundedRectangle(paintAttributes: string): Buffer {
  return Buffer.from(`<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${paintAttributes}/>
  </svg>`);
}

/** The outline separates a light screen from a light page, and a dark screen from a dark page. */
function frameScreenshot(imageName: string): Promise<Buffer> {
  return sharp(path.join(OUTPUT_DIRECTORY, `${imageName}.png`))
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([
      { input: drawRoundedRectangle('fill="none" stroke="#8886" stroke-width="4"') },
      { input: drawRoundedRectangle('fill="#000"'), blend: 'dest-in' },
    ])
    .toBuffer();
}

/** Joins the captured images of README_SCENARIO_NAMES into one row. */
export async function writeReadmeImage(): Promise<void> {
  const layers = await Promise.all(
    SCREENS.map(async ({ scenarioName, colorScheme }, index) => ({
      input: await frameScreenshot(`${scenarioName}-${colorScheme}`),
      left: index * (SCREEN_WIDTH + SCREEN_GAP),
      top: 0,
    })),
  );
  const width = SCREENS.length * (SCREEN_WIDTH + SCREEN_GAP) - SCREEN_GAP;
  await sharp({ create: { width, height: SCREEN_HEIGHT, channels: 4, background: 'transparent' } })
    .composite(layers)
    .png({ palette: true })
    .toFile(IMAGE_PATH);
}
