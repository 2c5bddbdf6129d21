import { getMinorUnitDigits } from './currencies';
import { convertMinorToMajor, type Money } from './minorUnits';

const MINUS_SIGN = '−';
const MIN_ESTIMATE_WITHOUT_DECIMALS = 10;
const MIN_COMPACT_AMOUNT = 10_000;
const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'K' },
];

// Constructing an Intl.NumberFormat is much slower than calling one, and lists format every row.
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, locale: string, digitCount: number): Intl.NumberFormat {
  const cacheKey = `${currency} ${locale} ${digitCount}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

function formatAmount(
  { amountMinor, currency }: Money,
  locale: string,
  digitCount: number,
): string {
  const magnitude = Math.abs(convertMinorToMajor(amountMinor, currency));
  const text = getFormatter(currency, locale, digitCount).format(magnitude);
  return amountMinor < 0 ? MINUS_SIGN + text : text;
}

/** Formats an amount that was paid or received, with every decimal: "$1,999.00". */
export function formatPrice(money: Money, locale: string): string {
  return formatAmount(money, locale, getMinorUnitDigits(money.currency));
}

/** Formats an amount that is rounded to whole units: "$750". */
export function formatWholeAmount(money: Money, locale: string): string {
  return formatAmount(money, locale, 0);
}

export function isSmallEstimate({ amountMinor, currency }: Money): boolean {
  return Math.abs(convertMinorToMajor(amountMinor, currency)) < MIN_ESTIMATE_WITHOUT_DECIMALS;
}

/** Formats an estimated value in whole units ("$750"), with decimals only below 10 ("$4.25"). */
export function formatEstimate(money: Money, locale: string): string {
  const hasDecimals = money.amountMinor !== 0 && isSmallEstimate(money);
  return hasDecimals ? formatPrice(money, locale) : formatWholeAmount(money, locale);
}

/** Formats a gain or a loss: "+$86.00" or "−$389.00". */
export function formatSignedPrice(money: Money, locale: string): string {
  return (money.amountMinor > 0 ? '+' : '') + formatPrice(money, locale);
}

/** Formats a change in estimated value: "+$171" or "−$72". */
export function formatSignedEstimate(money: Money, locale: string): string {
  return (money.amountMinor > 0 ? '+' : '') + formatEstimate(money, locale);
}

/** Formats a non-negative total as "$26.9K". Hermes on iOS has no compact notation in Intl. */
export function formatCompactAmount(money: Money, locale: string): string {
  const amount = convertMinorToMajor(money.amountMinor, money.currency);
  const roundedAmount = Number(amount.toPrecision(4));
  const unit = COMPACT_UNITS.find(({ divisor }) => roundedAmount >= divisor);
  if (!unit || amount < MIN_COMPACT_AMOUNT) {
    return formatEstimate(money, locale);
  }
  const text = getFormatter(money.currency, locale, 1).format(amount / unit.divisor);
  return text.replace(/\p{Nd}(?=\P{Nd}*$)/u, (lastDigit) => lastDigit + unit.suffix);
}
