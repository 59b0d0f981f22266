import { createSampleCart, createSampleItems } from '../../dev/samples/storedData';

import { createGroceryCart, createLargestCart, openKeyboard } from './samples';
import type { ScreenStates } from './types';

async function openEntry(app, screenName, device = {}, cart = createGroceryCart(app)) {
  await app.launch({ cart, device });
  await app.press(app.t(`cart.${screenName}`));
}

async function scanTag(app, tagName, cart = createGroceryCart(app)) {
  await openEntry(app, 'scan', {}, cart);
  await app.showTag(tagName);
}

async function captureTag(app, tagName, cart = createGroceryCart(app)) {
  await scanTag(app, tagName, cart);
  await app.press(app.t('common.addToBasket'));
}

async function speakPhrase(app, japanesePhrase, englishPhrase, device = {}) {
  await openEntry(app, 'voice', device);
  await app.speak(app.locale === 'ja' ? japanesePhrase : englishPhrase);
}

async function typePrice(app, digits, cart = createGroceryCart(app)) {
  await openEntry(app, 'keypad', {}, cart);
  await app.typeDigits(digits);
}

const SCAN_STATES: ScreenStates = {
  'scan-asking-permission': (app) => openEntry(app, 'scan', { cameraPermission: 'pending' }),
  'scan-denied': (app) => openEntry(app, 'scan', { cameraPermission: 'denied' }),
  'scan-no-camera': (app) => openEntry(app, 'scan', { cameraStatus: 'noDevice' }),
  'scan-camera-error': (app) => openEntry(app, 'scan', { cameraStatus: 'failed' }),
  'scan-starting': (app) => openEntry(app, 'scan', { cameraStatus: 'starting' }),
  'scan-searching': (app) => openEntry(app, 'scan'),
  'scan-candidate': (app) => scanTag(app, 'decimalPair'),
  'scan-unmarked': (app) => scanTag(app, 'unmarked'),
  'scan-pair': (app) => scanTag(app, 'wholeYenPair'),
  'scan-sticker': (app) => scanTag(app, 'discountSticker'),
  'scan-over-budget': (app) =>
    scanTag(app, 'decimalPair', createGroceryCart(app, { budgetYen: 4200 })),
  'scan-added': (app) => captureTag(app, 'decimalPair'),
  'scan-cart-full': (app) =>
    captureTag(app, 'decimalPair', createSampleCart(createSampleItems(200))),
  async 'scan-multi-buy'(app) {
    await scanTag(app, 'multiBuy');
    await app.waitUntilInteractive();
    await app.page.getByRole('checkbox').click();
  },
  async 'scan-discount-chips'(app) {
    await captureTag(app, 'decimalPair');
    await app.press(app.t('discount.title'));
  },
  async 'scan-no-price'(app) {
    await openEntry(app, 'scan');
    await app.press(app.t('common.addToBasket'));
  },
};

const VOICE_STATES: ScreenStates = {
  'voice-idle': (app) => openEntry(app, 'voice'),
  'voice-denied': (app) => openEntry(app, 'voice', { microphonePermission: 'denied' }),
  'voice-unavailable': (app) => openEntry(app, 'voice', { speechAvailability: 'unsupported' }),
  'voice-language-pack-missing': (app) =>
    openEntry(app, 'voice', { speechAvailability: 'languagePackMissing' }),
  'voice-parsed': (app) => speakPhrase(app, '298円 3個', '298 yen times 3'),
  'voice-discount': (app) => speakPhrase(app, '税込680円 半額', '680 yen tax included, half price'),
  'voice-no-price': (app) => speakPhrase(app, 'えーっと', 'um, let me see'),
  'voice-microphone-busy': (app) => speakPhrase(app, '', '', { speechFailure: 'microphoneBusy' }),
  async 'voice-listening'(app) {
    await openEntry(app, 'voice', { transcripts: [] });
    await app.press(app.t('voice.microphone'), 'switch');
  },
  async 'voice-added'(app) {
    await speakPhrase(app, '298円 3個', '298 yen times 3');
    await app.press(app.t('common.addToBasket'));
  },
  async 'voice-keyboard'(app) {
    await openEntry(app, 'voice');
    await app.fill(app.t('voice.transcript'), '298');
    await openKeyboard(app);
  },
};

const KEYPAD_STATES: ScreenStates = {
  'keypad-empty': (app) => typePrice(app, '', createSampleCart([])),
  'keypad-price': (app) => typePrice(app, '298'),
  'keypad-refused': (app) => typePrice(app, '12345678'),
  'keypad-largest-total': (app) =>
    typePrice(app, '1', createLargestCart()).then(() => app.press(app.t('keypad.add'))),
  async 'keypad-quantity'(app) {
    await typePrice(app, '298');
    await app.press(app.t('keypad.quantityLabel'), 'switch');
    await app.typeDigits('3');
  },
  async 'keypad-discount-form'(app) {
    await typePrice(app, '680');
    await app.press(app.t('discount.title'));
    await app.choose(app.t('discount.other'));
  },
  async 'keypad-discount'(app) {
    await typePrice(app, '680', createGroceryCart(app, { budgetYen: 4400 }));
    await app.press(app.t('discount.title'));
    await app.choose('30%');
  },
  async 'keypad-added'(app) {
    await typePrice(app, '298');
    await app.press(app.t('keypad.add'));
  },
  async 'keypad-prefilled'(app) {
    await speakPhrase(app, '税込1980円 2個', '1980 yen tax included times 2');
    await app.press(app.t('common.useKeypad'));
  },
};

export const ENTRY_STATES = { ...SCAN_STATES, ...VOICE_STATES, ...KEYPAD_STATES };
