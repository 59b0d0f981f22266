import type { Rect } from './types';

/** Fonts within this ratio count as one size. */
export const SAME_SIZE_RATIO = 1.2;

export function isValidBox({ x, y, width, height }: Rect): boolean {
  return Number.isFinite(x + y + width + height) && width > 0 && height > 0;
}

export function getRight(box: Rect): number {
  return box.x + box.width;
}

function getBottom(box: Rect): number {
  return box.y + box.height;
}

function getCenterX(box: Rect): number {
  return box.x + box.width / 2;
}

function getCenterY(box: Rect): number {
  return box.y + box.height / 2;
}

/** Returns the shortest distance between two boxes, or 0 if they overlap. */
export function measureGap(first: Rect, second: Rect): number {
  const gapX = Math.max(0, first.x - getRight(second), second.x - getRight(first));
  const gapY = Math.max(0, first.y - getBottom(second), second.y - getBottom(first));
  return Math.sqrt(gapX * gapX + gapY * gapY);
}

/** Returns 0 when the center of `box` is the center of `frame`, and 1 when it is on its edge. */
export function measureCenterOffset(box: Rect, frame: Rect): number {
  return Math.max(
    Math.abs(getCenterX(box) - getCenterX(frame)) / (frame.width / 2),
    Math.abs(getCenterY(box) - getCenterY(frame)) / (frame.height / 2),
  );
}

export function isInFrame(box: Rect, frame: Rect): boolean {
  return measureCenterOffset(box, frame) <= 1;
}

export function isInside(box: Rect, frame: Rect): boolean {
  return (
    box.x >= frame.x &&
    box.y >= frame.y &&
    getRight(box) <= getRight(frame) &&
    getBottom(box) <= getBottom(frame)
  );
}

/** Whether `box` follows `origin` on the same row. The two may overlap slightly. */
export function isRightOf(box: Rect, origin: Rect): boolean {
  const minHeight = Math.min(box.height, origin.height);
  const overlapY = Math.min(getBottom(box), getBottom(origin)) - Math.max(box.y, origin.y);
  return (
    overlapY >= minHeight * 0.4 &&
    box.x > getCenterX(origin) &&
    getRight(box) > getRight(origin) - minHeight / 2
  );
}

/** Whether `box` is under `origin` in the same column. */
export function isBelow(box: Rect, origin: Rect): boolean {
  return (
    getCenterY(box) > getBottom(origin) && box.x < getRight(origin) && origin.x < getRight(box)
  );
}

/** Returns the first of `items` that has the lowest cost. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}

/** Bounds the stages that compare boxes with each other, so that parsing time stays linear. */
const MAX_COMPARED_BOX_COUNT = 24;

/** Returns the tallest few of `boxes`, tallest first, in an order independent of the input order. */
export function selectTallest<Box extends Rect>(boxes: readonly Box[]): Box[] {
  return [...boxes]
    .sort(
      (first, second) => second.height - first.height || first.y - second.y || first.x - second.x,
    )
    .slice(0, MAX_COMPARED_BOX_COUNT);
}
