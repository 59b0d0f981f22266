import { StyleSheet } from 'react-native';

import type { IntegerRange } from '@/domain/cart/refusals';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Inline } from './Layout';

interface StepperProps {
  name: string;
  value: number;
  range: IntegerRange;
  onChange(value: number): void;
}

export function Stepper({ name, value, range, onChange }: StepperProps) {
  const t = useTranslate();
  const valueLabel = `${name} ${value}`;
  useAnnouncement(valueLabel);
  return (
    <Inline gap="xs" style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { name })}
        isOutlined
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="largeAmount" align="center" isInFixedArea style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { name })}
        isOutlined
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'flex-end' },
  value: { minWidth: 44 },
});
