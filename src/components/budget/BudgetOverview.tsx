import { StyleSheet, View } from 'react-native';

import type { BudgetStatus } from '@/domain/cart/budget';
import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { useCardContentWidth, useIsShortWindow } from '@/hooks/useWindowLayout';
import { describeRemainder } from '@/i18n/describe';
import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Control } from '../Control';
import { FittedAmount } from '../FittedAmount';
import { Icon } from '../Icon';
import { Inline, Spread } from '../Layout';
import { SavingsBadge } from '../SavingsBadge';

import { BudgetBadge } from './BudgetBadge';
import { BudgetBar } from './BudgetBar';
import { Remainder } from './Remainder';
import { BUDGET_COLORS } from './budgetColors';

interface BudgetOverviewProps {
  title: string;
  status: BudgetStatus;
  /** "Budget ¥5,000" or "No budget". */
  budgetText: string;
  savedYen?: number;
  testID: string;
  onEditBudget(): void;
}

/** A large total against its budget: the top of the cart's and the month's summary cards. */
export function BudgetOverview({
  title,
  status,
  budgetText,
  savedYen = 0,
  testID,
  onEditBudget,
}: BudgetOverviewProps) {
  const t = useTranslate();
  const contentWidth = useCardContentWidth();
  const fontSize = useIsShortWindow() ? 44 : 52;
  const { totalYen, budgetYen, state } = status;
  const actionText =
    budgetYen === null ? t('total.setBudget') : describeRemainder(t, totalYen, budgetYen);
  return (
    <View>
      <Spread style={styles.titleLine}>
        <AppText variant="captionBold" color="secondaryText">
          {title}
        </AppText>
        <BudgetBadge state={state} />
      </Spread>
      <Spread>
        <FittedAmount
          testID={testID}
          text={formatYen(totalYen)}
          color={BUDGET_COLORS[state].total}
          fontSize={fontSize}
          maxWidth={contentWidth}
        />
        <SavingsBadge savedYen={savedYen} />
      </Spread>
      <BudgetBar status={status} />
      <Control
        label={`${budgetText}, ${actionText}`}
        onPress={onEditBudget}
        style={styles.budgetLine}
      >
        <Spread>
          <AppText variant="caption" color="secondaryText">
            {budgetText}
          </AppText>
          {budgetYen === null ? (
            <Inline gap="xs">
              <AppText variant="bodyBold" color="accent">
                {actionText}
              </AppText>
              <Icon name="chevronRight" size={18} color="accent" />
            </Inline>
          ) : (
            <Remainder status={status} />
          )}
        </Spread>
      </Control>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { minHeight: 22 },
  // The touch target extends past the line of text without moving its neighbours.
  budgetLine: {
    alignItems: 'stretch',
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.md,
    paddingVertical: SPACE.md,
  },
});
