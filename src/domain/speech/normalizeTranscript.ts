import { CONTRACTED_KANJI } from './vocabulary/numerals';

const CONTRACTED_KANJI_PATTERN = new RegExp(`[${Object.keys(CONTRACTED_KANJI).join('')}]`, 'g');

/** Reduces width, case, spacing and hyphens to the forms that the vocabulary uses. */
export function normalizeTranscript(transcript: string): string {
  return transcript
    .normalize('NFKC')
    .toLowerCase()
    .replace(CONTRACTED_KANJI_PATTERN, (kanji) => CONTRACTED_KANJI[kanji] ?? kanji)
    .replace(/\s+/g, ' ')
    .replace(/[‐–—−]/g, '-')
    .replace(/’/g, "'")
    .replace(/(^|[ ¥×])-(?=\S)/g, '$1−') // A minus sign: -100円.
    .replace(/([a-z\d])-(?=[a-z])/g, '$1 ') // A compound: ninety-eight, 6-pack.
    .replace(/([a-z])-(?=\d)/g, '$1') // A model name: R-1.
    .replace(/\b(incl?|excl?)\./g, '$1')
    .trim();
}
