import { memo } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { PRICE_BASES, type PriceBasis, type TaxRate } from '@/domain/cart/types';
import type { TaxChoice } from '@/hooks/useTaxChoice';
import { useTranslate } from '@/hooks/useTranslate';
import { describeTaxRate } from '@/i18n/describe';

import { Inline } from './Layout';
import { SegmentedControl, type Emphasis } from './SegmentedControl';

const MIN_WIDTH_FOR_RATE_NAMES = 375;

interface ChoiceProps<Value> {
  value: Value;
  label?: string;
  style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function BasisControl(props: ChoiceProps<PriceBasis> & { emphasis?: Emphasis }) {
  const t = useTranslate();
  return (
    <SegmentedControl
      label={t('tax.basis')}
      options={PRICE_BASES}
      getTitle={(basis) => t(`tax.${basis}`)}
      {...props}
    />
  );
}

interface TaxRateControlProps extends ChoiceProps<TaxRate> {
  options: readonly TaxRate[];
  /** Adds what each rate is for: "8% food". */
  showsRateNames?: boolean;
}

export function TaxRateControl({ showsRateNames = false, ...props }: TaxRateControlProps) {
  const t = useTranslate();
  function getTitle(taxRate: TaxRate) {
    if (!showsRateNames) return describeTaxRate(t, taxRate);
    return taxRate === 10 ? t('tax.standardRate') : t('tax.foodRate', { rate: taxRate });
  }
  return <SegmentedControl label={t('tax.rate')} getTitle={getTitle} {...props} />;
}

interface TaxControlsProps {
  choice: TaxChoice;
  basisEmphasis?: Emphasis;
}

/** The rate and basis of the next item, on an entry screen. */
export const TaxControls = memo(function TaxControls({ choice, basisEmphasis }: TaxControlsProps) {
  const { width, fontScale } = useWindowDimensions();
  const isWideEnough = width / fontScale >= MIN_WIDTH_FOR_RATE_NAMES;
  return (
    <Inline style={styles.row}>
      <TaxRateControl
        options={choice.taxRateOptions}
        value={choice.taxRate}
        showsRateNames={isWideEnough && choice.taxRateOptions.length === 2}
        onChange={choice.selectTaxRate}
        style={styles.rate}
      />
      <BasisControl
        value={choice.basis}
        emphasis={basisEmphasis}
        onChange={choice.selectBasis}
        style={styles.basis}
      />
    </Inline>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  rate: { flexGrow: 1, flexShrink: 0 },
  basis: { flexGrow: 1 },
});
