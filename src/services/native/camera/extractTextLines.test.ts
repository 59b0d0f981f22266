import { createResult } from '../testing/textRecognitionMock';

import { extractTextLines } from './extractTextLines';

const CROP = { x: 0, y: 0, width: 1000, height: 500 };

function extractFromElements(elementSpecs) {
  const elements = elementSpecs.map(([text, x, width, height]) => {
    return { text, x, y: 300 - height, width, height };
  });
  const text = elements.map((element) => element.text).join(' ');
  const line = { text, x: 100, y: 200, width: 700, height: 100, elements };
  return extractTextLines(createResult([line]), CROP);
}

const getTexts = (lines) => lines.map((line) => line.text);

test('derives a box from its centre and size, not from x and y', () => {
  const line = { text: '298円', x: 100, y: 200, width: 120, height: 60 };
  expect(extractTextLines(createResult([line]), CROP)).toEqual([line]);
});

test.each([
  ['starts at the left edge', { x: 0 }],
  ["starts a comma's width from the left edge", { x: 30 }],
  ['ends at the right edge', { x: 800 }],
  ['starts at the top edge', { y: 0 }],
  ['ends at the bottom edge', { y: 400 }],
  ['has no box', { x: 0, y: 0, width: 0, height: 0 }],
])('rejects a number that %s', (_, box) => {
  const line = { text: '980', x: 300, y: 200, width: 200, height: 100, ...box };
  expect(extractTextLines(createResult([line]), CROP)).toEqual([]);
});

test('gives each number its own height when their type sizes differ', () => {
  const lines = extractFromElements([
    ['298円', 100, 300, 100],
    ['(税込', 440, 80, 40],
    ['321円)', 530, 120, 40],
  ]);
  expect(lines).toEqual([
    { text: '298円', x: 100, y: 200, width: 300, height: 100 },
    { text: '(税込 321円)', x: 440, y: 260, width: 210, height: 40 },
  ]);
});

test('keeps a marker with the nearer number', () => {
  const lines = extractFromElements([
    ['321円', 100, 120, 40],
    ['本体', 300, 80, 40],
    ['298円', 390, 300, 100],
  ]);
  expect(getTexts(lines)).toEqual(['321円', '本体 298円']);
});

test.each([
  ['a number and its small unit', ['500', 100], ['g', 40]],
  ['a number and its small decimals', ['321', 100], ['.84円', 40]],
  ['a number split after its comma', ['1,', 60], ['980円', 100]],
  ['numbers of one type size', ['3個', 90], ['158円', 100]],
])('does not split %s', (_, [firstText, firstHeight], [secondText, secondHeight]) => {
  const lines = extractFromElements([
    [firstText, 100, 200, firstHeight],
    [secondText, 320, 200, secondHeight],
  ]);
  expect(getTexts(lines)).toEqual([`${firstText} ${secondText}`]);
});
