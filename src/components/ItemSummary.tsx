import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { TaxRateBadge } from './TaxRateBadge';

import type { CartItem, ItemSource } from '@/domain/cart/types';
import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { describeDiscount, describeTaxRate, joinDetails } from '@/i18n/describe';
import type { Translate } from '@/i18n/translate';
import { SPACE } from '@/theme';

const SOURCE_ICONS: Record<ItemSource, IconName> = {
  camera: 'scanText',
  voice: 'mic',
  keypad: 'calculator',
};
/** The window width, at normal text size, that a row needs besides its total to keep one line. */
const ROW_WIDTH = { fixed: 295, perTotalCharacter: 11 };

export interface ItemSummaryProps {
  item: Omit<CartItem, 'id' | 'createdAt'>;
  totalYen: number;
  isApproximate: boolean;
  /** What the cart discount does to this item, if there is one. */
  cartDiscountNote: string | null;
}

function formatUnits({ priceYen, quantity }: ItemSummaryProps['item']): string {
  return `${formatYen(priceYen)} × ${quantity}`;
}

export function describeItem(
  t: Translate,
  { item, totalYen, isApproximate, cartDiscountNote }: ItemSummaryProps,
): string {
  return [
    item.label,
    formatUnits(item),
    t(`tax.${item.basis}`),
    describeTaxRate(t, item.taxRate),
    item.discount && describeDiscount(t, item.discount),
    cartDiscountNote,
    isApproximate && t('tax.approximate'),
    formatYen(totalYen),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The content of an item's row, in the cart and in a recorded purchase. */
export function ItemSummary({ item, totalYen, isApproximate, cartDiscountNote }: ItemSummaryProps) {
  const t = useTranslate();
  const { width, fontScale } = useWindowDimensions();
  const total = formatYen(totalYen);
  const isNarrow = width / fontScale < ROW_WIDTH.fixed + total.length * ROW_WIDTH.perTotalCharacter;
  const details = joinDetails(t, [
    item.label !== null && formatUnits(item),
    t(`tax.${item.basis}`),
    cartDiscountNote,
  ]);
  return (
    <>
      <IconTile icon={SOURCE_ICONS[item.source]} tone="neutral" />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant={item.label === null ? 'smallAmount' : 'bodyBold'} numberOfLines={2}>
            {item.label ?? formatUnits(item)}
          </AppText>
          {item.discount && <Badge text={describeDiscount(t, item.discount)} tone="danger" />}
        </View>
        <AppText variant="caption" color="secondaryText">
          {details}
        </AppText>
      </View>
      <View style={isNarrow ? styles.stackedFigures : styles.figures}>
        <TaxRateBadge taxRate={item.taxRate} />
        <View style={styles.total}>
          <AppText variant={total.length > 10 ? 'smallAmount' : 'amount'} isInFixedArea>
            {total}
          </AppText>
          {isApproximate && (
            <AppText variant="small" color="secondaryText" isInFixedArea>
              {t('tax.approximate')}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
  total: { minWidth: 64, alignItems: 'flex-end' },
});
