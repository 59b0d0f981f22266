import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, SIZE, SPACE } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
  left: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

export function TopBar({ left, right, children }: TopBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACE.xs }]}>
      <View style={styles.side}>{left}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

export const TitleBar = memo(function TitleBar({ title }: { title: string }) {
  const t = useTranslate();
  const { closeScreen } = useScreenNavigation();
  return (
    <TopBar
      left={
        <IconButton icon="chevronLeft" label={t('common.back')} isOutlined onPress={closeScreen} />
      }
    >
      <AppText role="heading" variant="title" align="center" isInFixedArea>
        {title}
      </AppText>
    </TopBar>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  side: { width: SIZE.touchTarget },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
}));
