import { BEAUTY_LEXICON } from './beauty';
import { BOOKS_LEXICON } from './books';
import { CLOTHING_LEXICON } from './clothing';
import { ELECTRONICS_LEXICON } from './electronics';
import { FOOD_LEXICON } from './food';
import { HOME_LEXICON } from './home';
import { JEWELRY_LEXICON } from './jewelry';
import type { Lexicon, Topic } from './lexicon';
import { OFFICE_LEXICON } from './office';
import { OTHER_LEXICON } from './other';
import { PETS_LEXICON } from './pets';
import { SPORTS_LEXICON } from './sports';
import { TOYS_LEXICON } from './toys';
import { VEHICLE_LEXICON } from './vehicle';

export * from './lexicon';

export const LEXICON_BY_TOPIC: ReadonlyMap<Topic, Lexicon> = new Map([
  ['beauty', BEAUTY_LEXICON],
  ['books', BOOKS_LEXICON],
  ['clothing', CLOTHING_LEXICON],
  ['electronics', ELECTRONICS_LEXICON],
  ['food', FOOD_LEXICON],
  ['home', HOME_LEXICON],
  ['jewelry', JEWELRY_LEXICON],
  ['office', OFFICE_LEXICON],
  ['other', OTHER_LEXICON],
  ['pets', PETS_LEXICON],
  ['sports', SPORTS_LEXICON],
  ['toys', TOYS_LEXICON],
  ['vehicle', VEHICLE_LEXICON],
]);
