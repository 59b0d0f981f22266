import { memo, useCallback } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { calculateLineTotal, isBackCalculated } from '@/domain/cart/calculateLine';
import type { CartItem, DiscountRules, PriceBasis } from '@/domain/cart/types';
import { useSwipeToDelete } from '@/hooks/useSwipeToDelete';
import { useTranslate } from '@/hooks/useTranslate';
import { describeCartDiscountOf } from '@/i18n/describe';
import { createStylesHook, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { describeItem, ItemSummary } from '../ItemSummary';
import { RowControl } from '../RowControl';

export interface CartRowProps {
  item: CartItem;
  rules: DiscountRules;
  displayMode: PriceBasis;
  onEdit(itemId: string): void;
  onDelete(itemId: string): void;
}

export const CartRow = memo(function CartRow({
  item,
  rules,
  displayMode,
  onEdit,
  onDelete,
}: CartRowProps) {
  const t = useTranslate();
  const styles = useStyles();
  const deleteItem = useCallback(() => onDelete(item.id), [onDelete, item.id]);
  const { gesture, translateX, isSwiping } = useSwipeToDelete(`swipe-${item.id}`, deleteItem);
  const summary = {
    item,
    totalYen: calculateLineTotal(item, rules, displayMode),
    isApproximate: displayMode === 'excluded' && isBackCalculated(item),
    cartDiscountNote: describeCartDiscountOf(t, item, rules.cartDiscount),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={styles.deleteArea} aria-hidden>
            <Icon name="trash" color="onDanger" />
            <AppText variant="bodyBold" color="onDanger" isInFixedArea>
              {t('common.delete')}
            </AppText>
          </View>
        )}
        <Animated.View style={[styles.content, { transform: [{ translateX }] }]}>
          <RowControl
            testID="cart-row"
            label={describeItem(t, summary)}
            accessibilityHint={t('cart.editHint')}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={deleteItem}
            disabled={isSwiping}
            onPress={() => onEdit(item.id)}
            style={styles.row}
          >
            <ItemSummary {...summary} />
          </RowControl>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStylesHook((colors) => ({
  deleteArea: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: SPACE.md,
    backgroundColor: colors.danger,
  },
  content: { backgroundColor: colors.card },
  row: { paddingHorizontal: 14 },
}));
