import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font } from 'fontkit';

export type FontWeight = 'regular' | 'semibold';

/** Text that one font file can draw. */
export type FontRun = { text: string; fontPath: string };

const require = createRequire(import.meta.url);

/** Inter has Latin, Greek and Cyrillic. */
const PRIMARY_PATH_BY_WEIGHT: Record<FontWeight, string> = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const FALLBACK_PATH_BY_WEIGHT: Record<FontWeight, string> = {
  regular: require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  semibold:
    require.resolve('@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf'),
};

const primaryFont = createFont(readFileSync(PRIMARY_PATH_BY_WEIGHT.regular)) as Font;
const primaryCodePoints = new Set(primaryFont.characterSet);

export function splitIntoFontRuns(text: string, weight: FontWeight): FontRun[] {
  const runs: FontRun[] = [];
  for (const character of text) {
    const isPrimary = primaryCodePoints.has(character.codePointAt(0) ?? 0);
    const fontPath = (isPrimary ? PRIMARY_PATH_BY_WEIGHT : FALLBACK_PATH_BY_WEIGHT)[weight];
    const lastRun = runs.at(-1);
    if (lastRun?.fontPath === fontPath) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, fontPath });
    }
  }
  return runs;
}
