type FormRule = { pattern: RegExp; score: number };

/** Scores are on the scale of the term weights in scoreTopics.ts. */
const FORM_RULES: FormRule[] = [
  // An ISBN-13.
  { pattern: /\b97[89](-?\d){10}\b/, score: 12 },
  // A binding or a genre as a clause of its own: "(Paperback)", ": A Novel".
  {
    pattern: /[-:,([] ?(paperback|hardcover|hardback|broché|relié|a novel|a memoir) ?([-,()\]]|$)/i,
    score: 6,
  },
  // A number in a series: "(Discworld, #4)", "Book 2", "Vol. 3".
  { pattern: /\([^()]+ #\d{1,2}([.-]\d+)?[);]|\b(book|volume|vol\.?|tome) \d+\b/i, score: 8 },
  // A numbered or translated edition.
  {
    pattern:
      /\b(\d+(st|nd|rd|th)|second|third|fourth|fifth|revised|student|spanish|french|german) ed(ition|\.)/i,
    score: 4,
  },
  // A publisher's series: "(Very Short Introductions Series)".
  {
    pattern:
      /\([^()]*\b(series|classics|library|guides?|books?|editions|studies|press|myster(y|ies))\b[^()]*\)$/i,
    score: 4,
  },
  // A subtitle, and more so one that starts like a sentence.
  { pattern: /[a-z!?]: \w/i, score: 2.5 },
  { pattern: /: (an?|the|how|why|what|from|your|\d+ [a-z]+) /i, score: 4 },
  // A title that starts like a sentence.
  { pattern: /^(the|an?|how|why|what|when|where|who|i|you|we) /i, score: 3.5 },
  // A preposition with a determiner, which product listings omit.
  { pattern: /\b(of|in|to|and|on|from|for|at|with) (the|an?|my|your) /i, score: 2 },
  // A measurement, a pack size or a model number is evidence against a book.
  {
    pattern:
      /\d ?-?("|''|(mm|cm|inch|inches|ft|oz|ounces?|lbs?|ml|g|kg|gb|pack|pcs?|pieces?|count|ct|x)\b)|\b(pack|set) of \d/i,
    score: -4,
  },
  { pattern: /\b[A-Z]+-?\d{2,}/, score: -2 },
];

/** Scores how much `name` is formed like the title of a book. The result can be negative. */
export function scoreBookForm(name: string): number {
  return FORM_RULES.reduce(
    (sum, { pattern, score }) => (pattern.test(name) ? sum + score : sum),
    0,
  );
}
