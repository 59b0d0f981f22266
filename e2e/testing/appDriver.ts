import { expect, type Page } from '@playwright/test';

import type { Locale } from '@/domain/settings';
import { TRANSLATORS } from '@/i18n/translate';

import type { SimulatorSettings } from '../../dev/fakes/simulator';
import { serializeStoredData, type StoredData } from '../../dev/samples/storedData';
import { SAMPLE_TAGS } from '../../dev/samples/tags';

export interface LaunchOptions extends StoredData {
  device?: Partial<SimulatorSettings>;
  /** Storage entries as they are, for corrupt values. */
  rawStorage?: Record<string, string>;
}

type Role = Parameters<Page['getByRole']>[0];

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Drives the dev entry point as a shopper would. */
export function createAppDriver(page: Page, locale: Locale = 'en') {
  const t = TRANSLATORS[locale];
  const getControl = (role: Role, name: string) => page.getByRole(role, { name, exact: true });
  const waitUntilInteractive = () => expect(page.getByTestId('double-tap-guard')).toHaveCount(0);

  async function press(name: string, role: Role = 'button') {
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
      ({ settings, entries }) => {
        window.initialSimulatorSettings = settings;
        if (sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
      },
      { settings, entries },
    );
    await page.goto('/');
    await page.getByTestId('cart-total').waitFor();
  }

  const changeDevice = (changes: Partial<SimulatorSettings>) =>
    page.evaluate((changes) => window.simulator?.changeSettings(changes), changes);

  async function typeDigits(digits: string) {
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
    choose: (name: string) => press(name, 'radio'),
    fill: (name: string, text: string) => getControl('textbox', name).fill(text),
    getText: (text: string) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    getRow: (index: number) => page.getByTestId('cart-row').nth(index),
    cartTotal: page.getByTestId('cart-total'),
    runningTotal: page.getByTestId('running-total').filter({ visible: true }),
    pressVolumeKey: () => page.evaluate(() => window.simulator?.pressVolumeKey()),

    async openMenuEntry(name: string) {
      await press(t('cart.menu'));
      await press(name);
    },

    async addByKeypad(digits: string) {
      await typeDigits(digits);
      await press(t('keypad.add'));
    },

    async showTag(name: keyof typeof SAMPLE_TAGS) {
      await changeDevice({ tagLines: SAMPLE_TAGS[name] });
      await page.getByTestId('entry-amount').waitFor();
    },

    async speak(transcript: string) {
      await changeDevice({ transcripts: transcript ? [transcript] : [] });
      await press(t('voice.microphone'), 'switch');
      await press(t('voice.microphone'), 'switch');
    },

    /** Drags a row to the left by `distance` and keeps the pointer down. */
    async dragRow(index: number, distance: number) {
      await waitUntilInteractive();
      const row = page.getByTestId('cart-row').nth(index);
      await row.scrollIntoViewIfNeeded();
      const box = await row.boundingBox();
      if (box === null) throw new Error(`The row at index ${index} is not visible`);
      const [x, y] = [box.x + box.width - 30, box.y + box.height / 2];
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x - distance, y, { steps: 10 });
    },
  };
}
