import { splitMonth } from '@/domain/history/months';

import type { MessageKey, Translate } from './translate';

function getListEntry(t: Translate, listKey: MessageKey, index: number): string {
  return t(listKey).split(',')[index] ?? '';
}

function getMonthName(t: Translate, date: string): string {
  return getListEntry(t, 'date.months', splitMonth(date).monthNumber - 1);
}

// `month` and `date` below are strings that start with YYYY-MM and YYYY-MM-DD.

export function formatShortMonth(t: Translate, month: string): string {
  return getListEntry(t, 'date.shortMonths', splitMonth(month).monthNumber - 1);
}

export function formatYearMonth(t: Translate, month: string): string {
  return t('date.yearMonth', { year: splitMonth(month).year, month: getMonthName(t, month) });
}

export function formatDay(t: Translate, date: string): string {
  const utcDate = new Date(date.slice(0, 10));
  return t('date.day', {
    month: formatShortMonth(t, date),
    day: utcDate.getUTCDate(),
    weekday: getListEntry(t, 'date.weekdays', utcDate.getUTCDay()),
  });
}

export function formatFullDate(t: Translate, date: string): string {
  return t('date.fullDate', {
    year: splitMonth(date).year,
    month: getMonthName(t, date),
    day: Number(date.slice(8, 10)),
  });
}
