import { TranscriptBuffer } from './TranscriptBuffer';

const createResult = (isFinal, transcripts) => ({
  isFinal,
  results: transcripts.map((transcript) => ({ transcript })),
});
const interim = (...transcripts) => createResult(false, transcripts);
const final = (...transcripts) => createResult(true, transcripts);

test.each([
  ['replaces an interim result', [interim('29'), interim('298円')], ['298円']],
  ['replaces an interim with a final result', [interim('290円'), final('298円')], ['298円']],
  ['concatenates final segments', [final('298円'), final('3個')], ['298円 3個']],
  ['appends an interim result to final ones', [final('298円'), interim('3')], ['298円 3']],
  ['trims the leading space of a later segment', [final('298円'), final(' 3個')], ['298円 3個']],
  ['keeps the transcript after an empty result', [interim('298円'), final(), final('')], ['298円']],
  ['drops a repeated final result', [final('298円'), final(' 298円')], ['298円']],
  ['keeps a segment that was spoken twice', [final('2'), interim('2'), final('2')], ['2 2']],
  [
    'joins alternatives by rank',
    [final('298円', '290円'), final('3個')],
    ['298円 3個', '290円 3個'],
  ],
])('%s', (_, results, expectedAlternatives) => {
  const buffer = new TranscriptBuffer();
  results.forEach((result) => buffer.addResult(result));
  expect(buffer.getAlternatives()).toEqual(expectedAlternatives);
});
