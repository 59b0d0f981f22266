import type { Settings } from '../settings';

import type { FoodTaxRate, TaxRate } from './types';

export interface FoodRateChange {
  /** The first day of the new rate, as YYYY-MM-DD in Japan time. */
  date: string;
  taxRate: FoodTaxRate;
  /** The first and last day on which a tag may show its tax-included price at either rate. */
  mixedTagPeriod: [firstDate: string, lastDate: string];
}

/** Newest first. docs/calculation.md gives the source and status of these dates. */
const FOOD_RATE_CHANGES: FoodRateChange[] = [
  { date: '2029-04-01', taxRate: 8, mixedTagPeriod: ['2029-02-01', '2029-05-31'] },
  { date: '2027-04-01', taxRate: 1, mixedTagPeriod: ['2027-02-01', '2027-05-31'] },
];

const JAPAN_UTC_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Returns the calendar date of `date` in Japan as YYYY-MM-DD, whatever the device's time zone. */
export function getJapanDate(date: Date): string {
  return new Date(date.getTime() + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function findLatestFoodRateChange(japanDate: string): FoodRateChange | null {
  return FOOD_RATE_CHANGES.find((change) => change.date <= japanDate) ?? null;
}

/** Returns the change that Cart must ask about: in force, unanswered and different from the setting. */
export function findUnansweredFoodRateChange(
  japanDate: string,
  settings: Pick<Settings, 'foodTaxRate' | 'answeredFoodRateDate'>,
): FoodRateChange | null {
  const change = findLatestFoodRateChange(japanDate);
  if (change === null || change.date === settings.answeredFoodRateDate) return null;
  return change.taxRate === settings.foodTaxRate ? null : change;
}

export function isMixedTagPeriod(japanDate: string): boolean {
  return FOOD_RATE_CHANGES.some(
    ({ mixedTagPeriod: [firstDate, lastDate] }) => firstDate <= japanDate && japanDate <= lastDate,
  );
}

export function getDefaultTaxRate(
  settings: Pick<Settings, 'defaultRate' | 'foodTaxRate'>,
): TaxRate {
  return settings.defaultRate === 10 ? 10 : settings.foodTaxRate;
}

/** Returns the food rate and 10%, followed by each of `otherRates` that is neither. */
export function listTaxRates(
  foodTaxRate: FoodTaxRate,
  otherRates: readonly TaxRate[] = [],
): TaxRate[] {
  return [...new Set<TaxRate>([foodTaxRate, 10, ...otherRates])];
}
