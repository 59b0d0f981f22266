import { formatYen } from '@/domain/formatYen';
import type { BudgetForm } from '@/hooks/useBudgetForm';
import { useMonthRemainder } from '@/hooks/useMonthRemainder';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/store/hooks';

import { Card } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { TextField } from '../TextField';

export function BudgetAmountFields({ form: { amount, saveBudget } }: { form: BudgetForm }) {
  const t = useTranslate();
  const presets = [
    {
      title: t('budget.useLast'),
      amountYen: useAppSelector((state) => state.settings.lastBudgetYen),
    },
    { title: t('budget.useMonthRemainder'), amountYen: useMonthRemainder() },
  ].flatMap(({ title, amountYen }) => (amountYen === null ? [] : { title, amountYen }));

  return (
    <Card>
      <TextField
        label={t('budget.amount')}
        kind="largeYen"
        autoFocus={amount.text === ''}
        value={amount.text}
        refusal={amount.refusal}
        onChangeText={amount.setText}
        onSubmitEditing={saveBudget}
      />
      {presets.length > 0 && (
        <ChipGroup>
          {presets.map(({ title, amountYen }) => (
            <Chip
              key={title}
              role="button"
              title={title}
              detail={formatYen(amountYen)}
              label={`${title}, ${formatYen(amountYen)}`}
              isSelected={amount.value === amountYen}
              onPress={() => amount.setValue(amountYen)}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
