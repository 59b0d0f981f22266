import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  app,
  changeAppState,
  changeDevice,
  choose,
  createCartWithTotal,
  expectHeading,
  expectNoText,
  expectText,
  fill,
  getControl,
  getOutput,
  getRunningTotal,
  getStoredItems,
  goBack,
  launchVoice,
  press,
  queryControl,
  queryEntryAmount,
  speak,
  t,
  toggle,
} from '@/testing';

const getMicrophone = () => getControl(t('voice.microphone'), 'switch');
const confirmEntry = () => press(t('common.addToBasket'));

/** Touches the microphone with the events of a real finger. */
function touchMicrophone(duration) {
  const user = userEvent.setup({ advanceTimers: advanceTime });
  return duration ? user.longPress(getMicrophone(), { duration }) : user.press(getMicrophone());
}

describe('microphone', () => {
  const device = { transcripts: ['298円'] };

  test('listens while it is held, and keeps the result on release', async () => {
    await launchVoice({ device });
    await touchMicrophone(1000);
    expect(getOutput().isListening).toBe(false);
    expect(queryEntryAmount()).toHaveTextContent('¥298');
  });

  test('listens from one tap to the next, with a live transcript', async () => {
    await launchVoice({ device });
    await touchMicrophone();
    await advanceTime(1000);
    expect(getMicrophone()).toBeChecked();
    expect(screen.getByLabelText(t('voice.transcript'))).toHaveDisplayValue('298円');
    await touchMicrophone();
    expect(getOutput().isListening).toBe(false);
  });

  test.each([
    ['Voice closes', goBack],
    ['the app is in the background', () => changeAppState('background')],
    ['the shopper types', () => fill(t('voice.transcript'), '1')],
  ])('is released when %s', async (_name, interrupt) => {
    await launchVoice({ device });
    await toggle(t('voice.microphone'));
    expect(getOutput().isListening).toBe(true);
    await interrupt();
    expect(getOutput().isListening).toBe(false);
  });
});

describe('transcript', () => {
  test('the first alternative with a price is used', async () => {
    await launchVoice();
    await speak('肉じゃが', '二百九十八円');
    expect(queryEntryAmount()).toHaveTextContent('¥298');
  });

  test('one without a price cannot be added until it is edited', async () => {
    await launchVoice();
    await speak('こんにちは');
    expectText("Couldn't hear a price");
    expect(getControl(t('common.addToBasket'))).toBeDisabled();
    await fill(t('voice.transcript'), '198円');
    await confirmEntry();
    expect(await getStoredItems()).toMatchObject([{ priceYen: 198 }]);
  });

  test('silence shows "Couldn\'t hear a price"', async () => {
    await launchVoice();
    await speak();
    expectText("Couldn't hear a price");
  });

  test.each(['serviceDisabled', 'microphoneBusy', 'recognizerFailed'])(
    'the failure %s shows its cause',
    async (speechFailure) => {
      await launchVoice({ device: { speechFailure } });
      await speak('298円');
      expectText(t(`voice.${speechFailure}`));
      expectNoText("Couldn't hear a price");
    },
  );

  test.each([
    ['10000000円', t('refusal.priceOutOfRange', { maxPrice: '¥9,999,999' })],
    ['298円 100個', t('refusal.quantityOutOfRange', { maxQuantity: 99 })],
    ['100円 150円引き', t('refusal.discountAbovePrice')],
  ])('"%s" is refused with the reason', async (transcript, message) => {
    await launchVoice();
    await speak(transcript);
    await confirmEntry();
    expectText(message);
    expect(await getStoredItems()).toEqual([]);
  });

  test('a spoken discount is in the previewed total and in the item', async () => {
    await launchVoice({ cart: createCartWithTotal(1000) });
    await speak('税込680円 半額');
    expectText(t('total.afterAdding', { amount: '¥1,340' }));
    await confirmEntry();
    expect(getRunningTotal()).toHaveTextContent('¥1,340');
  });

  test('an override of the spoken basis ends with its item', async () => {
    await launchVoice();
    await speak('税込500円');
    await choose(t('tax.excluded'));
    await confirmEntry();
    await speak('税込500円');
    await confirmEntry();
    expect(await getStoredItems()).toMatchObject([{ basis: 'included' }, { basis: 'excluded' }]);
  });

  test('"Use keypad" takes along what was heard', async () => {
    await launchVoice();
    await speak('税込298円 3個');
    await press('Use keypad');
    await press(t('keypad.add'));
    expect(await getStoredItems()).toMatchObject([
      { priceYen: 298, quantity: 3, basis: 'included' },
    ]);
  });
});

describe('when voice cannot start', () => {
  test('without on-device recognition it is disabled and offers the keypad', async () => {
    await launchVoice({ device: { speechAvailability: 'unsupported' } });
    expectText(t('voice.unsupportedMessage'));
    expect(queryControl(t('voice.microphone'), 'switch')).toBeNull();
    await press('Use keypad');
    expectHeading(t('keypad.title'));
  });

  test('a missing language pack can be requested', async () => {
    await launchVoice({ device: { speechAvailability: 'languagePackMissing' } });
    expectHeading(t('voice.packMissingTitle'));
    await press(t('voice.downloadPack'));
    expect(getMicrophone()).toBeOnTheScreen();
  });

  test('a refused language pack request says how else to get it', async () => {
    await launchVoice({ device: { speechAvailability: 'languagePackMissing' } });
    app.services.speechInput.requestLanguagePack = () => Promise.reject(new Error('Refused'));
    await press(t('voice.downloadPack'));
    expectText(t('voice.packFailedMessage'));
  });

  test('a denied microphone is explained until it is allowed in Settings', async () => {
    await launchVoice({ device: { microphonePermission: 'denied' } });
    expectText(t('voice.deniedMessage'));
    await press('Open settings');
    expect(getOutput().openSettingsCount).toBe(1);
    await changeAppState('background');
    await changeDevice({ microphonePermission: 'granted' });
    await changeAppState('active');
    expect(getMicrophone()).toBeOnTheScreen();
  });
});
