import { StyleSheet, View } from 'react-native';

import type { Refusal } from '@/domain/cart/refusals';
import type { DiscountDraft } from '@/domain/input/discountDraft';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRefusal } from '@/i18n/describe';
import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Inline } from '../Layout';
import { ErrorNote, Note } from '../Note';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';

import { DiscountChips } from './DiscountChips';

const CUSTOM_TYPES = ['percent', 'amount', 'multiBuy'] as const;
const CUSTOM_FIELDS = {
  percent: [{ name: 'percentText', labelKey: 'discount.percentField', kind: 'integer' }],
  amount: [{ name: 'amountText', labelKey: 'discount.amountField', kind: 'yen' }],
  multiBuy: [
    { name: 'unitCountText', labelKey: 'discount.unitCountField', kind: 'integer' },
    { name: 'groupPriceText', labelKey: 'discount.groupPriceField', kind: 'yen' },
  ],
} as const;

interface DiscountCardProps {
  draft: DiscountDraft;
  refusal: Refusal | null;
  /** Something that the shopper should know about a valid discount. */
  warning?: string | null;
  onChange(draft: DiscountDraft): void;
}

/** An item's discount: the common stickers as chips, and fields for any other. */
export function DiscountCard({ draft, refusal, warning, onChange }: DiscountCardProps) {
  const t = useTranslate();
  return (
    <Card style={styles.card}>
      <AppText variant="bodyBold">{t('discount.title')}</AppText>
      <DiscountChips choice={draft.choice} onChoose={(choice) => onChange({ ...draft, choice })} />
      {draft.choice === 'custom' && (
        <>
          <SegmentedControl
            label={t('discount.type')}
            options={CUSTOM_TYPES}
            value={draft.customType}
            getTitle={(type) => t(`discount.${type}`)}
            onChange={(customType) => onChange({ ...draft, customType })}
          />
          <Inline style={styles.fields}>
            {CUSTOM_FIELDS[draft.customType].map(({ name, labelKey, kind }) => (
              <View key={name} style={styles.field}>
                <TextField
                  label={t(labelKey)}
                  kind={kind}
                  value={draft[name]}
                  onChangeText={(text) => onChange({ ...draft, [name]: text })}
                />
              </View>
            ))}
          </Inline>
          <ErrorNote message={refusal && describeRefusal(t, refusal)} />
          {warning && <Note icon="triangleAlert" color="warningText" text={warning} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  fields: { alignItems: 'flex-end' },
  field: { flex: 1 },
});
