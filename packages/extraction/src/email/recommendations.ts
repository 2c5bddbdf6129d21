import { compileLabels } from '../labels/labels';
import { countWords } from '../labels/phraseSet';
import type { Line } from '../normalize/line';

const RECOMMENDATION_HEADINGS = compileLabels('recommendationHeading');
const ORDER_CONTENT = compileLabels(
  'itemsHeading',
  'sectionHeading',
  'orderId',
  'quantityLabel',
  'subtotal',
  'grandTotal',
  'total',
);

const MAX_HEADING_WORD_COUNT = 14;

/** Removes each block of advertised products, from its heading to the next part of the order. */
export function removeRecommendations(lines: Line[]): Line[] {
  let isAfterAmount = false;
  let isInBlock = false;
  return lines.filter(({ key, amounts }) => {
    // Before the first amount, "Best sellers" is a link in the shop's menu.
    const isHeading =
      isAfterAmount &&
      countWords(key) <= MAX_HEADING_WORD_COUNT &&
      RECOMMENDATION_HEADINGS.matchesPart(key);
    isInBlock = isHeading || (isInBlock && !ORDER_CONTENT.matchesStart(key));
    isAfterAmount ||= amounts.length > 0;
    return !isInBlock;
  });
}
