import { parsePriceTag } from '@/domain/priceTag/parsePriceTag';
import {
  INITIAL_TRACKING_STATE,
  selectCapturableCandidate,
  trackCandidate,
  type TrackingState,
} from '@/domain/priceTag/trackCandidate';
import type { ScanCandidate, TextFrame } from '@/domain/priceTag/types';

import type { Clock } from './types';

/** Drops the candidate when frames stop arriving, for example after a recognizer failure. */
const CANDIDATE_TIMEOUT_MS = 1500;

export interface PriceReader {
  /** Call once per distinct recognition, also when it found no text. */
  onFrame(frame: TextFrame): void;
  /** Returns what a key press adds: null while the latest frame shows an unrelated price. */
  getCapturableCandidate(): ScanCandidate | null;
  /** Drops the candidate, the frame history and the timer. */
  reset(): void;
}

/** `onCandidateChange` is called only when the candidate appears, visibly changes or is dropped. */
export function createPriceReader(
  clock: Clock,
  onCandidateChange: (candidate: ScanCandidate | null) => void,
): PriceReader {
  let state = INITIAL_TRACKING_STATE;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: TrackingState): void {
    const hasChanged = nextState.candidate !== state.candidate;
    state = nextState;
    if (hasChanged) onCandidateChange(state.candidate);
  }

  function reset(): void {
    clearTimeout(timer);
    setState(INITIAL_TRACKING_STATE);
  }

  function onFrame({ lines, targetFrame }: TextFrame): void {
    const reading = parsePriceTag(lines, targetFrame);
    const nextState = trackCandidate(state, reading, clock.getDate().getTime());
    // A first reading expires too: frames on either side of a pause are not successive.
    if (reading && nextState.missCount === 0) {
      clearTimeout(timer);
      timer = setTimeout(reset, CANDIDATE_TIMEOUT_MS);
    }
    setState(nextState);
  }

  return { onFrame, getCapturableCandidate: () => selectCapturableCandidate(state), reset };
}
