import { screen } from '@testing-library/react-native';

import { TRANSLATORS } from '@/i18n/translate';
import {
  addByKeypad,
  advanceTime,
  changeDevice,
  createCartWithTotal,
  expectHeading,
  expectText,
  getCartTotal,
  getOutput,
  getRunningTotal,
  getStorageKeys,
  launchApp,
  launchKeypad,
  press,
  restartApp,
  t,
} from '@/testing';
import { DARK_THEME } from '@/theme';

const READ_DURATION_MS = 100;

function delayReads({ storage }) {
  const { getItem } = storage;
  storage.getItem = async (key) => {
    await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS));
    return getItem(key);
  };
}

describe('startup', () => {
  const slowLaunch = {
    cart: createCartWithTotal(500),
    settings: { locale: 'ja', theme: 'dark' },
    prepareServices: delayReads,
  };

  test('keeps the splash screen and renders nothing until both values have loaded', async () => {
    await launchApp(slowLaunch);
    await advanceTime(2 * READ_DURATION_MS - 1);
    expect(screen.toJSON()).toBeNull();
    expect(getOutput().isSplashVisible).toBe(true);
  });

  test('has the saved cart, theme and language when the splash screen hides', async () => {
    await launchApp(slowLaunch);
    await advanceTime(2 * READ_DURATION_MS);
    expect(getOutput().isSplashVisible).toBe(false);
    expect(getCartTotal()).toHaveTextContent('¥500');
    expect(getCartTotal()).toHaveStyle({ color: DARK_THEME.colors.text });
    expectText(TRANSLATORS.ja('cart.heading'));
    // An earlier render with an empty cart or in English would have announced the change.
    expect(getOutput().announcements).toEqual([]);
  });

  test('writes nothing before the shopper changes something', async () => {
    await launchApp();
    await advanceTime(5000);
    expect(await getStorageKeys()).toEqual([]);
  });

  test.each([
    ['ja', 'ja'],
    ['fr', 'en'],
  ])('a fresh install on a device in "%s" uses "%s"', async (languageCode, locale) => {
    await launchApp({ device: { languageCode } });
    expectText(TRANSLATORS[locale]('cart.empty'));
  });
});

describe('storage faults', () => {
  test('a corrupt cart starts empty with a message, and the settings stay', async () => {
    await launchApp({ rawStorage: { cart: '{"items":[' }, settings: { theme: 'dark' } });
    expectText(t('storage.cart.unreadable'));
    expect(getCartTotal()).toHaveTextContent('¥0');
    expect(getOutput().colorScheme).toBe('dark');
  });

  test('corrupt settings reset with a message, and the cart stays', async () => {
    await launchApp({ rawStorage: { settings: 'null' }, cart: createCartWithTotal(500) });
    expectText(t('storage.settings.unreadable'));
    expect(getCartTotal()).toHaveTextContent('¥500');
  });

  test('a failed read starts empty with a message, and the cart returns later', async () => {
    await launchApp({ cart: createCartWithTotal(500), device: { failsReads: true } });
    expectText(t('storage.cart.readFailed'));
    expect(getCartTotal()).toHaveTextContent('¥0');
    await changeDevice({ failsReads: false });
    await advanceTime(5000);
    expect(getCartTotal()).toHaveTextContent('¥500');
  });

  test('a failed write shows a message and keeps the item in memory', async () => {
    await launchKeypad({ device: { failsWrites: true } });
    await addByKeypad('50');
    expectText(t('storage.writeFailed'));
    expect(getRunningTotal()).toHaveTextContent('¥54');
  });

  test('a failed write is retried without a further change', async () => {
    await launchKeypad({ device: { failsWrites: true } });
    await addByKeypad('50');
    await changeDevice({ failsWrites: false });
    await advanceTime(5000);
    await restartApp();
    expect(getCartTotal()).toHaveTextContent('¥54');
  });
});

test('the error boundary offers recovery and keeps the cart', async () => {
  await launchApp({
    cart: createCartWithTotal(500),
    prepareServices({ camera }) {
      camera.Preview = () => {
        throw new Error('Simulated render error');
      };
    },
  });
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  await press(t('cart.scan'));
  jest.mocked(console.error).mockClear();

  expectHeading(t('crash.title'));
  await press(t('crash.recover'));
  expect(getCartTotal()).toHaveTextContent('¥500');
});

test('an unreadable cart and unreadable settings each get their message', async () => {
  await launchApp({ rawStorage: { cart: '{', settings: '{' } });
  expectText(t('storage.cart.unreadable'));
  expectText(t('storage.settings.unreadable'));
});
