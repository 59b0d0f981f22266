import { CERTIFICATE_COUNT_RANGE } from '@/domain/cart/refusals';
import { formatYen } from '@/domain/formatYen';
import type { BudgetForm } from '@/hooks/useBudgetForm';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRefusal } from '@/i18n/describe';

import { AppText } from '../AppText';
import { Card, Divider } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { Spread } from '../Layout';
import { ErrorNote } from '../Note';
import { Stepper } from '../Stepper';
import { TextField } from '../TextField';

const COMMON_FACE_VALUES_YEN = [500, 1000, 5000];

export function CertificateFields({ form }: { form: BudgetForm }) {
  const t = useTranslate();
  const { faceValue, certificateTotalYen, certificateRefusal } = form;
  return (
    <Card>
      <TextField
        label={t('budget.faceValue')}
        kind="yen"
        value={faceValue.text}
        refusal={faceValue.refusal}
        onChangeText={faceValue.setText}
      />
      <ChipGroup label={t('budget.commonFaceValues')}>
        {COMMON_FACE_VALUES_YEN.map((amountYen) => (
          <Chip
            key={amountYen}
            title={formatYen(amountYen)}
            isSelected={faceValue.value === amountYen}
            onPress={() => faceValue.setValue(amountYen)}
          />
        ))}
      </ChipGroup>
      <Spread>
        <AppText variant="bodyBold">{t('budget.count')}</AppText>
        <Stepper
          name={t('budget.count')}
          value={form.certificateCount}
          range={CERTIFICATE_COUNT_RANGE}
          onChange={form.setCertificateCount}
        />
      </Spread>
      <Divider />
      <Spread>
        <AppText variant="caption" color="secondaryText">
          {t('budget.certificateTotal')}
        </AppText>
        <AppText variant="largeAmount" isInFixedArea>
          {formatYen(certificateTotalYen ?? 0)}
        </AppText>
      </Spread>
      <ErrorNote message={certificateRefusal && describeRefusal(t, certificateRefusal)} />
    </Card>
  );
}
