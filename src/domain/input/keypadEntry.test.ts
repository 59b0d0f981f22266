import { applyKey, createKeypadEntry, EMPTY_ENTRY } from './keypadEntry';

test.each([
  ['digits form the price', '2 9 8', '298', '', 'price'],
  ['00 appends two zeros', '5 00', '500', '', 'price'],
  ['leading zeros are dropped', '00 0 7', '7', '', 'price'],
  ['backspace removes one digit', '5 00 backspace', '50', '', 'price'],
  ['backspace on an empty entry does nothing', 'backspace', '', '', 'price'],
  ['digits after × form the quantity', '9 8 quantity 1 2', '98', '12', 'quantity'],
  ['backspace edits the quantity', '9 quantity 1 2 backspace', '9', '1', 'quantity'],
  ['backspace leaves an empty quantity', '9 quantity backspace', '9', '', 'price'],
  ['a second × returns to the price', '9 quantity 3 quantity 8', '98', '3', 'price'],
  ['a third × restarts the quantity', '9 quantity 3 quantity quantity 4', '9', '4', 'quantity'],
  ['a long price stays out of range', '1 00 00 00 00 00', '10000000', '', 'price'],
  ['a long quantity stays out of range', '9 quantity 1 2 3 4', '9', '123', 'quantity'],
])('%s', (_name, keys, priceDigits, quantityDigits, activeField) => {
  expect(keys.split(' ').reduce(applyKey, EMPTY_ENTRY)).toEqual({
    priceDigits,
    quantityDigits,
    activeField,
  });
});

test.each([
  [1, ''],
  [3, '3'],
])('a prefilled quantity of %i shows as %j', (quantity, quantityDigits) => {
  expect(createKeypadEntry(298, quantity)).toEqual({
    priceDigits: '298',
    quantityDigits,
    activeField: 'price',
  });
});
