export const CANVAS_SIZE_PIXELS = 1024;

export type IconStyle = {
  /** An SVG paint, such as a colour or `BRAND_GRADIENT`. */
  background: string;
  logoFill: string;
  /** At 1, the logo is two thirds as high as the canvas. */
  logoScale: number;
  hasShadow?: boolean;
};

export const BRAND_GRADIENT = 'url(#brand)';
export const PAPER_GRADIENT = 'url(#paper)';
export const MINT_GRADIENT = 'url(#mint)';

const TOOTH_COUNT = 5;
const TOOTH_PATH = 'l -46 38 q -7 6 -14 0 l -46 -38';

// The logo is a receipt in the shape of a house and a price tag. Its origin is the canvas centre.
const LOGO_OUTLINE = `
  M -40 -340 Q 0 -373 40 -340 L 241 -176 Q 265 -156 265 -124
  V 282 ${TOOTH_PATH.repeat(TOOTH_COUNT)}
  V -124 Q -265 -156 -241 -176 Z`;

// The tag's hole, and three rows that each have a name and an amount.
const LOGO_CUTOUTS = `
  <circle cy="-202" r="40" />
  <g stroke="black" stroke-width="44" stroke-linecap="round">
    <path d="M -162 -52 H 36 M 126 -52 H 162" />
    <path d="M -162 54 H -44 M 126 54 H 162" />
    <path d="M -162 160 H -4 M 86 160 H 162" />
  </g>`;

const DEFINITIONS = `
  <linearGradient id="brand" x2="0.5" y2="1">
    <stop stop-color="#17936A" /><stop offset="1" stop-color="#0A4733" />
  </linearGradient>
  <linearGradient id="paper" x2="0" y2="1">
    <stop offset="0.35" stop-color="#FFFFFF" /><stop offset="1" stop-color="#D3F3E1" />
  </linearGradient>
  <linearGradient id="mint" x2="0" y2="1">
    <stop stop-color="#9BEBC0" /><stop offset="1" stop-color="#3FBF87" />
  </linearGradient>
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
    <feDropShadow dy="18" stdDeviation="22" flood-color="#021A11" flood-opacity="0.4" />
  </filter>
  <mask id="cutouts"><path d="${LOGO_OUTLINE}" fill="white" stroke="white" />${LOGO_CUTOUTS}</mask>`;

export function createIconSvg({ background, logoFill, logoScale, hasShadow }: IconStyle): string {
  const centerPixels = CANVAS_SIZE_PIXELS / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE_PIXELS}" height="${CANVAS_SIZE_PIXELS}">
    <defs>${DEFINITIONS}</defs>
    <rect width="100%" height="100%" fill="${background}" />
    <g transform="translate(${centerPixels} ${centerPixels}) scale(${logoScale})" filter="${hasShadow ? 'url(#shadow)' : 'none'}">
      <path d="${LOGO_OUTLINE}" fill="${logoFill}" mask="url(#cutouts)" />
    </g>
  </svg>`;
}
