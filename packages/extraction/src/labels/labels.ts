import type { Language } from './language';
import { GERMAN } from './languages/de';
import { ENGLISH } from './languages/en';
import { SPANISH } from './languages/es';
import { FRENCH } from './languages/fr';
import { ITALIAN } from './languages/it';
import { DUTCH } from './languages/nl';
import { createPhraseSet, type PhraseSet } from './phraseSet';

/** All languages apply at once, because a forward or a marketplace's email mixes several. */
export const LANGUAGES: readonly Language[] = [ENGLISH, GERMAN, FRENCH, SPANISH, ITALIAN, DUTCH];

/** Returns the phrases of the named lists in every language. */
export function compileLabels(...listNames: (keyof Language)[]): PhraseSet {
  return createPhraseSet(
    ...LANGUAGES.flatMap((language) => listNames.map((listName) => language[listName])),
  );
}
