const DIGITS = '〇一二三四五六七八九';
const MULTIPLIERS = ['千', '百', '十', ''];

function formatBelowTenThousand(value: number): string {
  return [...String(value).padStart(4, '0')]
    .map((digit, index) => {
      if (digit === '0') return '';
      const multiplier = MULTIPLIERS[index];
      return digit === '1' && multiplier ? multiplier : `${DIGITS[Number(digit)]}${multiplier}`;
    })
    .join('');
}

/** Writes `value`, from 1 to 99,999,999, as in 一万二千三百四十五. */
export function formatKanjiNumeral(value: number): string {
  const tenThousands = Math.floor(value / 10_000);
  const prefix = tenThousands > 0 ? `${formatBelowTenThousand(tenThousands)}万` : '';
  return prefix + formatBelowTenThousand(value % 10_000);
}
