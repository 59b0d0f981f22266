import {
  choose,
  createSampleCart,
  expectNoText,
  expectText,
  fill,
  getStoredValue,
  goBack,
  launchBudget,
  press,
  restartApp,
  save,
  t,
} from '@/testing';

const BUDGET_LIMIT = t('refusal.budgetOutOfRange', { maxBudget: '¥99,999,999' });

describe('Budget', () => {
  test.each([
    ['￥５，０００円', '¥5,000'],
    ['99,999,999', '¥99,999,999'],
  ])('the amount %s is saved as %s', async (text, amount) => {
    await launchBudget();
    await fill(t('budget.amount'), text);
    await save();
    expectText(t('total.budget', { amount }));
  });

  test.each([
    ['', t('refusal.empty')],
    ['0', BUDGET_LIMIT],
    ['-5', BUDGET_LIMIT],
    ['100000000', BUDGET_LIMIT],
  ])('the amount "%s" is refused and the budget stays', async (text, message) => {
    await launchBudget({ cart: createSampleCart([], { budgetYen: 1000 }) });
    await fill(t('budget.amount'), text);
    await save();
    expectText(message);
    expect(await getStoredValue('cart')).toMatchObject({ budgetYen: 1000 });
  });

  test('Clear removes the budget', async () => {
    await launchBudget({ cart: createSampleCart([], { budgetYen: 1000 }) });
    await press('Clear');
    expectText('No budget');
  });

  test('"Use last budget" appears once a budget has existed, and restores it', async () => {
    await launchBudget();
    expectNoText('Use last budget');
    await fill(t('budget.amount'), '3000');
    await save();
    await press(t('cart.budget'));
    await press('Clear');

    await restartApp();
    await press(t('cart.budget'));
    await press('Use last budget');
    await save();
    expectText(t('total.budget', { amount: '¥3,000' }));
  });

  test('going back with a typed amount asks first', async () => {
    await launchBudget();
    await fill(t('budget.amount'), '3000');
    await goBack();
    await press(t('unsaved.discard'));
    expectText('No budget');
  });

  test('gift certificates set the budget to face value × count', async () => {
    await launchBudget();
    await choose(t('budget.certificateKind'));
    await choose('¥500');
    await press(t('common.increase', { name: t('budget.count') }));
    await save();
    expectText(t('total.budget', { amount: '¥1,000' }));
    expectText(t('total.certificates', { faceValue: '¥500', count: 2 }));
  });

  test('gift certificates above the budget limit are refused', async () => {
    const giftCertificates = { faceValueYen: 1000, count: 11 };
    await launchBudget({ cart: createSampleCart([], { budgetYen: 11_000, giftCertificates }) });
    await fill(t('budget.faceValue'), '9999999');
    await save();
    expectText(BUDGET_LIMIT);
    expect(await getStoredValue('cart')).toMatchObject({ budgetYen: 11_000 });
  });
});
