const FULL_WIDTH_OFFSET = 0xfee0;

/** Each key lists the variants of one character. */
const CHARACTER_VARIANTS: Record<string, string> = {
  '￥\\': '¥',
  '【〔〈《「[{<［｛＜': '(',
  '】〕〉》」]}>］｝＞': ')',
  '−–—': '-',
  '\u3000\u00a0\t\n': ' ',
};

const CHARACTER_MAP = new Map(
  Object.entries(CHARACTER_VARIANTS).flatMap(([variants, character]) =>
    [...variants].map((variant) => [variant, character] as const),
  ),
);

const VARIANT_PATTERN = new RegExp(
  `[！-～${[...CHARACTER_MAP.keys()].join('').replace(/[\\\]]/g, '\\$&')}]`,
  'g',
);

/** Repairs of the characters that OCR confuses inside numbers. */
const NUMBER_REPAIRS: readonly (readonly [RegExp, string])[] = [
  [/\bY(?=\s?\d)/g, '¥'],
  [/(\d)[、。・·'](?=\d{2})/g, '$1.'],
  [/(\d{3})[-:](?=\d{2}(?![\d-]))/g, '$1.'],
  [/[Oo](?<=\d[,.]?[Oo]{1,3})(?![A-NP-Za-np-z])/g, '0'],
  [/[Il](?:(?<![A-Za-z].)(?=[,.]?\d)|(?<=\d.)(?=円))/g, '1'],
];

const ANY_NUMBER_REPAIR = new RegExp(NUMBER_REPAIRS.map(([pattern]) => pattern.source).join('|'));

/** A space is significant only before a number that follows a letter or another number. */
const INSIGNIFICANT_SPACE = / (?! *\d)| (?<![\dA-Za-z] )/g;

function replaceVariant(variant: string): string {
  return (
    CHARACTER_MAP.get(variant) ?? String.fromCharCode(variant.charCodeAt(0) - FULL_WIDTH_OFFSET)
  );
}

function repairNumbers(text: string): string {
  if (!ANY_NUMBER_REPAIR.test(text)) return text;
  return NUMBER_REPAIRS.reduce(
    (result, [pattern, repair]) => result.replace(pattern, repair),
    text,
  );
}

/** Returns `text` in the one spelling that the vocabulary is written for. */
export function normalizeText(text: string): string {
  return repairNumbers(text.replace(VARIANT_PATTERN, replaceVariant)).replace(
    INSIGNIFICANT_SPACE,
    '',
  );
}
