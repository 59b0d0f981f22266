import { selectTranscript } from './selectTranscript';

test('selects the first alternative that parses', () => {
  expect(selectTranscript(['肉球パー', 'にーきゅっぱ', '2980'])).toBe('にーきゅっぱ');
});

test('selects the first alternative when none parses', () => {
  expect(selectTranscript(['こんにちは', 'こんばんは'])).toBe('こんにちは');
});

test('selects an out-of-range alternative before a later valid one', () => {
  expect(selectTranscript(['148円 100個', '148円'])).toBe('148円 100個');
});

test('returns an empty string without alternatives', () => {
  expect(selectTranscript([])).toBe('');
});
