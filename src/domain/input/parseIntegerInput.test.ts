import { PRICE_RANGE } from '../cart/refusals';

import { getVisibleRefusal, parseIntegerInput } from './parseIntegerInput';

test.each([
  '1980',
  '1,980',
  '１９８０',
  '１，９８０円',
  '1、980',
  '¥1,980',
  '￥1980',
  '\\1980',
  ' 1 980 ',
  '　1980',
  '1980 Yen',
  '01980',
])('%j is 1980', (text) => {
  expect(parseIntegerInput(text, PRICE_RANGE)).toEqual({ value: 1980, refusal: null });
});

test.each(['15%', '１５％', '15個', '15枚'])('%j is 15', (text) => {
  expect(parseIntegerInput(text, PRICE_RANGE).value).toBe(15);
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['abc', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['19,80', 'notANumber'],
  ['100+50', 'notANumber'],
  ['1万', 'notANumber'],
  ['12.5', 'notAWholeNumber'],
  ['1.000', 'notAWholeNumber'],
  ['0', 'priceOutOfRange'],
  ['-5', 'priceOutOfRange'],
  ['10,000,000', 'priceOutOfRange'],
  ['9'.repeat(30), 'priceOutOfRange'],
])('%j is refused as %s', (text, refusal) => {
  expect(parseIntegerInput(text, PRICE_RANGE)).toEqual({ value: null, refusal });
});

test.each([
  ['empty', false, null],
  ['empty', true, 'empty'],
  ['notANumber', false, 'notANumber'],
])('the refusal %s with isSubmitted %s shows as %s', (refusal, isSubmitted, expectedRefusal) => {
  expect(getVisibleRefusal(refusal, isSubmitted)).toBe(expectedRefusal);
});
