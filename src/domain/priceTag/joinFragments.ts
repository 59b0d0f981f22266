import { findMinimum, getRight, isBelow, isRightOf, measureGap, selectTallest } from './geometry';
import type { TextLine } from './types';

interface JoinRule {
  /** Matches the line that the fragment continues. */
  head: RegExp;
  fragment: RegExp;
  isAdjacent(fragment: TextLine, head: TextLine): boolean;
}

function isNextDigit(fragment: TextLine, head: TextLine): boolean {
  const minHeight = Math.min(fragment.height, head.height);
  return (
    minHeight >= Math.max(fragment.height, head.height) * 0.8 &&
    isRightOf(fragment, head) &&
    measureGap(fragment, head) <= minHeight * 0.3
  );
}

function isSuffix(fragment: TextLine, head: TextLine): boolean {
  return isRightOf(fragment, head) && measureGap(fragment, head) <= head.height * 0.6;
}

function isSuffixOrNextRow(fragment: TextLine, head: TextLine): boolean {
  const isNextRow = isBelow(fragment, head) && measureGap(fragment, head) <= fragment.height * 0.6;
  return isNextRow || isSuffix(fragment, head);
}

/** Applied in order, so that 50, 円 and 引 become one line. */
const JOIN_RULES: readonly JoinRule[] = [
  { head: /(?:^|[^\d.,])\d{1,2},?$|\d,$/, fragment: /^,?\d/, isAdjacent: isNextDigit },
  { head: /\d$/, fragment: /^(?:\d円?$|,\d{3})/, isAdjacent: isNextDigit },
  {
    head: /\d$/,
    fragment: /^(?:[円%割]|(?:k?g|m[lL]|kcal|P|pt)$|[個本枚袋点][入で])/,
    isAdjacent: isSuffix,
  },
  { head: /[\d円%割]$/, fragment: /^[円%割]?(?:引き?|OFF|オフ)$/, isAdjacent: isSuffixOrNextRow },
  { head: /(?:\+|^\(?[税本])$/, fragment: /^[税込抜別体]\)?$/, isAdjacent: isSuffixOrNextRow },
];

function applyRule(lines: readonly TextLine[], rule: JoinRule): readonly TextLine[] {
  const fragments = selectTallest(lines.filter((line) => rule.fragment.test(line.text)));
  if (fragments.length === 0) return lines;
  const heads = selectTallest(lines.filter((line) => rule.head.test(line.text)));
  const usedLines = new Set<TextLine>();
  const joinedLines: TextLine[] = [];
  for (const fragment of fragments) {
    const head = findMinimum(heads, (line) =>
      rule.isAdjacent(fragment, line) && !usedLines.has(line)
        ? measureGap(fragment, line)
        : Infinity,
    );
    if (!head || head === fragment || usedLines.has(fragment)) continue;
    usedLines.add(head).add(fragment);
    const width = Math.max(getRight(head), getRight(fragment)) - head.x;
    joinedLines.push({
      text: head.text + fragment.text,
      x: head.x,
      y: head.y,
      width,
      height: head.height,
    });
  }
  if (joinedLines.length === 0) return lines;
  return lines.filter((line) => !usedLines.has(line)).concat(joinedLines);
}

/** Joins the boxes that OCR split from one number or word. A joined line keeps its head's height. */
export function joinFragments(lines: readonly TextLine[]): readonly TextLine[] {
  return JOIN_RULES.reduce(applyRule, lines);
}
