import { isKana } from './scripts';
import type { NumeralPart } from './tokens';

/** Shorter sequences of spoken digits are usually words: いちご, にく. */
const MIN_SPOKEN_DIGIT_COUNT = 3;

type Parts = readonly NumeralPart[];

function concatenateDigits(parts: Parts): number {
  return parts.every((part) => part.value < 10)
    ? Number(parts.map((part) => part.value).join(''))
    : NaN;
}

/** Evaluates 二九八 or にーきゅーはち. */
function evaluateJapaneseDigits(parts: Parts): number {
  const isSpoken = parts.some((part) => isKana(part.script));
  return isSpoken && parts.length < MIN_SPOKEN_DIGIT_COUNT ? NaN : concatenateDigits(parts);
}

/** Evaluates "ninety eight", "two ninety eight", "two oh five" or "two nine eight". */
function evaluateEnglishDigits(parts: Parts): number {
  if (parts.some((part) => part.script === 'arabic')) return NaN;
  const groups: number[] = [];
  for (const { value } of parts) {
    const previous = groups[groups.length - 1] ?? 0;
    const isOnesDigit = previous >= 20 && previous % 10 === 0 && value >= 1 && value <= 9;
    if (isOnesDigit) groups[groups.length - 1] = previous + value;
    else groups.push(value);
  }
  const [first = NaN, second = NaN, third = NaN] = groups;
  if (groups.length === 1) return first;
  if (groups.length === 2) return first > 0 && second >= 10 ? first * 100 + second : NaN;
  if (groups.length === 3 && second === 0 && third < 10) return first * 100 + third;
  return concatenateDigits(parts);
}

/** Evaluates `parts` without a multiplier. No parts are 0. */
function evaluateDigits(parts: Parts): number {
  const pointIndex = parts.findIndex((part) => part.kind === 'decimalPoint');
  if (pointIndex !== -1) {
    const decimals = parts.slice(pointIndex + 1);
    const fraction = concatenateDigits(decimals) / 10 ** decimals.length;
    return evaluateDigits(parts.slice(0, pointIndex)) + fraction;
  }
  if (parts.length <= 1) return parts[0]?.value ?? 0;
  const isEnglish = parts.some((part) => part.script === 'latin');
  return isEnglish ? evaluateEnglishDigits(parts) : evaluateJapaneseDigits(parts);
}

/** Returns the exclusive upper bound of the coefficient of `multiplier`. */
function getCoefficientLimit(multiplier: NumeralPart): number {
  if (multiplier.script === 'latin') return multiplier.value === 100 ? 100 : Infinity;
  return multiplier.value < 1e4 ? 10 : Infinity;
}

/** Returns the coefficient of a multiplier that has none: 百 is 100, but 万 is not a number. */
function getImplicitCoefficient(multiplier: NumeralPart): number {
  return multiplier.script === 'latin' || multiplier.value < 1e4 ? 1 : NaN;
}

/**
 * Returns the value of `parts`, or NaN when they are malformed. A numeral is
 * `coefficient × multiplier + remainder`, split at its largest multiplier.
 */
export function evaluateNumeral(parts: Parts): number {
  const [multiplier] = parts
    .filter((part) => part.kind === 'multiplier')
    .sort((left, right) => right.value - left.value);
  if (multiplier === undefined) return evaluateDigits(parts);

  const index = parts.indexOf(multiplier);
  const coefficient =
    index === 0 ? getImplicitCoefficient(multiplier) : evaluateNumeral(parts.slice(0, index));
  const remainder = evaluateNumeral(parts.slice(index + 1));
  const isWellFormed =
    coefficient > 0 &&
    coefficient < getCoefficientLimit(multiplier) &&
    remainder < multiplier.value &&
    (Number.isInteger(coefficient) || (remainder === 0 && multiplier.value >= 1e3));
  // toFixed removes the floating-point error of a product such as 1.11 × 10,000.
  return isWellFormed ? Number((coefficient * multiplier.value).toFixed(6)) + remainder : NaN;
}
