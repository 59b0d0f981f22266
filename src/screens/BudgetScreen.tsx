import { ButtonRow } from '@/components/ButtonRow';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { BudgetAmountFields } from '@/components/budget/BudgetAmountFields';
import { CertificateFields } from '@/components/budget/CertificateFields';
import { BUDGET_KINDS, useBudgetForm } from '@/hooks/useBudgetForm';
import { useTranslate } from '@/hooks/useTranslate';

export function BudgetScreen() {
  const t = useTranslate();
  const form = useBudgetForm();
  const isAmount = form.kind === 'amount';
  return (
    <Screen
      title={t('budget.title')}
      footer={
        <ButtonRow
          secondary={
            form.hasBudget
              ? { title: t('budget.clear'), variant: 'danger', onPress: form.removeBudget }
              : null
          }
          primary={{ title: t('common.save'), onPress: form.saveBudget }}
        />
      }
    >
      <SegmentedControl
        label={t('budget.kind')}
        options={BUDGET_KINDS}
        value={form.kind}
        getTitle={(kind) => t(`budget.${kind}Kind`)}
        onChange={form.setKind}
      />
      {isAmount ? <BudgetAmountFields form={form} /> : <CertificateFields form={form} />}
      <Note icon="info" text={t(isAmount ? 'budget.hint' : 'budget.certificateHint')} />
      <DiscardDialog confirmation={form.leaveConfirmation} />
    </Screen>
  );
}
