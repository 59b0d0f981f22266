import { evaluateNumeral } from './evaluateNumeral';
import { getScript, isKana } from './scripts';
import { isNumeralPart, type NumeralPart, type Token } from './tokens';

/** Kana numerals that also end many words or are particles: あなご, かに, えびせん. */
const WORD_ENDING_PATTERN = /^(?:.|じゅう|せん|ぜん|まる)$/;
const NON_PRICE_UNITS: readonly Token['kind'][] = ['counter', 'percent', 'tenths', 'sizeUnit'];
const UNITS: readonly Token['kind'][] = [
  ...NON_PRICE_UNITS,
  'yen',
  'discountLabel',
  'discountSuffix',
];

interface Group {
  parts: [NumeralPart, ...NumeralPart[]];
  /** Whether the first part may be the end of the preceding kana word. */
  mayEndWord: boolean;
}

function mayBeParticle(part: NumeralPart): boolean {
  return part.text === 'に' && part.gap === 'none';
}

function mayEndKanaWord(part: NumeralPart, previous: Token | undefined): boolean {
  if (part.gap !== 'none' || previous?.kind !== 'unknown' || !isKana(part.script)) return false;
  if (getScript(previous.text.slice(-1)) !== part.script) return false;
  return part.script === 'katakana' || WORD_ENDING_PATTERN.test(part.text);
}

/** Returns whether the unspaced numeral at `index` has a unit of its own, as in `二百 三個`. */
function hasNonPriceUnit(tokens: readonly Token[], index: number): boolean {
  const end = tokens
    .slice(index + 1)
    .find((token) => !isNumeralPart(token) || token.gap !== 'none');
  return end !== undefined && NON_PRICE_UNITS.includes(end.kind);
}

/** Returns whether the kana `group` continues in another script: さん百円, but not りんご百円. */
function canLeaveKana({ parts, mayEndWord }: Group, next: NumeralPart): boolean {
  const [first] = parts;
  if (parts.some((part) => !isKana(part.script))) return true;
  if (mayEndWord || Number.isNaN(evaluateNumeral(parts))) return false;
  if (parts.length > 1) return true;
  return next.script === 'kanji' && next.gap === 'none' && !mayBeParticle(first);
}

function canExtendGroup(group: Group, tokens: readonly Token[], index: number): boolean {
  const last = group.parts[group.parts.length - 1];
  const next = tokens[index];
  if (last === undefined || !isNumeralPart(next) || next.gap === 'punctuation') return false;
  if (next.gap === 'space') {
    if (group.mayEndWord && group.parts.length === 1) return false;
    if (next.script !== 'latin' && hasNonPriceUnit(tokens, index)) return false;
  }
  if (last.kind === 'digit' && next.kind === 'digit') {
    return last.script === next.script && next.script !== 'arabic';
  }
  return last.script === next.script || !isKana(last.script) || canLeaveKana(group, next);
}

/** Returns whether `tokens[index]` is the "and" of "two hundred and five". */
function isInnerAnd(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index]?.text === 'and' &&
    tokens[index - 1]?.kind === 'multiplier' &&
    isNumeralPart(tokens[index + 1])
  );
}

/** Returns whether a group of kana is a numeral and not syllables of a word. */
function isKanaNumeral(group: Group, value: number, previous?: Token, next?: Token): boolean {
  const [first] = group.parts;
  const isSingleDigit = group.parts.length === 1 && first.kind === 'digit';
  if (previous === undefined && next === undefined) return true;
  if (isSingleDigit && (group.mayEndWord || /^[しくシク]$/.test(first.text))) return false;
  if (next?.kind === 'yen' || previous?.kind === 'yenSign') return true;
  if (Number.isNaN(value)) return false;
  return !isSingleDigit || previous?.kind === 'times' || (!!next && UNITS.includes(next.kind));
}

function createToken(group: Group, previous?: Token, next?: Token): Token {
  const { parts, mayEndWord } = group;
  const { script, gap } = parts[0];
  const text = parts.map((part) => part.text).join('');
  const value = mayEndWord ? NaN : evaluateNumeral(parts);
  const isAllKana = parts.every((part) => isKana(part.script));
  if (isAllKana && !isKanaNumeral(group, value, previous, next)) {
    return { kind: 'unknown', text, gap };
  }
  return { kind: 'numeral', text, value, script, gap };
}

/**
 * Returns whether `part`, which `rest` follows, cannot start a numeral: the まん of ピーマン, the
 * particle of 昼ごはんにろっぴゃく, or the interjection "oh".
 */
function isInvalidStart(part: NumeralPart, rest: readonly Token[]): boolean {
  if (mayBeParticle(part)) return rest[0]?.kind === 'digit' && rest[1]?.kind === 'multiplier';
  return part.text === 'oh' || (isKana(part.script) && part.value >= 1e4);
}

/** Replaces each run of numeral parts with a numeral, or with a word when it only sounds like one. */
export function groupNumerals(allTokens: readonly Token[]): Token[] {
  const tokens = allTokens.filter((_, index) => !isInnerAnd(allTokens, index));
  const output: Token[] = [];
  let index = 0;
  for (let token = tokens[0]; token !== undefined; token = tokens[index]) {
    const previous = output[output.length - 1];
    index += 1;
    if (!isNumeralPart(token)) {
      output.push(token);
    } else if (isInvalidStart(token, tokens.slice(index, index + 2))) {
      const kind = mayBeParticle(token) ? 'filler' : 'unknown';
      output.push({ kind, text: token.text, gap: token.gap });
    } else {
      const group: Group = { parts: [token], mayEndWord: mayEndKanaWord(token, previous) };
      for (let next = tokens[index]; isNumeralPart(next); next = tokens[index]) {
        if (!canExtendGroup(group, tokens, index)) break;
        group.parts.push(next);
        index += 1;
      }
      output.push(createToken(group, previous, tokens[index]));
    }
  }
  return output;
}
