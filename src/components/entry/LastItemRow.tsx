import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CartItem } from '@/domain/cart/types';
import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { describeDiscount } from '@/i18n/describe';

import { Button } from '../Button';
import { Inline } from '../Layout';
import { Note } from '../Note';

interface LastItemRowProps {
  item: CartItem;
  /** Further buttons, before Undo. */
  children?: ReactNode;
  onUndo(): void;
}

/** Confirms the item that was just added, and offers Undo. */
export function LastItemRow({ item, children, onUndo }: LastItemRowProps) {
  const t = useTranslate();
  const itemText = [
    formatYen(item.priceYen),
    item.quantity > 1 && `×${item.quantity}`,
    item.discount && describeDiscount(t, item.discount),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Inline style={styles.row}>
      <View style={styles.text}>
        <Note
          icon="circleCheck"
          color="accent"
          text={t('entry.added', { item: itemText })}
          isInFixedArea
        />
      </View>
      {children}
      <Button
        title={t('entry.undo')}
        label={t('entry.undoLabel')}
        variant="secondary"
        isCompact
        onPress={onUndo}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', gap: 6 },
  text: { flex: 1 },
});
