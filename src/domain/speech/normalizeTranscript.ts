import { CONTRACTED_KANJI } from './vocabulary/numerals';

const CONTRACTED_KANJI_PATTERN = new RegExp(`[${Object.keys(CONTRACTED_KANJI).join('')}]`, 'g');
const FRACTION_PATTERN = /(^|\D)[1-8一二三四六八](?:\/|分の)[1-8一二三](?!\d)/g;

/** Reduces width, case, spacing and hyphens to the forms that the vocabulary uses. */
export function normalizeTranscript(transcript: string): string {
  return transcript
    .normalize('NFKC')
    .toLowerCase()
    .replace(CONTRACTED_KANJI_PATTERN, (kanji) => CONTRACTED_KANJI[kanji] ?? kanji)
    .replace(FRACTION_PATTERN, '$1半') // A portion: 白菜1/4.
    .replace(/よ(?=えん|円)/g, 'よん') // 4 is read よ before 円.
    .replace(/\s+/g, ' ')
    .replace(/[‐–—−]/g, '-')
    .replace(/’/g, "'")
    .replace(/(^|[ ¥×])-(?=\S)/g, '$1−') // A minus sign: -100円.
    .replace(/([a-z\d])-(?=[a-z])/g, '$1 ') // A compound: ninety-eight, 6-pack.
    .replace(/([a-z])-(?=\d)/g, '$1') // A model name: R-1.
    .replace(/\b(incl?|excl?)\./g, '$1')
    .trim();
}
