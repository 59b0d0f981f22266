import { createDefaultSettings, mergeSettings } from './settings';

test('a fresh install has 8%, tax-excluded, volume capture and haptics', () => {
  expect(createDefaultSettings('ja')).toMatchObject({
    defaultRate: 8,
    foodTaxRate: 8,
    defaultBasis: 'excluded',
    volumeCapture: true,
    haptics: true,
  });
});

test.each([
  ['ja', 'ja'],
  ['en', 'en'],
  ['fr', 'en'],
  [null, 'en'],
])('the device language %s gives the locale %s', (languageCode, expectedLocale) => {
  expect(createDefaultSettings(languageCode).locale).toBe(expectedLocale);
});

test('merging overrides only the stored settings that were changed since startup', () => {
  const defaults = createDefaultSettings('ja');
  const stored = { ...defaults, haptics: false, theme: 'dark' };
  expect(mergeSettings(stored, { ...defaults, theme: 'light' }, defaults)).toEqual({
    ...stored,
    theme: 'light',
  });
});
