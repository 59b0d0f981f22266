import type { TextLine } from '@/domain/priceTag/types';

const HALF_WIDTH_EM = 0.59;

/** Returns a line in the coordinates of `TAG_FRAME`, as wide as its characters would be printed. */
export function createLine(text: string, x: number, y: number, height: number): TextLine {
  const widthEm = Array.from(text).reduce(
    (sum, character) => sum + (character <= '¥' ? HALF_WIDTH_EM : 1),
    0,
  );
  return { text, x, y, width: Math.round(widthEm * height), height };
}

function createProductLine(name: string): TextLine {
  return createLine(name, 18, 16, 20);
}

function createPairTag(name: string, excludedText: string, includedText: string): TextLine[] {
  return [
    createProductLine(name),
    createLine('本体価格', 40, 108, 16),
    createLine(`${excludedText}円`, 110, 58, 70),
    createLine(`(税込${includedText}円)`, 140, 150, 20),
  ];
}

export const SAMPLE_TAGS = {
  none: [],
  decimalPair: createPairTag('北海道ヨーグルト 400g', '298', '321.84'),
  wholeYenPair: createPairTag('食器用洗剤 つめかえ用', '380', '418'),
  onePercentPair: createPairTag('国産もも肉', '598', '603.98'),
  taxIncluded: [createProductLine('たまご 10個入'), createLine('298円（税込）', 18, 80, 48)],
  unmarked: [createProductLine('キャベツ'), createLine('158円', 70, 70, 72)],
  discountSticker: [
    ...createPairTag('豚こま切れ', '680', '734.40'),
    createLine('20%引', 208, 12, 30),
  ],
  multiBuy: [
    createProductLine('コロッケ'),
    createLine('1個', 50, 96, 22),
    createLine('59円', 100, 54, 70),
    createLine('3個で158円', 90, 146, 28),
  ],
  noPrice: [createProductLine('本日のおすすめ'), createLine('北海道産', 70, 84, 42)],
} satisfies Record<string, TextLine[]>;
