import { useState } from 'react';

import { PERCENT_RANGE } from '@/domain/cart/refusals';
import type { CartDiscount } from '@/domain/cart/types';
import { parseIntegerInput } from '@/domain/input/parseIntegerInput';
import { useCartChange } from '@/hooks/useCartChange';
import { useIntegerField } from '@/hooks/useIntegerField';
import { useTranslate } from '@/hooks/useTranslate';
import { describeFraction } from '@/i18n/describe';
import { cartActions } from '@/store/cartSlice';
import { useAppSelector } from '@/store/hooks';

import { Card, CardHeading } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { Note } from '../Note';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';

const SCOPES = ['all', 'food'] as const;
/** The usual member day, and the member discount that stores give on food only. */
const PRESETS: CartDiscount[] = [
  { numerator: 5, denominator: 100, scope: 'all' },
  { numerator: 10, denominator: 100, scope: 'all' },
  { numerator: 3, denominator: 103, scope: 'food' },
];

function hasSameFraction(preset: CartDiscount, cartDiscount: CartDiscount | null): boolean {
  return (
    preset.numerator === cartDiscount?.numerator && preset.denominator === cartDiscount.denominator
  );
}

export function CartDiscountCard() {
  const t = useTranslate();
  const applyChange = useCartChange();
  const cartDiscount = useAppSelector((state) => state.cart.cartDiscount);
  const [isCustom, setIsCustom] = useState(
    cartDiscount !== null && !PRESETS.some((preset) => hasSameFraction(preset, cartDiscount)),
  );
  const percent = useIntegerField(
    isCustom && cartDiscount ? cartDiscount.numerator : null,
    PERCENT_RANGE,
  );
  const [customScope, setCustomScope] = useState(cartDiscount?.scope ?? 'all');

  function saveDiscount(newDiscount: CartDiscount | null) {
    applyChange(cartActions.optionsChanged({ cartDiscount: newDiscount }));
    if (newDiscount !== null) setCustomScope(newDiscount.scope);
  }

  function choosePreset(preset: CartDiscount | null) {
    setIsCustom(false);
    saveDiscount(preset);
  }

  /** A refused percentage removes the discount, so that no half-typed value stays in the total. */
  function enterPercent(text: string) {
    setIsCustom(true);
    percent.setText(text);
    const numerator = parseIntegerInput(text, PERCENT_RANGE).value;
    saveDiscount(numerator === null ? null : { numerator, denominator: 100, scope: customScope });
  }

  return (
    <Card>
      <CardHeading icon="percent" title={t('cartDiscount.section')} />
      <ChipGroup label={t('cartDiscount.section')}>
        <Chip
          title={t('discount.none')}
          isSelected={!isCustom && cartDiscount === null}
          onPress={() => choosePreset(null)}
        />
        {PRESETS.map((preset) => (
          <Chip
            key={preset.numerator}
            title={describeFraction(preset)}
            isSelected={!isCustom && hasSameFraction(preset, cartDiscount)}
            onPress={() => choosePreset(preset)}
          />
        ))}
        <Chip
          title={t('discount.other')}
          isSelected={isCustom}
          onPress={() => enterPercent(percent.text)}
        />
      </ChipGroup>
      {isCustom && (
        <TextField
          label={t('discount.percentField')}
          kind="integer"
          value={percent.text}
          refusal={percent.refusal}
          onChangeText={enterPercent}
        />
      )}
      {cartDiscount && (
        <SegmentedControl
          label={t('cartDiscount.scope')}
          options={SCOPES}
          value={cartDiscount.scope}
          getTitle={(scope) => t(`cartDiscount.${scope}`)}
          onChange={(scope) => saveDiscount({ ...cartDiscount, scope })}
        />
      )}
      <Note
        icon="info"
        text={t(
          cartDiscount?.denominator === 103 ? 'cartDiscount.memberExample' : 'cartDiscount.example',
        )}
      />
    </Card>
  );
}
