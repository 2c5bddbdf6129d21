import { formatPrice, type MoneyTotal } from '@inventory/core';
import type { Age } from '../claim';
import { TEXT_STYLES } from './reportTheme';
import type { Paragraph, TextStyle } from './typesetter';

/** Joins the parts that are present. */
export function joinParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatAge({ years, months }: Age): string {
  const parts = [years > 0 && `${years} yr`, months > 0 && `${months} mo`].filter(Boolean);
  return parts.length > 0 ? parts.join(' ') : 'under 1 mo';
}

/** Returns the total in the home currency, then one line per currency that has no exchange rate. */
export function describeTotal(total: MoneyTotal, style: TextStyle, locale: string): Paragraph[] {
  return [
    { text: formatPrice(total, locale), style, isAmount: true },
    ...total.unconverted.map((money) => ({
      text: `+ ${formatPrice(money, locale)}`,
      style: TEXT_STYLES.captionStrong,
      isAmount: true,
    })),
  ];
}
