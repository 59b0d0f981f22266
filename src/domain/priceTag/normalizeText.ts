const FULL_WIDTH_OFFSET = 0xfee0;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[￥\\]|\bY(?=\s?\d)/g, '¥'],
  [/[【〔〈《「[{<]/g, '('],
  [/[】〕〉》」\]}>]/g, ')'],
  [/(?<=\d)[、。・·'](?=\d{2}(?!\d))/g, '.'],
  [/(?<=\d)[、'](?=\d{3})/g, ','],
  [/[−–—]/g, '-'],
  // A space is significant only before a number that follows a letter or another number.
  [/(?<![\dA-Za-z])\s+|\s+(?![\s\d])/g, ''],
  [/\s+/g, ' '],
  // Letters that OCR confuses with digits, where a word cannot be meant.
  [/(?<=\d[,.]?[Oo]{0,2})[Oo](?![A-NP-Za-np-z])/g, '0'],
  [/(?<![A-Za-z])[Il](?=[,.]?\d)|(?<=\d)[Il](?=円)/g, '1'],
];

const ANY_REPLACEMENT = new RegExp(REPLACEMENTS.map(([pattern]) => pattern.source).join('|'));

/** Returns `text` in the one spelling that the vocabulary is written for. */
export function normalizeText(text: string): string {
  const halfWidthText = text.replace(/[！-～]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
  if (!ANY_REPLACEMENT.test(halfWidthText)) return halfWidthText;
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    halfWidthText,
  );
}
