// Operates the rendered app as a shopper would. Queries see only the focused screen.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TRANSLATORS } from '@/i18n/translate';

import { FRAME_INTERVAL_MS } from '../../dev/fakes/createFakeCameraPreview';
import { SAMPLE_TAGS } from '../../dev/samples/tags';

import { advanceTime, app, changeDevice, launchApp, runAction } from './harness';

export const t = TRANSLATORS.en;

const GUARD_DURATION_MS = 300;

/** Returns the topmost match, which is the one in a dialog or the menu while that is open. */
export function getControl(name: string | RegExp, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export function queryControl(name: string | RegExp, role = 'button') {
  return screen.queryByRole(role, { name });
}

/** Returns the radio button `name` of the group `groupLabel`. */
export function getOption(groupLabel: string, name: string | RegExp) {
  return within(screen.getByLabelText(groupLabel)).getByRole('radio', { name });
}

/** Returns the rate control's option for `taxRate`, with or without the rate's name. */
export function getRateOption(taxRate: number) {
  return getOption(t('tax.rate'), new RegExp(`^${taxRate}%`));
}

export const getCartTotal = () => screen.getByTestId('cart-total');
export const getRunningTotal = () => screen.getByTestId('running-total');
export const queryEntryAmount = () => screen.queryByTestId('entry-amount');
export const getRows = () => screen.queryAllByTestId('cart-row');

/** Returns the summary column that is titled `title`. */
export function getMetric(title: string) {
  return screen.getByRole('group', { name: title });
}

export const getSubtotal = (rate: number) => getMetric(t('tax.subtotal', { rate }));

export function expectText(text: string | RegExp) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

export function expectHeading(name: string) {
  expect(getControl(name, 'heading')).toBeOnTheScreen();
}

async function waitUntilInteractive() {
  if (screen.queryAllByTestId('double-tap-guard').length > 0) await advanceTime(GUARD_DURATION_MS);
}

export async function pressElement(element) {
  await waitUntilInteractive();
  await runAction(() => fireEvent.press(element));
}

export function press(name: string | RegExp, role = 'button') {
  return pressElement(getControl(name, role));
}

/** Delivers two taps to one button, with the renders but no promise callback between them. */
export async function pressTwice(name: string) {
  await waitUntilInteractive();
  const button = getControl(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);
}

export const choose = (name: string | RegExp) => press(name, 'radio');
export const toggle = (name: string) => press(name, 'switch');
export const chooseRate = (taxRate: number) => pressElement(getRateOption(taxRate));
export const openRow = (index: number) => pressElement(getRows()[index]);
export const goBack = () => press(t('common.back'));
export const save = () => press(t('common.save'));

export function fill(label: string, text: string) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function openMenuEntry(name: string) {
  await press(t('cart.menu'));
  await press(name);
}

/** Returns a function that launches the app and presses the button `name` on Cart. */
function createScreenLauncher(name: string) {
  return async (options?: Parameters<typeof launchApp>[0]) => {
    await launchApp(options);
    await press(name);
    await waitUntilInteractive();
  };
}

export const launchScan = createScreenLauncher(t('cart.scan'));
export const launchVoice = createScreenLauncher(t('cart.voice'));
export const launchKeypad = createScreenLauncher(t('cart.keypad'));
export const launchBudget = createScreenLauncher(t('cart.budget'));
export const launchHistory = createScreenLauncher(t('history.title'));

export async function typeDigits(digits: string) {
  for (const digit of digits) await press(digit);
}

export async function addByKeypad(digits: string) {
  await typeDigits(digits);
  await press(t('keypad.add'));
}

/** Opens Keypad from Cart, adds one item and returns. */
export async function addFromCart(digits: string) {
  await press(t('cart.keypad'));
  await addByKeypad(digits);
  await goBack();
}

/** Holds a sample tag, or any text lines, before the camera for `frameCount` frames. */
export async function showTag(tag: keyof typeof SAMPLE_TAGS | object[], frameCount = 2) {
  await changeDevice({ tagLines: typeof tag === 'string' ? SAMPLE_TAGS[tag] : tag });
  await advanceTime(frameCount * FRAME_INTERVAL_MS);
}

export const pressVolumeKey = () => runAction(app.simulator.pressVolumeKey);
export const pressCapture = () => press(t('common.addToBasket'));

/** Taps the microphone on and off. `transcripts` are the recognizer's alternatives. */
export async function speak(...transcripts: string[]) {
  await changeDevice({ transcripts });
  await toggle(t('voice.microphone'));
  await toggle(t('voice.microphone'));
}

/** Drags a row to the left by `distance`, releases it and lets its animation end. */
export async function swipeRow(itemId: string, distance = 200) {
  await waitUntilInteractive();
  const position = { translationX: -distance, velocityX: 0 };
  await runAction(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${itemId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...position },
      { state: State.END, ...position },
    ]),
  );
  // The mock of the native animation driver ends every animation after one frame.
  await advanceTime(16);
}

/** Deletes a row as a screen reader does. */
export function deleteRow(index: number) {
  const event = { nativeEvent: { actionName: 'delete' } };
  return runAction(() => fireEvent(getRows()[index], 'accessibilityAction', event));
}

export async function recordPurchase() {
  await press(t('cart.clearLabel'));
  await press(t('cart.recordAndClear'));
}
