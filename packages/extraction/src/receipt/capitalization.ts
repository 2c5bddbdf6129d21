import { findBrand } from '@inventory/core';

const ACRONYMS = new Set(
  'AA AAA USB LED OLED QLED HDMI UHD WLAN LAN RAM CPU GPU DIY UV AC EU UK US USA II III IV'.split(
    ' ',
  ),
);
const MINOR_WORDS = new Set('AND FOR OF THE WITH UND MIT FÜR DE ET CON EN'.split(' '));
const WORD_PATTERN = /[\p{L}\d]+(?:['’]\p{L}+)?/gu;

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function capitalizeWord(word: string, index: number): string {
  if (index > 0 && MINOR_WORDS.has(word)) {
    return word.toLowerCase();
  }
  // Models, sizes and abbreviations stay as printed.
  if (/\d/.test(word) || !/[AEIOUYÀ-Ý]/.test(word) || ACRONYMS.has(word)) {
    return word;
  }
  const brand = findBrand(word);
  return brand?.toUpperCase() === word ? brand : word.charAt(0) + word.slice(1).toLowerCase();
}

/** Converts "SONY USB-C CABLE 2M" to "Sony USB-C Cable 2M". Mixed case stays as printed. */
export function capitalizeName(name: string): string {
  if (/\p{Ll}{3}/u.test(name)) {
    return /\p{Lu}/u.test(name) ? name : capitalizeFirstLetter(name);
  }
  return name.replace(WORD_PATTERN, capitalizeWord);
}
