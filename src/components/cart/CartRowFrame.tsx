import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS } from '@/theme';

import { CartRow, type CartRowProps } from './CartRow';
import { NewRowHighlight } from './NewRowHighlight';

interface CartRowFrameProps extends CartRowProps {
  isFirst: boolean;
  isLast: boolean;
  isNew: boolean;
  onSeen(itemId: string): void;
}

/** A row's part of the list's card. It is separate so that a change of position leaves the row as it is. */
export const CartRowFrame = memo(function CartRowFrame({
  isFirst,
  isLast,
  isNew,
  onSeen,
  ...rowProps
}: CartRowFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <CartRow {...rowProps} />
      {isNew && <NewRowHighlight itemId={rowProps.item.id} onSeen={onSeen} />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
