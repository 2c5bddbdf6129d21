// Upper bounds of the advance widths in Inter Bold, in em.
const DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.34;
const OTHER_WIDTH_EM = 1;

function getCharacterWidthEm(character: string): number {
  if (/[\d$€£¥+−]/.test(character)) {
    return DIGIT_WIDTH_EM;
  }
  return /[.,'’\s]/.test(character) ? SEPARATOR_WIDTH_EM : OTHER_WIDTH_EM;
}

/** Returns the largest font size, up to `maxFontSize`, at which `amountText` fits one line. */
export function fitFontSize(amountText: string, lineWidth: number, maxFontSize: number): number {
  const widthEm = Array.from(amountText, getCharacterWidthEm).reduce(
    (sum, width) => sum + width,
    0,
  );
  return Math.min(maxFontSize, Math.floor(lineWidth / widthEm));
}
