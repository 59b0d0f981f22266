import { memo } from 'react';
import { View } from 'react-native';

import { formatYen } from '@/domain/formatYen';
import { useCardContentWidth } from '@/hooks/useWindowLayout';
import { createStylesHook, SPACE } from '@/theme';

import { AppText } from './AppText';
import { FittedAmount } from './FittedAmount';

export interface Metric {
  title: string;
  amountYen: number;
  /** A qualifier under the amount, such as "approx.". */
  note?: string;
}

interface MetricColumnProps extends Metric {
  columnCount: number;
  isDivided: boolean;
}

const MetricColumn = memo(function MetricColumn({
  title,
  amountYen,
  note,
  columnCount,
  isDivided,
}: MetricColumnProps) {
  const styles = useStyles();
  const columnWidth = useCardContentWidth() / columnCount;
  return (
    <View
      accessible
      role="group"
      aria-label={[title, formatYen(amountYen), note].filter(Boolean).join(' ')}
      style={[
        styles.column,
        { flexBasis: `${Math.floor(100 / columnCount)}%` },
        isDivided && styles.divided,
      ]}
    >
      <AppText variant="caption" color="secondaryText" align="center" isInFixedArea>
        {title}
      </AppText>
      <FittedAmount text={formatYen(amountYen)} fontSize={17} maxWidth={columnWidth - SPACE.xs} />
      {note !== undefined && (
        <AppText variant="small" color="secondaryText" isInFixedArea>
          {note}
        </AppText>
      )}
    </View>
  );
});

/** Amounts in divided columns. Four make two rows of two; more wrap after every third. */
export function MetricColumns({ metrics }: { metrics: readonly Metric[] }) {
  const styles = useStyles();
  const columnCount = metrics.length === 4 ? 2 : Math.min(metrics.length, 3);
  return (
    <View style={styles.grid}>
      {metrics.map((metric, index) => (
        <MetricColumn
          key={metric.title}
          {...metric}
          columnCount={columnCount}
          isDivided={index % columnCount > 0}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  column: { flexGrow: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
}));
