import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { Inline } from './Layout';
import { SegmentedControl } from './SegmentedControl';

import { PRICE_BASES, type PriceBasis, type TaxRate } from '@/domain/cart/types';
import type { TaxChoice } from '@/hooks/useTaxChoice';
import { useTranslate } from '@/hooks/useTranslate';
import { describeTaxRate } from '@/i18n/describe';

const MIN_WIDTH_FOR_RATE_NAMES = 375;

interface ChoiceProps<Value> {
  value: Value;
  label?: string;
  style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function BasisControl(props: ChoiceProps<PriceBasis> & { isHighlighted?: boolean }) {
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
  isBasisHighlighted?: boolean;
  /** Names the rates if the window has room. */
  isFullWidth?: boolean;
}

/** The rate and basis of the next item, on an entry screen. */
export function TaxControls({ choice, isBasisHighlighted, isFullWidth = false }: TaxControlsProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = isFullWidth && width / fontScale >= MIN_WIDTH_FOR_RATE_NAMES;
  return (
    <Inline style={styles.row}>
      <TaxRateControl
        options={choice.taxRateOptions}
        value={choice.taxRate}
        showsRateNames={hasRoom && choice.taxRateOptions.length === 2}
        onChange={choice.selectTaxRate}
        style={styles.control}
      />
      <BasisControl
        value={choice.basis}
        isHighlighted={isBasisHighlighted}
        onChange={choice.selectBasis}
        style={styles.control}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  control: { flexGrow: 1 },
});
