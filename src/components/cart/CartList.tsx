import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import type { CartItem } from '@/domain/cart/types';
import { useItemDeletion } from '@/hooks/useItemDeletion';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectDiscountRules, selectDisplayMode, selectItems } from '@/store/selectors';
import { SIZE, SPACE } from '@/theme';

import { ACTION_BAR_OVERHANG } from './ActionBar';
import { CartListFooter } from './CartListFooter';
import { CartListHeader } from './CartListHeader';
import { CartRowFrame } from './CartRowFrame';
import { EmptyCart } from './EmptyCart';

/** The scroll offset at which the summary card's total has left the screen. */
const TOTAL_HIDDEN_OFFSET = 100;

interface CartListProps {
  onTotalHiddenChange(isHidden: boolean): void;
}

const ItemList = memo(function ItemList({
  items,
  onTotalHiddenChange,
}: CartListProps & { items: CartItem[] }) {
  const rules = useAppSelector(selectDiscountRules);
  const displayMode = useAppSelector(selectDisplayMode);
  const { openScreen } = useScreenNavigation();
  const deleteItem = useItemDeletion();
  const editItem = useCallback(
    (itemId: string) => openScreen('ItemEdit', { itemId }),
    [openScreen],
  );
  // Only read when a row renders, so adding to it needs no render.
  const [seenItemIds] = useState(() => new Set(items.map(({ id }) => id)));
  const markItemSeen = useCallback((itemId: string) => seenItemIds.add(itemId), [seenItemIds]);

  function renderRow({ item, index }: ListRenderItemInfo<CartItem>) {
    return (
      <CartRowFrame
        isFirst={index === 0}
        isLast={index === items.length - 1}
        isNew={!seenItemIds.has(item.id)}
        onSeen={markItemSeen}
        item={item}
        rules={rules}
        displayMode={displayMode}
        onEdit={editItem}
        onDelete={deleteItem}
      />
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      ListHeaderComponent={CartListHeader}
      ListEmptyComponent={EmptyCart}
      ListFooterComponent={CartListFooter}
      initialNumToRender={8}
      windowSize={2}
      removeClippedSubviews={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        onTotalHiddenChange(nativeEvent.contentOffset.y > TOTAL_HIDDEN_OFFSET)
      }
      contentContainerStyle={styles.content}
    />
  );
});

/** While another screen covers the list, or only starts to slide away, the rows render after the total. */
export function CartList(props: CartListProps) {
  const items = useAppSelector(selectItems);
  const deferredItems = useDeferredValue(items);
  const isUncovered = useDeferredValue(useIsFocused());
  return <ItemList items={isUncovered ? items : deferredItems} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingBottom: ACTION_BAR_OVERHANG + SPACE.md,
  },
});
