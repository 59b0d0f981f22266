import { StyleSheet } from 'react-native';

import { formatYen } from '@/domain/formatYen';
import { useCardContentWidth } from '@/hooks/useWindowLayout';

import { FittedAmount } from '../FittedAmount';
import { Inline } from '../Layout';

const QUANTITY_WIDTH = 72;

interface EntryAmountProps {
  /** Null shows a faint zero. */
  priceYen: number | null;
  /** The text after the multiplication sign, or null for none. */
  quantityText: string | null;
  fontSize: number;
}

/** The price and quantity that are about to be added. */
export function EntryAmount({ priceYen, quantityText, fontSize }: EntryAmountProps) {
  const maxWidth = useCardContentWidth() - (quantityText === null ? 0 : QUANTITY_WIDTH);
  return (
    <Inline gap="xs" testID="entry-amount" accessible style={styles.amount}>
      <FittedAmount
        text={formatYen(priceYen ?? 0)}
        color={priceYen === null ? 'secondaryText' : 'text'}
        fontSize={fontSize}
        maxWidth={maxWidth}
      />
      {quantityText !== null && (
        <FittedAmount
          text={`×${quantityText}`}
          color="accent"
          fontSize={fontSize * 0.55}
          maxWidth={QUANTITY_WIDTH}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'baseline' } });
