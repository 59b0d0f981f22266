import { screen } from '@testing-library/react-native';

import {
  addByKeypad,
  advanceTime,
  changeAppState,
  changeDevice,
  createCartWithTotal,
  createLargeCart,
  expectHeading,
  expectNoText,
  expectText,
  getCartTotal,
  getOutput,
  getRunningTotal,
  getStoredItems,
  goBack,
  launchScan,
  press,
  pressCapture,
  pressVolumeKey,
  queryControl,
  queryEntryAmount,
  showTag,
  t,
  toggle,
} from '@/testing';

describe('capture', () => {
  test('a price is offered after two successive frames, not after one', async () => {
    await launchScan();
    await showTag('taxIncluded', 1);
    expect(queryEntryAmount()).toBeNull();
    await showTag('taxIncluded', 1);
    expect(queryEntryAmount()).toHaveTextContent('¥298');
  });

  test('a press after the tag left the frame adds nothing', async () => {
    await launchScan();
    await showTag('taxIncluded');
    await showTag('none');
    await pressVolumeKey();
    expectText('No price found');
    expect(await getStoredItems()).toEqual([]);
  });

  test('a press at the first frame of the next tag does not add the previous price', async () => {
    await launchScan();
    await showTag('taxIncluded');
    await showTag('unmarked', 1);
    await pressVolumeKey();
    expect(await getStoredItems()).toEqual([]);
  });

  test.each([
    [599, 1],
    [600, 2],
  ])('a second press after %i ms leaves %i item(s)', async (intervalMs, itemCount) => {
    await launchScan();
    await showTag('taxIncluded');
    await pressVolumeKey();
    await advanceTime(intervalMs);
    await pressVolumeKey();
    expect(await getStoredItems()).toHaveLength(itemCount);
  });

  test('a held key adds one item', async () => {
    await launchScan();
    await showTag('taxIncluded');
    for (let repeatCount = 0; repeatCount < 20; repeatCount++) {
      await pressVolumeKey();
      await advanceTime(100);
    }
    expect(await getStoredItems()).toHaveLength(1);
  });

  test('the header shows the running total, and Done returns to Cart', async () => {
    await launchScan();
    await showTag('taxIncluded');
    await pressCapture();
    expect(getRunningTotal()).toHaveTextContent('¥298');
    await press('Done');
    expect(getCartTotal()).toHaveTextContent('¥298');
  });

  test('a 201st item is refused with the limit', async () => {
    await launchScan({ cart: createLargeCart(200) });
    await showTag('taxIncluded');
    await pressVolumeKey();
    expectText(t('refusal.cartFull', { maxItemCount: 200 }));
    expect(await getStoredItems()).toHaveLength(200);
    expect(getOutput().vibrations).toEqual(['refusal']);
  });
});

describe('hardware', () => {
  test.each([
    ['Scan closes', () => press('Done')],
    ['another screen covers Scan', () => press(t('scan.notice'))],
    ['the app is in the background', () => changeAppState('background')],
  ])('the camera, keys and wake lock are released when %s', async (_name, leaveScan) => {
    await launchScan();
    await showTag('taxIncluded');
    expect(getOutput()).toMatchObject({ isCameraActive: true, isScreenAwake: true });
    await leaveScan();
    await pressVolumeKey();
    expect(getOutput()).toMatchObject({
      isCameraActive: false,
      isScreenAwake: false,
      vibrations: [],
    });
    expect(await getStoredItems()).toEqual([]);
  });

  test('the candidate is dropped on resume, and scanning continues', async () => {
    await launchScan();
    await showTag('taxIncluded');
    await changeAppState('background');
    await changeAppState('active');
    await pressVolumeKey();
    expectText('No price found');
    await showTag('unmarked', 3);
    await pressVolumeKey();
    expect(await getStoredItems()).toMatchObject([{ priceYen: 158 }]);
  });

  test('the torch switches on and off', async () => {
    await launchScan();
    await toggle(t('scan.torch'));
    expect(getOutput().isTorchOn).toBe(true);
    await toggle(t('scan.torch'));
    expect(getOutput().isTorchOn).toBe(false);
  });

  test("no control plays Android's touch sound", async () => {
    function expectSilentControls() {
      const controls = screen.UNSAFE_root.findAll(
        (node) => typeof node.type === 'string' && node.props.onClick !== undefined,
      );
      expect(controls.length).toBeGreaterThan(10);
      const audibleControls = controls.filter((control) => !isSilent(control));
      expect(audibleControls.map(({ props }) => props.accessibilityLabel)).toEqual([]);
    }
    function isSilent(node) {
      return node.props.onPress ? node.props.android_disableSound : isSilent(node.parent);
    }

    await launchScan();
    await showTag('discountSticker');
    await pressCapture();
    expectSilentControls();
    await press(t('discount.title'));
    await showTag('wholeYenPair');
    expectSilentControls();
  });
});

describe('without a camera', () => {
  test('the reason for the permission shows behind the system dialog', async () => {
    await launchScan({ device: { cameraPermission: 'pending' } });
    expectText(t('scan.askingMessage'));
    expect(queryControl('Open settings')).toBeNull();
  });

  test('the explanation follows the first refusal and stays while permission is off', async () => {
    await launchScan({ device: { cameraPermission: 'denied' } });
    expectText(t('scan.deniedMessage'));
    await changeAppState('background');
    await changeAppState('active');
    expectText(t('scan.deniedMessage'));
    expect(getOutput().isCameraActive).toBe(false);
  });

  test('the explanation clears on return from Settings with permission', async () => {
    await launchScan({ device: { cameraPermission: 'denied' } });
    await press('Open settings');
    await changeAppState('background');
    await changeDevice({ cameraPermission: 'granted' });
    await changeAppState('active');
    expectNoText(t('scan.deniedMessage'));
    expect(getOutput().isCameraActive).toBe(true);
  });

  test('a device with no camera offers the keypad in place of Scan', async () => {
    await launchScan({ device: { cameraStatus: 'noDevice' } });
    expectHeading(t('scan.noDeviceTitle'));
    await press('Use keypad');
    await addByKeypad('50');
    await goBack();
    expect(getCartTotal()).toHaveTextContent('¥54');
  });

  test('a camera failure offers a retry', async () => {
    await launchScan();
    await changeDevice({ cameraStatus: 'failed' });
    expectHeading(t('scan.failedTitle'));
    await changeDevice({ cameraStatus: 'running' });
    await press(t('common.retry'));
    await showTag('taxIncluded');
    expect(queryEntryAmount()).toHaveTextContent('¥298');
  });
});

describe('budget', () => {
  test.each([
    [702, 'is not marked', expectNoText],
    [703, 'is marked', expectText],
  ])('with ¥%i of ¥1,000 spent, a ¥298 candidate %s', async (totalYen, _name, expectMark) => {
    await launchScan({ cart: createCartWithTotal(totalYen, { budgetYen: 1000 }) });
    await showTag('taxIncluded');
    expectMark(t('scan.overBudget'));
  });

  test('only the adds that cross 80% and 100% vibrate distinctly', async () => {
    await launchScan({ cart: createCartWithTotal(1100, { budgetYen: 2000 }) });
    for (let addCount = 0; addCount < 5; addCount++) {
      await showTag('taxIncluded', 3);
      await pressVolumeKey();
    }
    expect(getOutput().vibrations).toEqual([
      'confirmation',
      'budgetWarning',
      'confirmation',
      'budgetOver',
      'confirmation',
    ]);
  });
});
