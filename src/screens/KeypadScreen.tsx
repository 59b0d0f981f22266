import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Screen } from '@/components/Screen';
import { TaxControls } from '@/components/TaxControls';
import { RunningTotal } from '@/components/budget/RunningTotal';
import { KeyGrid } from '@/components/keypad/KeyGrid';
import { KeypadDiscountForm } from '@/components/keypad/KeypadDiscountForm';
import { KeypadDisplay } from '@/components/keypad/KeypadDisplay';
import type { ItemDiscount } from '@/domain/cart/types';
import { useKeypad } from '@/hooks/useKeypad';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/routes';

export function KeypadScreen({ route }: ScreenProps<'Keypad'>) {
  const t = useTranslate();
  const keypad = useKeypad(route.params?.spokenPrice);
  const [isChoosingDiscount, setIsChoosingDiscount] = useState(false);

  // Stable callbacks keep the keys from rendering again with each digit.
  const openDiscountForm = useLatestCallback(() => setIsChoosingDiscount(true));
  const submitEntry = useLatestCallback(keypad.submitEntry);

  // Going back from the discount form returns to the keys, with the price still entered.
  usePreventRemove(isChoosingDiscount, () => setIsChoosingDiscount(false));

  function finishDiscount(discount: ItemDiscount | null) {
    keypad.selectDiscount(discount);
    setIsChoosingDiscount(false);
  }

  const keys = (
    <>
      <TaxControls choice={keypad.taxChoice} />
      <KeyGrid
        isQuantityActive={keypad.entry.activeField === 'quantity'}
        hasDiscount={keypad.discount !== null}
        onKey={keypad.pressKey}
        onDiscount={openDiscountForm}
        onAdd={submitEntry}
      />
    </>
  );

  return (
    <Screen title={t('keypad.title')} footer={!isChoosingDiscount && keys} isFooterOnPage>
      <RunningTotal />
      <KeypadDisplay keypad={keypad} />
      {isChoosingDiscount && (
        <KeypadDiscountForm
          discount={keypad.discount}
          priceYen={keypad.fields?.priceYen ?? null}
          onFinish={finishDiscount}
        />
      )}
    </Screen>
  );
}
