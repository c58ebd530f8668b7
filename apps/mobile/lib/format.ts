import { i18n } from '@/lib/i18n';
import { getSettings } from '@/lib/settings';

// These functions read the current language. A component that calls them re-renders on a language
// change through `useTranslation`.

function getLocale(): string {
  const { language, country } = getSettings();
  if (language === 'de') return 'de-DE';
  return country === 'US' ? 'en-US' : 'en-GB';
}

export function formatMoney(cents: number): string {
  return (cents / 100).toLocaleString(getLocale(), { style: 'currency', currency: 'EUR' });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(getLocale(), { maximumFractionDigits: 1 });
}

/** Rounds down, so that 0.799 does not read as the 80% that starts the next confidence band. */
export function formatPercent(fraction: number): string {
  const wholePercent = Math.floor(Number((fraction * 100).toFixed(6)));
  return (wholePercent / 100).toLocaleString(getLocale(), { style: 'percent' });
}

export function formatDate(isoDate: string): string {
  const options = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  return new Date(isoDate).toLocaleDateString(getLocale(), options);
}

export function formatDayAndMonth(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(getLocale(), { day: 'numeric', month: 'short' });
}

export function formatMonth(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(getLocale(), { month: 'short' });
}

export function formatWeekday(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(getLocale(), { weekday: 'long' });
}

export function formatTime(isoDate: string): string {
  return new Date(isoDate).toLocaleTimeString(getLocale(), { hour: 'numeric', minute: '2-digit' });
}

export function formatDateTime(isoDate: string): string {
  return `${formatDate(isoDate)}, ${formatTime(isoDate)}`;
}

/** "Today", "Yesterday" or the date, in the phone's time zone. */
export function formatRelativeDay(isoDate: string, now = new Date()): string {
  const day = new Date(isoDate).toDateString();
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (day === now.toDateString()) return i18n.t('today');
  if (day === yesterday.toDateString()) return i18n.t('yesterday');
  return formatDate(isoDate);
}
