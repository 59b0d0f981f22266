import { findLongestEntry } from './lexicon';
import { matchShopSlang } from './matchShopSlang';
import { getScript } from './scripts';
import type { Token } from './tokens';

const ARABIC_RUN = /^\.?\d+(?:[,.]\d+)*/;
/** `1.000` is excluded: its period may be a decimal point or a thousands separator. */
const WELL_FORMED_ARABIC = /^(?:\d+|\d{1,3}(?:,\d{3})+)(?:\.(?!000$)\d+)?$/;
const LATIN_WORD = /^[a-z][a-z']*/;

function parseArabicDigits(digits: string): number {
  return WELL_FORMED_ARABIC.test(digits) ? Number(digits.replace(/,/g, '')) : NaN;
}

/** Returns the tokens for the first word of `text`; none when it starts with a separator. */
function readTokens(text: string, gap: Token['gap']): Token[] {
  const script = getScript(text.charAt(0));

  const slang = matchShopSlang(text);
  if (slang) return [{ kind: 'numeral', ...slang, script, gap }];

  const entry = findLongestEntry(text);
  if (entry && !('value' in entry)) return [{ ...entry, gap }];
  if (entry?.kind === 'nativeCount') {
    return [
      { kind: 'numeral', text: entry.text.slice(0, -1), value: entry.value, script, gap },
      { kind: 'counter', text: 'つ', gap: 'none' },
    ];
  }
  if (entry) return [{ ...entry, kind: entry.kind, script, gap }];

  const digits = ARABIC_RUN.exec(text)?.[0];
  if (digits) {
    return [
      { kind: 'digit', text: digits, value: parseArabicDigits(digits), script: 'arabic', gap },
    ];
  }
  if (script === 'other') return [];
  return [{ kind: 'unknown', text: LATIN_WORD.exec(text)?.[0] ?? text.charAt(0), gap }];
}

/** Splits normalized `text` by longest match. An unknown Japanese word yields a token per letter. */
export function tokenizeTranscript(text: string): Token[] {
  const tokens: Token[] = [];
  let gap: Token['gap'] = 'punctuation';
  let index = 0;
  while (index < text.length) {
    const wordTokens = readTokens(text.slice(index), gap);
    if (wordTokens.length === 0) {
      gap = text[index] === ' ' && gap !== 'punctuation' ? 'space' : 'punctuation';
      index += 1;
    }
    for (const token of wordTokens) {
      tokens.push(token);
      gap = 'none';
      index += token.text.length;
    }
  }
  return tokens;
}
