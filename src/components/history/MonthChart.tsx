import { View } from 'react-native';

import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { formatShortMonth, formatYearMonth } from '@/i18n/formatDate';
import { createStylesHook, RADIUS, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Control } from '../Control';

const BAR_HEIGHT = { min: 4, max: 84 };

interface MonthChartProps {
  bars: readonly { month: string; totalYen: number }[];
  selectedMonth: string;
  onSelect(month: string): void;
}

export function MonthChart({ bars, selectedMonth, onSelect }: MonthChartProps) {
  const t = useTranslate();
  const styles = useStyles();
  const maxTotalYen = Math.max(1, ...bars.map((bar) => bar.totalYen));
  return (
    <View role="radiogroup" aria-label={t('history.chart')} style={styles.chart}>
      {bars.map(({ month, totalYen }) => {
        const isSelected = month === selectedMonth;
        const height = Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * totalYen) / maxTotalYen);
        return (
          <Control
            key={month}
            role="radio"
            aria-checked={isSelected}
            label={`${formatYearMonth(t, month)}, ${formatYen(totalYen)}`}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={styles.barArea}>
              <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            </View>
            <AppText
              variant={isSelected ? 'smallBold' : 'small'}
              color={isSelected ? 'accent' : 'secondaryText'}
              isInFixedArea
            >
              {formatShortMonth(t, month)}
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Six 48-point columns are wider than the card's content on a 320-point screen.
  chart: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -SPACE.xs },
  column: { flex: 1, gap: SPACE.xs },
  barArea: { height: BAR_HEIGHT.max, width: '70%', justifyContent: 'flex-end' },
  bar: { borderRadius: RADIUS.badge, backgroundColor: colors.chartBar },
  selectedBar: { backgroundColor: colors.accent },
}));
