import { Animated, View } from 'react-native';

import type { BudgetStatus } from '@/domain/cart/budget';
import { useFollowingNumber } from '@/hooks/useAnimatedNumber';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, DURATION_MS, RADIUS, useAppTheme } from '@/theme';

import { BUDGET_COLORS } from './budgetColors';

/** The share of the budget that is used, with a mark at 80%. */
export function BudgetBar({ status: { totalYen, budgetYen, state } }: { status: BudgetStatus }) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const usedShare = budgetYen === null ? 0 : Math.min(1, totalYen / budgetYen);
  const scaleX = useFollowingNumber(usedShare, DURATION_MS.bar);
  if (budgetYen === null) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('total.budgetUsage')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(usedShare * 100)}
      style={styles.bar}
    >
      <View style={styles.track}>
        <Animated.View
          style={[
            styles.fill,
            { backgroundColor: colors[BUDGET_COLORS[state].bar], transform: [{ scaleX }] },
          ]}
        />
      </View>
      <View style={styles.mark} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: 16, justifyContent: 'center' },
  track: {
    height: 10,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  fill: { flex: 1, borderRadius: RADIUS.full, transformOrigin: 'left' },
  mark: {
    position: 'absolute',
    left: '80%',
    width: 2,
    height: 16,
    borderRadius: 1,
    backgroundColor: colors.secondaryText,
  },
}));
