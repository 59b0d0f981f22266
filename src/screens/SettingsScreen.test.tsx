import { Platform, useColorScheme } from 'react-native';

import { TRANSLATORS } from '@/i18n/translate';
import {
  addFromCart,
  createSampleCart,
  deleteRow,
  expectNoText,
  expectText,
  getCartTotal,
  getControl,
  getOption,
  getOutput,
  getStoredItems,
  launchApp,
  openMenuEntry,
  press,
  pressCapture,
  pressElement,
  pressVolumeKey,
  restartApp,
  showTag,
  t,
  toggle,
} from '@/testing';
import { DARK_THEME, LIGHT_THEME } from '@/theme';

const BACK_LABEL_PATTERN = new RegExp(`^(${t('common.back')}|${TRANSLATORS.ja('common.back')})$`);

const chooseSetting = (key, name) => pressElement(getOption(t(`settings.${key}`), name));

async function launchSettings(options?) {
  await launchApp(options);
  await openMenuEntry(t('settings.title'));
}

describe.each([
  ['at once', () => press(BACK_LABEL_PATTERN)],
  ['after a restart', () => restartApp()],
])('%s', (_name, returnToCart) => {
  test('the default rate applies to new items', async () => {
    await launchSettings();
    await chooseSetting('defaultRate', '10%');
    await returnToCart();
    await addFromCart('50');
    expect(getCartTotal()).toHaveTextContent('¥55');
  });

  test('the default basis sets the toggle and applies to new items', async () => {
    await launchSettings();
    await chooseSetting('defaultBasis', t('tax.included'));
    await returnToCart();
    expect(getControl(t('tax.included'), 'radio')).toBeChecked();
    await addFromCart('50');
    expect(getCartTotal()).toHaveTextContent('¥50');
  });

  test('the food rate applies to new items, and stored items keep their rate', async () => {
    await launchSettings({ cart: createSampleCart([{ priceYen: 100 }]) });
    await chooseSetting('foodRate', '1%');
    await returnToCart();
    await addFromCart('5');
    expect(await getStoredItems()).toMatchObject([{ taxRate: 1 }, { taxRate: 8 }]);
  });

  test('with volume capture off only the button captures', async () => {
    await launchSettings();
    await toggle(t('settings.volumeCapture'));
    await returnToCart();
    await press(t('cart.scan'));
    await showTag('taxIncluded');
    await pressVolumeKey();
    expect(await getStoredItems()).toHaveLength(0);
    expectNoText(t('scan.volumeHint'));
    await pressCapture();
    expect(await getStoredItems()).toHaveLength(1);
  });

  test('with haptics off neither an add nor a deletion vibrates', async () => {
    await launchSettings();
    await toggle(t('settings.haptics'));
    await returnToCart();
    await addFromCart('5');
    await deleteRow(0);
    expect(getOutput().vibrations).toEqual([]);
  });

  test('the language replaces that of the device', async () => {
    await launchSettings();
    await chooseSetting('language', '日本語');
    await returnToCart();
    expectText(TRANSLATORS.ja('cart.empty'));
  });

  test('the dark theme colours the app and the system surfaces', async () => {
    await launchSettings();
    await chooseSetting('theme', t('settings.dark'));
    await returnToCart();
    expect(getCartTotal()).toHaveStyle({ color: DARK_THEME.colors.text });
    expect(getOutput().colorScheme).toBe('dark');
  });
});

describe('on a device in dark mode', () => {
  beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('dark'));
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  test.each([
    ['auto', DARK_THEME],
    ['light', LIGHT_THEME],
  ])('the theme setting "%s" selects the colours', async (theme, { colors }) => {
    await launchApp({ settings: { theme } });
    expect(getCartTotal()).toHaveStyle({ color: colors.text });
  });
});

test('About states the ML Kit diagnostics on iOS only', async () => {
  await launchApp();
  await openMenuEntry(t('about.title'));
  const isIos = Platform.OS === 'ios';
  expectText(t(isIos ? 'about.iosNetwork' : 'about.androidNetwork'));
  expectNoText(isIos ? t('about.androidNetwork') : /ML Kit/);
});

test('About lists the privacy statements', async () => {
  await launchApp();
  await openMenuEntry(t('about.title'));
  for (const key of ['noImages', 'onDevice', 'audio', 'offline']) expectText(t(`about.${key}`));
});
