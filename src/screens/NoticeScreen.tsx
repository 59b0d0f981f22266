import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StaffNotice } from '@/components/about/StaffNotice';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { AppThemeContext, LIGHT_THEME, SPACE } from '@/theme';

/** The window that the notice fills at scale 1. */
const REFERENCE_WINDOW = { width: 375, height: 730 };

export function NoticeScreen() {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { closeScreen } = useScreenNavigation();
  const scale = Math.min(width / REFERENCE_WINDOW.width, height / REFERENCE_WINDOW.height);
  return (
    <AppThemeContext value={LIGHT_THEME}>
      <ScreenFrame>
        <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <StaffNotice scale={scale} />
          </ScrollView>
          <View style={[styles.close, { top: insets.top + SPACE.xs }]}>
            <IconButton icon="x" label={t('common.close')} isOutlined onPress={closeScreen} />
          </View>
        </View>
      </ScreenFrame>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: LIGHT_THEME.colors.notice },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  close: { position: 'absolute', right: SPACE.md },
});
