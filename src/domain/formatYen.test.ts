import { formatSen, formatSignedYen, formatYen } from './formatYen';

test.each([
  [0, '¥0'],
  [999, '¥999'],
  [1000, '¥1,000'],
  [999_999_999, '¥999,999,999'],
])('%i yen is %s', (amountYen, expectedText) => {
  expect(formatYen(amountYen)).toBe(expectedText);
});

test.each([
  [2, '+¥2'],
  [-1200, '−¥1,200'],
])('a difference of %i yen is %s', (amountYen, expectedText) => {
  expect(formatSignedYen(amountYen)).toBe(expectedText);
});

test.each([
  [21_384, '¥213.84'],
  [108_005, '¥1,080.05'],
  [10_800, '¥108'],
])('%i sen is %s', (amountSen, expectedText) => {
  expect(formatSen(amountSen)).toBe(expectedText);
});
