import * as core from '@inventory/core';
import type { CalendarDate, DateStyle, Money, Timestamp } from '@inventory/core';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export type Formatters = {
  locale: string;
  /** Returns the current date in the device's time zone. */
  getToday: () => CalendarDate;
  formatPrice: (money: Money) => string;
  formatEstimate: (money: Money) => string;
  formatSignedPrice: (money: Money) => string;
  formatSignedEstimate: (money: Money) => string;
  formatCompactAmount: (money: Money) => string;
  formatAmountInput: (money: Money) => string;
  parseAmountInput: (text: string, currency: string) => number | null;
  getCurrencySymbol: (currency: string) => string;
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  /** "Today", "Yesterday" or "Jan 6, 2027". */
  formatRelativeDate: (date: CalendarDate) => string;
  /** "2:41 PM" or "14:41", in the device's time zone. */
  formatTime: (timestamp: Timestamp) => string;
  /** "just now", "4 minutes ago" or, after a week, "Jan 1, 2027". */
  formatRelativeTime: (timestamp: Timestamp) => string;
  /** "1,204". */
  formatNumber: (value: number) => string;
  /** "1 item" or "1,204 items". `plural` defaults to `singular` with an "s". */
  formatCount: (count: number, singular: string, plural?: string) => string;
  /** "68%" for 0.68 and "−25%" for -0.25. */
  formatPercent: (fraction: number) => string;
};

export function createFormatters(locale: string, getCurrentTime: () => Date): Formatters {
  const numberFormat = new Intl.NumberFormat(locale);

  function getToday(): CalendarDate {
    return core.getCalendarDate(getCurrentTime(), 'system');
  }

  function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;
  }

  function formatPercent(fraction: number): string {
    const percent = Math.round(Math.abs(fraction) * 100);
    const sign = fraction < 0 && percent > 0 ? '−' : '';
    return `${sign}${numberFormat.format(percent)}%`;
  }

  function formatRelativeDate(date: CalendarDate): string {
    const ageDays = core.countDaysBetween(date, getToday());
    if (ageDays === 0) {
      return 'Today';
    }
    return ageDays === 1 ? 'Yesterday' : core.formatDate(date, locale);
  }

  // Hermes has no Intl.RelativeTimeFormat.
  function formatRelativeTime(timestamp: Timestamp): string {
    const instant = new Date(timestamp);
    const ageMinutes = (getCurrentTime().getTime() - instant.getTime()) / MS_PER_MINUTE;
    if (ageMinutes < 1) {
      return 'just now';
    }
    if (ageMinutes < MINUTES_PER_HOUR) {
      return `${formatCount(Math.floor(ageMinutes), 'minute')} ago`;
    }
    if (ageMinutes < MINUTES_PER_DAY) {
      return `${formatCount(Math.floor(ageMinutes / MINUTES_PER_HOUR), 'hour')} ago`;
    }
    if (ageMinutes < MINUTES_PER_WEEK) {
      return `${formatCount(Math.floor(ageMinutes / MINUTES_PER_DAY), 'day')} ago`;
    }
    return core.formatDate(core.getCalendarDate(instant, 'system'), locale);
  }

  // Hermes on iOS has no Intl.NumberFormat.prototype.formatToParts.
  function getCurrencySymbol(currency: string): string {
    return core
      .formatEstimate({ amountMinor: 0, currency }, locale)
      .replace(/\p{Nd}/u, '')
      .trim();
  }

  return {
    locale,
    getToday,
    formatPrice: (money) => core.formatPrice(money, locale),
    formatEstimate: (money) => core.formatEstimate(money, locale),
    formatSignedPrice: (money) => core.formatSignedPrice(money, locale),
    formatSignedEstimate: (money) => core.formatSignedEstimate(money, locale),
    formatCompactAmount: (money) => core.formatCompactAmount(money, locale),
    formatAmountInput: (money) => core.formatAmountInput(money, locale),
    parseAmountInput: (text, currency) => core.parseAmountInput(text, currency, locale),
    getCurrencySymbol,
    formatDate: (date, style) => core.formatDate(date, locale, style),
    formatRelativeDate,
    formatTime: (timestamp) =>
      new Date(timestamp).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
    formatRelativeTime,
    formatNumber: (value) => numberFormat.format(value),
    formatCount,
    formatPercent,
  };
}
