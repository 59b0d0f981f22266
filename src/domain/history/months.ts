// A month is a YYYY-MM string in the device's time zone, so string order is time order.

const MS_PER_MINUTE = 60_000;
const CHART_MONTH_COUNT = 6;

/** Returns `date` in the device's time zone as YYYY-MM-DDTHH:mm:ss. */
export function getLocalDateTime(date: Date): string {
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(localTimeMs).toISOString().slice(0, 19);
}

export function getMonth(localDateTime: string): string {
  return localDateTime.slice(0, 7);
}

export function splitMonth(month: string): { year: number; monthNumber: number } {
  return { year: Number(month.slice(0, 4)), monthNumber: Number(month.slice(5, 7)) };
}

function getMonthIndex(month: string): number {
  const { year, monthNumber } = splitMonth(month);
  return year * 12 + monthNumber - 1;
}

export function addMonths(month: string, monthCount: number): string {
  const index = getMonthIndex(month) + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

/** Returns the six months, oldest first, that contain `month`. Pages end at `latestMonth`. */
export function listChartMonths(month: string, latestMonth: string): string[] {
  const pageIndex = Math.floor(
    (getMonthIndex(latestMonth) - getMonthIndex(month)) / CHART_MONTH_COUNT,
  );
  const firstMonth = addMonths(latestMonth, 1 - (pageIndex + 1) * CHART_MONTH_COUNT);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => addMonths(firstMonth, index));
}
