import { findLongestEntry, LEXICON } from './lexicon';
import { normalizeTranscript } from './normalizeTranscript';

const texts = LEXICON.map(({ text }) => text);

test('each wording has one meaning', () => {
  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});

test('each wording survives normalization', () => {
  const isUnreachable = (text) => !normalizeTranscript(`${text}0`).startsWith(text);
  expect(texts.filter((text) => text === '' || isUnreachable(text))).toEqual([]);
});

test('an English entry does not match the start of a longer word', () => {
  expect(findLongestEntry('tender')).toBeUndefined();
});
