import type { Topic } from './lexicon';

/** `score` is on the scale of the term scores in rankTopics.ts, and can be negative. */
type FormRule = { topic: Topic; score: number; pattern: RegExp };

const ISBN = /\b97[89](-?\d){10}\b/;
// "(Paperback)", ": A Novel"
const BINDING = /[-:,([] ?(paperback|hardcover|broché|relié|roman|a novel|a memoir) ?([-,()\]]|$)/i;
// "(Discworld, #4)", "(Discworld, 4)"
const SERIES_NUMBER = /\([^()]+( #|[a-z], )\d{1,2}([.-]\d+)?[);]/;
const VOLUME_NUMBER = /\b(book|volume|vol\.?|tome) \d{1,2}\b/i;
const EDITION = /\b(\d+(st|nd|rd|th)|second|third|fourth|revised|student|spanish) ed(ition|\.)/i;
// "(Oxford World's Classics)"
const SERIES_NAME = /\([^()]*\b(series|classics|library|guides?|books?|studies)\b[^()]*\)$/i;
const SUBTITLE = /[a-z!?]: \w/i;
const SENTENCE_SUBTITLE = /: (an?|the|how|why|what|from|your|\d+ [a-z]+) /i;
const SENTENCE_START = /^(the|an?|how|why|what|when|where|who|i|you|we) /i;
// "of the", "in my": product listings omit determiners.
const DETERMINER = /\b(of|in|to|and|on|from|for|at|with) (the|an?|my|your) /i;
const AUTHOR = / by [A-Z][a-z.]+ [A-Z][a-z]+$/;
const MEASUREMENT = /\d[ -]?("|''|(mm|cm|inch|inches|ft|oz|ounces?|lbs?|ml|g|kg|gb|x)\b)/i;
const PACK_SIZE = /\d[ -]?(pack|pcs?|pieces?|count|ct)\b|\b(pack|set) of \d|\bset$/i;
const MODEL_NUMBER = /\b[A-Z]+-?\d{2,}/;

// "Oatmeal / M"
const SIZE_VARIANT = / \/ (XX?S|S|M|L|[X23]?XL)$/;
// "(PS5)", "- Nintendo Switch"
const GAME_PLATFORM = /[-(] ?(PS[345]|PlayStation \d|Xbox [\w ]+|Nintendo Switch)\)?$/i;
// "1:24"
const MODEL_SCALE = /\b1: ?\d{2,3}\b(?!,)|\b1[/:] ?\d+ scale/i;
// "225/65R17"
const TIRE_SIZE = /\b\d{3}\/\d\d ?Z?R ?\d\d\b/;
// "Fits 2012-2017"
const MODEL_YEARS = /\b(for|fits?|with|select) (19|20)\d\d ?- ?(19|20)?\d\d\b/i;
// Car stereos list many terms of other electronics before this one.
const DASHBOARD_MOUNTING = /\b(in-dash|(single|double)[ -]din)\b/i;

/** Evidence in how a name is written, for products whose words alone say little. */
export const FORM_RULES: FormRule[] = [
  { topic: 'books', score: 12, pattern: ISBN },
  { topic: 'books', score: 8, pattern: SERIES_NUMBER },
  { topic: 'books', score: 6, pattern: VOLUME_NUMBER },
  { topic: 'books', score: 6, pattern: BINDING },
  { topic: 'books', score: 4, pattern: EDITION },
  { topic: 'books', score: 4, pattern: SERIES_NAME },
  { topic: 'books', score: 4, pattern: SENTENCE_SUBTITLE },
  { topic: 'books', score: 4, pattern: SENTENCE_START },
  { topic: 'books', score: 3, pattern: SUBTITLE },
  { topic: 'books', score: 3, pattern: DETERMINER },
  { topic: 'books', score: 1.5, pattern: AUTHOR },
  { topic: 'books', score: -4, pattern: MEASUREMENT },
  { topic: 'books', score: -4, pattern: PACK_SIZE },
  { topic: 'books', score: -2, pattern: MODEL_NUMBER },
  { topic: 'clothing', score: 5, pattern: SIZE_VARIANT },
  { topic: 'electronics', score: 10, pattern: GAME_PLATFORM },
  { topic: 'toys', score: 8, pattern: MODEL_SCALE },
  { topic: 'vehicle', score: 16, pattern: DASHBOARD_MOUNTING },
  { topic: 'vehicle', score: 6, pattern: TIRE_SIZE },
  { topic: 'vehicle', score: 4, pattern: MODEL_YEARS },
];
