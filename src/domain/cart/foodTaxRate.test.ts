/** @jest-environment ./src/domain/testing/timeZoneEnvironment.js */
import {
  findUnansweredFoodRateChange,
  getDefaultTaxRate,
  getJapanDate,
  isMixedTagPeriod,
  listTaxRates,
} from './foodTaxRate';

/** Returns the Japan dates 1 ms before and at the midnight that starts `date` in Japan. */
function listDatesAroundMidnight(date) {
  const midnightMs = Date.parse(`${date}T00:00:00+09:00`);
  return [midnightMs - 1, midnightMs].map((timeMs) => getJapanDate(new Date(timeMs)));
}

function findOfferedRate(japanDate, foodTaxRate, answeredFoodRateDate = null) {
  return (
    findUnansweredFoodRateChange(japanDate, { foodTaxRate, answeredFoodRateDate })?.taxRate ?? null
  );
}

describe.each([
  ['America/Los_Angeles', 480],
  ['Asia/Tokyo', -540],
  ['Pacific/Kiritimati', -840],
])('with the device in %s', (timeZone, januaryOffsetMinutes) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('the time zone is in effect', () => {
    expect(new Date('2027-01-15T00:00:00Z').getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test('1% is offered from midnight on 2027-04-01 in Japan', () => {
    const dates = listDatesAroundMidnight('2027-04-01');
    expect(dates.map((date) => findOfferedRate(date, 8))).toEqual([null, 1]);
  });

  test('8% is offered from midnight on 2029-04-01 in Japan', () => {
    const dates = listDatesAroundMidnight('2029-04-01');
    expect(dates.map((date) => findOfferedRate(date, 1, '2027-04-01'))).toEqual([null, 8]);
  });

  test.each(['2027-02-01', '2029-02-01'])('mixed tags start at midnight on %s in Japan', (date) => {
    expect(listDatesAroundMidnight(date).map(isMixedTagPeriod)).toEqual([false, true]);
  });

  test.each(['2027-06-01', '2029-06-01'])('mixed tags end at midnight on %s in Japan', (date) => {
    expect(listDatesAroundMidnight(date).map(isMixedTagPeriod)).toEqual([true, false]);
  });
});

describe('the food rate question', () => {
  test('stays until it is answered', () => {
    expect(findOfferedRate('2029-03-31', 8)).toBe(1);
  });

  test('is not repeated after the shopper declines', () => {
    expect(findOfferedRate('2027-04-02', 8, '2027-04-01')).toBeNull();
  });

  test('is not asked if the setting already has the new rate', () => {
    expect(findOfferedRate('2029-04-01', 8)).toBeNull();
  });
});

test.each([
  [8, 8, 8],
  [8, 1, 1],
  [10, 1, 10],
])('default rate %i with food rate %i gives %i', (defaultRate, foodTaxRate, expectedRate) => {
  expect(getDefaultTaxRate({ defaultRate, foodTaxRate })).toBe(expectedRate);
});

test('the rate choices are the food rate, 10% and each other rate once', () => {
  expect(listTaxRates(1, [10, 8, 8, 0])).toEqual([1, 10, 8, 0]);
});
