import { createFrame, createStackedLines } from '@/domain/priceTag/testing/tags';

import { createPriceReader } from './priceReader';

const createTagFrame = (...texts) => createFrame(createStackedLines(...texts));

const TAG = createTagFrame('248円', '税込267円', '半額');
const OTHER_TAG = createTagFrame('598円');
const EMPTY_FRAME = createFrame([]);
const DEGRADED_FRAMES = [
  ['a lost sticker', createTagFrame('248円', '税込267円')],
  ['a lost marker', createTagFrame('248円', '267円', '半額')],
  ['a lost pair', createTagFrame('248円')],
];

function createReader(...frames) {
  const onCandidateChange = jest.fn();
  const reader = createPriceReader({ getDate: () => new Date() }, onCandidateChange);
  frames.forEach(reader.onFrame);
  const getEmittedPrices = () =>
    onCandidateChange.mock.calls.map(([candidate]) => candidate?.valueYen ?? null);
  return { reader, onCandidateChange, getEmittedPrices };
}

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => jest.useRealTimers());

describe('offering', () => {
  test('one frame offers nothing', () => {
    const { reader, getEmittedPrices } = createReader(TAG);
    expect(getEmittedPrices()).toEqual([]);
    expect(reader.getCapturableCandidate()).toBeNull();
  });

  test('two successive frames offer the reading', () => {
    expect(createReader(TAG, TAG).onCandidateChange).toHaveBeenCalledWith(
      expect.objectContaining({
        valueYen: 267,
        basis: 'included',
        taxRate: 8,
        frameTimestamp: 1_000_000,
      }),
    );
  });

  test('two frames with an empty frame between them offer nothing', () => {
    expect(createReader(TAG, EMPTY_FRAME, TAG).getEmittedPrices()).toEqual([]);
  });

  test('two frames with a pause between them offer nothing', () => {
    const { reader, getEmittedPrices } = createReader(TAG);
    jest.advanceTimersByTime(1500);
    reader.onFrame(TAG);
    expect(getEmittedPrices()).toEqual([]);
  });

  test('two frames that disagree on the basis offer nothing', () => {
    const frames = [createTagFrame('税込248円'), createTagFrame('税抜248円')];
    expect(createReader(...frames).getEmittedPrices()).toEqual([]);
  });

  test('of two frames of one tag, the more detailed is offered', () => {
    expect(createReader(TAG, createTagFrame('248円')).getEmittedPrices()).toEqual([267]);
  });

  test('further frames of the same tag emit nothing', () => {
    expect(createReader(TAG, TAG, TAG, TAG).getEmittedPrices()).toEqual([267]);
  });
});

describe('one blurred frame', () => {
  test.each([['no reading', EMPTY_FRAME], ['a misread', OTHER_TAG], ...DEGRADED_FRAMES])(
    'with %s emits nothing',
    (_, frame) => {
      expect(createReader(TAG, TAG, frame, TAG, frame, TAG).getEmittedPrices()).toEqual([267]);
    },
  );

  test.each([['no reading', EMPTY_FRAME], ...DEGRADED_FRAMES])(
    'with %s leaves the full candidate capturable',
    (_, frame) => {
      expect(createReader(TAG, TAG, frame).reader.getCapturableCandidate()).toMatchObject({
        valueYen: 267,
        suggestedDiscount: { type: 'percent', percent: 50 },
      });
    },
  );
});

describe('moving to another tag', () => {
  test('its first frame makes the previous price uncapturable', () => {
    expect(createReader(TAG, TAG, OTHER_TAG).reader.getCapturableCandidate()).toBeNull();
  });

  test('a pair whose base price equals the previous tax-included price is another tag', () => {
    const { reader } = createReader(TAG, TAG, createTagFrame('267円', '税込288円'));
    expect(reader.getCapturableCandidate()).toBeNull();
  });

  test('its second frame replaces the candidate', () => {
    expect(createReader(TAG, TAG, OTHER_TAG, OTHER_TAG).getEmittedPrices()).toEqual([267, 598]);
  });

  test('two frames of the same price without a sticker remove the sticker', () => {
    const frame = createTagFrame('248円', '税込267円');
    const { reader } = createReader(TAG, TAG, frame, frame);
    expect(reader.getCapturableCandidate().suggestedDiscount).toBeNull();
  });
});

describe('dropping', () => {
  test.each([
    ['empty frames', EMPTY_FRAME],
    ['frames that disagree', OTHER_TAG],
  ])('two %s drop the candidate', (_, frame) => {
    expect(createReader(TAG, TAG, frame, EMPTY_FRAME).getEmittedPrices()).toEqual([267, null]);
  });

  test('the candidate expires 1.5 s after the last frame that confirmed it', () => {
    const { reader, getEmittedPrices } = createReader(TAG, TAG);
    jest.advanceTimersByTime(1000);
    reader.onFrame(TAG);
    jest.advanceTimersByTime(1499);
    reader.onFrame(OTHER_TAG);
    expect(getEmittedPrices()).toEqual([267]);
    jest.advanceTimersByTime(1);
    expect(getEmittedPrices()).toEqual([267, null]);
  });

  test('reset drops the candidate and the timer', () => {
    const { reader, getEmittedPrices } = createReader(TAG, TAG);
    reader.reset();
    expect(getEmittedPrices()).toEqual([267, null]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('reset drops the frame history', () => {
    const { reader, getEmittedPrices } = createReader(TAG);
    reader.reset();
    reader.onFrame(TAG);
    expect(getEmittedPrices()).toEqual([]);
  });
});
