import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CartItem, ItemSource } from '@/domain/cart/types';
import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { describeDiscount, describeTaxRate, joinDetails } from '@/i18n/describe';
import type { Translate } from '@/i18n/translate';
import { SPACE } from '@/theme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { TaxRateBadge } from './TaxRateBadge';

const SOURCE_ICONS: Record<ItemSource, IconName> = {
  camera: 'scanText',
  voice: 'mic',
  keypad: 'calculator',
};
const TOTAL_CHARACTER_WIDTH = 11;
/** The window width that a row needs besides its total, at normal text size, for each optional part. */
const MIN_FREE_WIDTH = { sourceIcon: 220, rateBesideTotal: 295 };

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
  const freeWidth = width / fontScale - total.length * TOTAL_CHARACTER_WIDTH;
  const details = joinDetails(t, [
    item.label !== null && formatUnits(item),
    t(`tax.${item.basis}`),
  ]);
  return (
    <>
      {freeWidth >= MIN_FREE_WIDTH.sourceIcon && (
        <IconTile icon={SOURCE_ICONS[item.source]} tone="neutral" />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant={item.label === null ? 'smallAmount' : 'bodyBold'} numberOfLines={2}>
            {item.label ?? formatUnits(item)}
          </AppText>
          {item.discount && <Badge text={describeDiscount(t, item.discount)} tone="danger" />}
          {cartDiscountNote !== null && <Badge text={cartDiscountNote} tone="neutral" />}
        </View>
        <AppText variant="caption" color="secondaryText">
          {details}
        </AppText>
      </View>
      <View
        style={freeWidth >= MIN_FREE_WIDTH.rateBesideTotal ? styles.figures : styles.stackedFigures}
      >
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
  total: { minWidth: 64, alignItems: 'flex-end' },
});
