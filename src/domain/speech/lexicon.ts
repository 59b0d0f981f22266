import { convertToKatakana } from './scripts';
import type { WordToken } from './tokens';
import { KEYWORDS, type KeywordKind } from './vocabulary/keywords';
import { DIGITS, MULTIPLIERS, NATIVE_COUNTS, type NumeralTable } from './vocabulary/numerals';
import { PRODUCT_NAMES } from './vocabulary/productNames';

export type LexiconEntry =
  | { kind: WordToken['kind']; text: string }
  | { kind: 'digit' | 'multiplier' | 'decimalPoint' | 'nativeCount'; text: string; value: number };

/** Returns each spelling in `table` with its value, hiragana spellings also in katakana. */
export function listSpellings(table: NumeralTable): { text: string; value: number }[] {
  return table.flatMap(([value, spellings]) => {
    const texts = new Set(`${spellings} ${convertToKatakana(spellings)}`.split(' '));
    return [...texts].map((text) => ({ text, value }));
  });
}

function listWords(kind: WordToken['kind'], rows: readonly string[]): LexiconEntry[] {
  return rows.flatMap((row) => row.split('|')).map((text) => ({ kind, text }));
}

export const LEXICON: readonly LexiconEntry[] = [
  ...(Object.keys(KEYWORDS) as KeywordKind[]).flatMap((kind) => listWords(kind, KEYWORDS[kind])),
  ...listWords('productName', PRODUCT_NAMES),
  ...listSpellings(DIGITS).map((entry) => ({ ...entry, kind: 'digit' as const })),
  ...listSpellings(MULTIPLIERS).map((entry) => ({ ...entry, kind: 'multiplier' as const })),
  ...listSpellings(NATIVE_COUNTS).map((entry) => ({ ...entry, kind: 'nativeCount' as const })),
  { kind: 'decimalPoint', text: 'point', value: NaN },
];

/** Entries by their first character, longest first. */
const entriesByInitial = new Map<string, LexiconEntry[]>();
for (const entry of [...LEXICON].sort((left, right) => right.text.length - left.text.length)) {
  const initial = entry.text.charAt(0);
  entriesByInitial.set(initial, [...(entriesByInitial.get(initial) ?? []), entry]);
}

function isInsideLatinWord(text: string, index: number): boolean {
  return /^[a-z]{2}$/.test(text.slice(index - 1, index + 1));
}

/** Returns the longest entry that starts `text` and does not end inside an English word. */
export function findLongestEntry(text: string): LexiconEntry | undefined {
  return entriesByInitial
    .get(text.charAt(0))
    ?.find((entry) => text.startsWith(entry.text) && !isInsideLatinWord(text, entry.text.length));
}
