import sharp from 'sharp';
import { resolveRepositoryPath } from '../repositoryPath';
import {
  BRAND_GRADIENT,
  CANVAS_SIZE_PIXELS,
  createIconSvg,
  MINT_GRADIENT,
  PAPER_GRADIENT,
  type IconStyle,
} from './iconSvg';

// Android launchers may crop an adaptive icon to a circle of 66/108 of its width.
const ADAPTIVE_LOGO_SCALE = 0.62;

const STYLE_BY_ASSET_NAME: Record<string, IconStyle & { sizePixels?: number }> = {
  icon: { background: BRAND_GRADIENT, logoFill: PAPER_GRADIENT, logoScale: 1, hasShadow: true },
  'icon-dark': { background: 'none', logoFill: MINT_GRADIENT, logoScale: 1 },
  'icon-tinted': { background: 'black', logoFill: 'white', logoScale: 1 },
  'adaptive-icon-background': { background: BRAND_GRADIENT, logoFill: 'none', logoScale: 1 },
  'adaptive-icon-foreground': {
    background: 'none',
    logoFill: PAPER_GRADIENT,
    logoScale: ADAPTIVE_LOGO_SCALE,
    hasShadow: true,
  },
  'adaptive-icon-monochrome': {
    background: 'none',
    logoFill: 'white',
    logoScale: ADAPTIVE_LOGO_SCALE,
  },
  'notification-icon': { background: 'none', logoFill: 'white', logoScale: 1.35, sizePixels: 96 },
  'splash-light': { background: 'none', logoFill: BRAND_GRADIENT, logoScale: 1 },
  'splash-dark': { background: 'none', logoFill: MINT_GRADIENT, logoScale: 1 },
};

for (const [assetName, style] of Object.entries(STYLE_BY_ASSET_NAME)) {
  const relativePath = `apps/mobile/assets/${assetName}.png`;
  await sharp(Buffer.from(createIconSvg(style)))
    .resize(style.sizePixels ?? CANVAS_SIZE_PIXELS)
    .png({ compressionLevel: 9 })
    .toFile(resolveRepositoryPath(relativePath));
  console.log(relativePath);
}
