import { expect, type Page } from '@playwright/test';

import type { SimulatorSettings } from '../../dev/fakes/simulator';
import { serializeStoredData, type StoredData } from '../../dev/samples/storedData';
import { SAMPLE_TAGS } from '../../dev/samples/tags';

import type { Locale } from '@/domain/settings';
import { TRANSLATORS } from '@/i18n/translate';

export interface LaunchOptions extends StoredData {
  device?: Partial<SimulatorSettings>;
  /** Storage entries as they are, for corrupt values. */
  rawStorage?: Record<string, string>;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Drives the dev entry point as a shopper would. */
export function createAppDriver(page: Page, locale: Locale = 'en') {
  const t = TRANSLATORS[locale];
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const waitUntilInteractive = () => expect(page.getByTestId('double-tap-shield')).toHaveCount(0);

  async function press(name, role = 'button') {
    await waitUntilInteractive();
    await getControl(role, name).last().click();
  }

  async function launch({ device, rawStorage, ...data }: LaunchOptions = {}) {
    const settings = {
      languageCode: locale,
      date: '2027-01-10T12:00:00+09:00',
      tagLines: [],
      ...device,
    };
    const entries = {
      ...serializeStoredData({ ...data, settings: data.settings && { locale, ...data.settings } }),
      ...rawStorage,
    };
    await page.addInitScript(
      ([settings, entries]) => {
        window.initialSimulatorSettings = settings;
        if (sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
      },
      [settings, entries],
    );
    await page.goto('/');
    await page.getByTestId('cart-total').waitFor();
  }

  const changeDevice = (changes) =>
    page.evaluate((changes) => window.simulator.changeSettings(changes), changes);

  async function typeDigits(digits) {
    for (const digit of digits) await press(digit);
  }

  return {
    page,
    locale,
    t,
    launch,
    press,
    changeDevice,
    typeDigits,
    waitUntilInteractive,
    choose: (name) => press(name, 'radio'),
    fill: (name, text) => getControl('textbox', name).fill(text),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    getRow: (index) => page.getByTestId('cart-row').nth(index),
    cartTotal: page.getByTestId('cart-total'),
    runningTotal: page.getByTestId('running-total').filter({ visible: true }),
    pressVolumeKey: () => page.evaluate(() => window.simulator.pressVolumeKey()),

    async openMenuEntry(name) {
      await press(t('cart.menu'));
      await press(name);
    },

    async addByKeypad(digits) {
      await typeDigits(digits);
      await press(t('keypad.add'));
    },

    async showTag(name) {
      await changeDevice({ tagLines: SAMPLE_TAGS[name] });
      await page.getByTestId('entry-amount').waitFor();
    },

    async speak(transcript) {
      await changeDevice({ transcripts: transcript ? [transcript] : [] });
      await press(t('voice.microphone'), 'switch');
      await press(t('voice.microphone'), 'switch');
    },

    /** Drags a row to the left by `distance` and keeps the pointer down. */
    async dragRow(index, distance) {
      await waitUntilInteractive();
      const row = page.getByTestId('cart-row').nth(index);
      await row.scrollIntoViewIfNeeded();
      const box = await row.boundingBox();
      const [x, y] = [box.x + box.width - 30, box.y + box.height / 2];
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x - distance, y, { steps: 10 });
    },
  };
}
