/** @jest-environment ./src/domain/testing/timeZoneEnvironment.js */
import { addMonths, getLocalDateTime, getMonth, listChartMonths, splitMonth } from './months';

test.each([
  ['Asia/Tokyo', '2027-01-31T14:59:59.999Z', -540, '2027-01-31T23:59:59', '2027-01'],
  ['Asia/Tokyo', '2027-01-31T15:00:00Z', -540, '2027-02-01T00:00:00', '2027-02'],
  ['America/Los_Angeles', '2027-01-01T07:59:59Z', 480, '2026-12-31T23:59:59', '2026-12'],
  ['America/Los_Angeles', '2027-07-01T07:00:00Z', 420, '2027-07-01T00:00:00', '2027-07'],
  ['Asia/Kathmandu', '2027-02-28T18:15:00Z', -345, '2027-03-01T00:00:00', '2027-03'],
])(
  "in %s, the month of %s follows the device's zone",
  (timeZone, timestamp, offsetMinutes, expectedDateTime, expectedMonth) => {
    globalThis.setTimeZone(timeZone);
    const date = new Date(timestamp);
    expect(date.getTimezoneOffset()).toBe(offsetMinutes);
    expect(getLocalDateTime(date)).toBe(expectedDateTime);
    expect(getMonth(getLocalDateTime(date))).toBe(expectedMonth);
  },
);

test('a month splits into its year and its number from 1', () => {
  expect(splitMonth('2027-09')).toEqual({ year: 2027, monthNumber: 9 });
});

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
  ['2027-03', -120, '2017-03'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each(['2027-02', '2026-09'])(
  '%s is on the chart page that ends at the latest month',
  (month) => {
    expect(listChartMonths(month, '2027-02')).toEqual([
      '2026-09',
      '2026-10',
      '2026-11',
      '2026-12',
      '2027-01',
      '2027-02',
    ]);
  },
);

test('the seventh month back ends the previous chart page', () => {
  expect(listChartMonths('2026-08', '2027-02').at(-1)).toBe('2026-08');
});
