import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRemainder, joinDetails } from '@/i18n/describe';
import { useAppSelector } from '@/store/hooks';
import { selectBudgetStatus } from '@/store/selectors';
import { createStylesHook, RADIUS, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Control } from '../Control';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Inline } from '../Layout';
import { TotalFigure } from '../budget/RunningTotal';

function ScanTotal() {
  const t = useTranslate();
  const { totalYen, budgetYen } = useAppSelector(selectBudgetStatus);
  return (
    <View style={useStyles().total}>
      <AppText variant="small" color="secondaryText" isInFixedArea>
        {joinDetails(t, [
          t('scan.total'),
          budgetYen !== null && describeRemainder(t, totalYen, budgetYen),
        ])}
      </AppText>
      <TotalFigure />
    </View>
  );
}

interface ScanTopBarProps {
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange(isOn: boolean): void;
}

export const ScanTopBar = memo(function ScanTopBar({
  hasTorch,
  isTorchOn,
  onTorchChange,
}: ScanTopBarProps) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openScreen, closeScreen } = useScreenNavigation();
  return (
    <>
      <Inline style={[styles.bar, { paddingTop: insets.top + 6 }]}>
        <ScanTotal />
        {hasTorch && (
          <IconButton
            icon="flashlight"
            label={t('scan.torch')}
            isOutlined
            isOn={isTorchOn}
            onPress={() => onTorchChange(!isTorchOn)}
          />
        )}
        <Button title={t('common.done')} variant="secondary" isCompact onPress={closeScreen} />
      </Inline>
      <Control
        label={t('scan.notice')}
        onPress={() => openScreen('Notice')}
        style={styles.noticeTarget}
      >
        <Inline style={styles.notice}>
          <Icon name="calculator" size={14} />
          <AppText variant="smallBold" isInFixedArea>
            {t('scan.notice')}
          </AppText>
        </Inline>
      </Control>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: { paddingHorizontal: SPACE.lg, paddingBottom: 6, backgroundColor: colors.cameraOverlay },
  total: { flex: 1 },
  noticeTarget: { alignSelf: 'center', maxWidth: '96%' },
  notice: {
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.cameraOverlay,
  },
}));
