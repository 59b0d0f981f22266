import type { Rect, TextLine } from './types';
import { TOKEN_KINDS, TOKEN_PATTERN, type TokenKind } from './vocabulary';

/** A wording from the vocabulary. Its box is estimated from its position in the line. */
export interface Token extends Rect {
  kind: TokenKind;
  text: string;
  line: TextLine;
  /** The text since the previous token of the line. */
  textBefore: string;
  /** The text up to the next token of the line. */
  textAfter: string;
}

function isVertical({ text, width, height }: TextLine): boolean {
  return height > width * 1.5 && text.length >= (/^\d+$/.test(text) ? 3 : 2);
}

export function getFontSize(line: TextLine): number {
  return isVertical(line) ? line.width : line.height;
}

/** Returns the width of `text` up to `endIndex`, in half-width characters. */
function measureText(text: string, endIndex: number): number {
  let width = endIndex;
  for (let index = 0; index < endIndex; index += 1) {
    if (text.charCodeAt(index) > 0xff) width += 1;
  }
  return width;
}

function getTokenKind(match: RegExpExecArray): TokenKind {
  let groupIndex = 1;
  while (groupIndex < match.length && match[groupIndex] === undefined) groupIndex += 1;
  return TOKEN_KINDS[groupIndex - 1] ?? 'ignored';
}

function appendTokens(line: TextLine, tokens: Token[]): void {
  const characterWidth = line.width / measureText(line.text, line.text.length);
  let endIndex = 0;
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(line.text); match; match = TOKEN_PATTERN.exec(line.text)) {
    const text = match[0];
    const textBefore = line.text.slice(endIndex, match.index);
    const previousToken = tokens[tokens.length - 1];
    if (previousToken?.line === line) previousToken.textAfter = textBefore;
    endIndex = match.index + text.length;
    tokens.push({
      kind: getTokenKind(match),
      text,
      line,
      textBefore,
      textAfter: line.text.slice(endIndex),
      x: line.x + measureText(line.text, match.index) * characterWidth,
      y: line.y,
      width: measureText(text, text.length) * characterWidth,
      height: line.height,
    });
  }
}

/** Returns the tokens of all lines. Those of one line are consecutive and in reading order. */
export function tokenizeLines(lines: readonly TextLine[]): Token[] {
  const tokens: Token[] = [];
  for (const line of lines) appendTokens(line, tokens);
  return tokens;
}

/** Returns the first whole number in the text of `token`: 1000 for 1,000円引, NaN for 2.5%引. */
export function readInteger(token: Token): number {
  const value = Number(/\d[\d,.]*/.exec(token.text)?.[0].replace(/,/g, ''));
  return Number.isInteger(value) ? value : NaN;
}
