import type { PricePair, PriceTagReading, ScanCandidate } from './types';

export interface TrackingState {
  /** The offered candidate. Its identity changes only when a visible field changes. */
  candidate: ScanCandidate | null;
  /** The reading of the latest frame. */
  latest: ScanCandidate | null;
  /** The number of successive frames, up to the latest, that did not show `candidate`. */
  missCount: number;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  candidate: null,
  latest: null,
  missCount: 0,
};

const MAX_MISS_COUNT = 1;

function isPriceOfPair({ valueYen, basis }: ScanCandidate, pair: PricePair): boolean {
  return (
    (basis !== 'included' && valueYen === pair.excludedYen) ||
    (basis !== 'excluded' && valueYen === Math.floor(pair.includedSen / 100))
  );
}

/** Whether two readings can come from one tag, with a marker, price or sticker lost in either. */
function isSameTag(first: ScanCandidate, second: ScanCandidate): boolean {
  if (first.pair && second.pair) {
    return (
      first.pair.excludedYen === second.pair.excludedYen &&
      Math.abs(first.pair.includedSen - second.pair.includedSen) < 100
    );
  }
  if (first.pair) return isPriceOfPair(second, first.pair);
  if (second.pair) return isPriceOfPair(first, second.pair);
  const basesAgree = first.basis === null || second.basis === null || first.basis === second.basis;
  return first.valueYen === second.valueYen && basesAgree;
}

function serializeVisibleFields(reading: ScanCandidate): string {
  const { valueYen, basis, taxRate, pair, suggestedDiscount } = reading;
  return JSON.stringify([valueYen, basis, taxRate, pair, suggestedDiscount]);
}

/** Scores how much of its tag a reading shows. A pair outweighs all other details together. */
function measureDetail({ basis, taxRate, pair, suggestedDiscount }: ScanCandidate): number {
  const pairDetail = pair === null ? 0 : pair.includedSen % 100 === 0 ? 4 : 5;
  return pairDetail + [basis, taxRate, suggestedDiscount].filter((field) => field !== null).length;
}

/** Returns the candidate to offer when two successive frames show the same tag. */
function selectCandidate(
  current: ScanCandidate | null,
  previous: ScanCandidate,
  latest: ScanCandidate,
): ScanCandidate {
  const recentFields = [previous, latest].map(serializeVisibleFields);
  if (current && recentFields.includes(serializeVisibleFields(current))) return current;
  const moreDetailed = measureDetail(previous) > measureDetail(latest) ? previous : latest;
  return { ...moreDetailed, frameTimestamp: latest.frameTimestamp };
}

function toScanCandidate(
  { priceYen, ...fields }: PriceTagReading,
  frameTimestamp: number,
): ScanCandidate {
  return { ...fields, valueYen: priceYen, frameTimestamp };
}

/** Returns the state after one more frame, whose reading is null if it shows no price. */
export function trackCandidate(
  { candidate, latest: previous, missCount }: TrackingState,
  reading: PriceTagReading | null,
  frameTimestamp: number,
): TrackingState {
  const latest = reading && toScanCandidate(reading, frameTimestamp);
  const isConfirmed = candidate !== null && latest !== null && isSameTag(candidate, latest);
  if (previous && latest && isSameTag(previous, latest)) {
    const selected = selectCandidate(candidate, previous, latest);
    return { candidate: selected, latest, missCount: 0 };
  }
  if (isConfirmed) return { candidate, latest, missCount: 0 };
  if (candidate && missCount < MAX_MISS_COUNT)
    return { candidate, latest, missCount: missCount + 1 };
  return { candidate: null, latest, missCount: 0 };
}

/** Returns the offered candidate, unless the latest frame shows the price of another tag. */
export function selectCapturableCandidate({
  candidate,
  latest,
}: TrackingState): ScanCandidate | null {
  return candidate && latest && !isSameTag(candidate, latest) ? null : candidate;
}
