import { parsePriceTag } from '../parsePriceTag';
import type { TextFrame, TextLine } from '../types';

export const TARGET_FRAME = { x: 0, y: 0, width: 800, height: 400 };

/** Returns a line whose width is that of `text` in a font of size `height`. */
export function createLine(text: string, x: number, y: number, height: number): TextLine {
  const emCount = [...text].reduce(
    (sum, glyph) => sum + (glyph.charCodeAt(0) > 0xff ? 1 : 0.55),
    0,
  );
  return { text, x, y, width: emCount * height, height };
}

/** Returns a price in large type. Three digits span x 300 to 465 and y 120 to 220. */
export function createMainLine(text: string): TextLine {
  return createLine(text, 300, 120, 100);
}

/** Returns a tag with `mainText` in large type, and each of `smallTexts` on a row below it. */
export function createStackedLines(mainText: string, ...smallTexts: string[]): TextLine[] {
  return [
    createLine(mainText, 60, 120, 60),
    ...smallTexts.map((text, index) => createLine(text, 60, 190 + index * 36, 28)),
  ];
}

export function createFrame(lines: TextLine[]): TextFrame {
  return { lines, targetFrame: TARGET_FRAME };
}

export function parseLines(...lines: TextLine[]) {
  return parsePriceTag(lines, TARGET_FRAME);
}

export function parseTexts(mainText: string, ...smallTexts: string[]) {
  return parseLines(...createStackedLines(mainText, ...smallTexts));
}
