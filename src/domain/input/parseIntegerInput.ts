import { findRangeRefusal, type IntegerRange, type Refusal } from '../cart/refusals';

export type Parsed<T> = { value: T; refusal: null } | { value: null; refusal: Refusal };

export function acceptValue<T>(value: T): Parsed<T> {
  return { value, refusal: null };
}

export function refuseValue<T>(refusal: Refusal): Parsed<T> {
  return { value: null, refusal };
}

/** Japanese keyboards and fonts produce a backslash for the yen sign. */
const UNIT_PATTERN = /^[¥\\]|(?:円|yen|%|個|枚)$/gi;
const NUMBER_PATTERN = /^-?(?:\d+|\d{1,3}(?:,\d{3})+)(\.\d+)?$/;

/** Reads a typed integer. Full-width characters, separators, spaces and a unit are accepted. */
export function parseIntegerInput(text: string, range: IntegerRange): Parsed<number> {
  const numberText = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/、/g, ',')
    .replace(UNIT_PATTERN, '');
  if (numberText === '') return refuseValue('empty');

  const match = NUMBER_PATTERN.exec(numberText);
  if (match === null) return refuseValue('notANumber');
  // "1.000" may mean one or one thousand, so even a zero fraction is refused.
  if (match[1] !== undefined) return refuseValue('notAWholeNumber');

  const value = Number(numberText.replace(/,/g, ''));
  const refusal = findRangeRefusal(value, range);
  return refusal === null ? acceptValue(value) : refuseValue(refusal);
}

/** An empty field is no mistake until its form is submitted. Every other refusal shows at once. */
export function getVisibleRefusal(refusal: Refusal | null, isSubmitted: boolean): Refusal | null {
  return refusal === 'empty' && !isSubmitted ? null : refusal;
}
