import { describeRefusal } from './describe';
import { englishMessages } from './locales/en';
import { japaneseMessages } from './locales/ja';
import { TRANSLATORS } from './translate';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    listEntries(messages).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  );
}

test('both languages have the same keys with the same placeholders', () => {
  expect(getPlaceholdersByKey(englishMessages)).toEqual(getPlaceholdersByKey(japaneseMessages));
});

test('no English message contains Japanese text', () => {
  const japanesePattern = /[\u3040-\u30ff\u4e00-\u9fff]/;
  expect(listEntries(englishMessages).filter(([, text]) => japanesePattern.test(text))).toEqual([]);
});

test('a count selects the English plural form', () => {
  expect(TRANSLATORS.en('common.unitCount', { count: 1 })).toBe('1 item');
  expect(TRANSLATORS.en('common.unitCount', { count: 2 })).toBe('2 items');
});

describe.each(Object.entries(TRANSLATORS))('in "%s"', (_locale, t) => {
  test('every refusal has a value for each placeholder', () => {
    for (const refusal of Object.keys(englishMessages.refusal))
      expect(describeRefusal(t, refusal)).not.toMatch(/missing|%\{/);
  });

  test.each([
    ['priceOutOfRange', '9,999,999'],
    ['quantityOutOfRange', '99'],
    ['labelTooLong', '40'],
    ['budgetOutOfRange', '99,999,999'],
    ['cartFull', '200'],
    ['totalTooLarge', '999,999,999'],
  ])('the refusal %s names the limit %s', (refusal, limit) => {
    expect(describeRefusal(t, refusal)).toContain(limit);
  });
});
