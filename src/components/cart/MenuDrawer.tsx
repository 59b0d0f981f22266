import { useEffect } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, DURATION_MS, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { LinkRow } from '../FormRows';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Inline } from '../Layout';
import { Note } from '../Note';
import { Overlay } from '../Overlay';

const MENU_ENTRIES = [
  { route: 'History', icon: 'calendarDays', titleKey: 'history.title' },
  { route: 'CartDiscounts', icon: 'badgePercent', titleKey: 'cartDiscount.title' },
  { route: 'Settings', icon: 'settings', titleKey: 'settings.title' },
  { route: 'About', icon: 'info', titleKey: 'about.title' },
] as const;

/** The left drawer. It is open while it is mounted. */
export function MenuDrawer({ onClose }: { onClose(): void }) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openScreen } = useScreenNavigation();
  const width = Math.min(useWindowDimensions().width * 0.8, 330);
  const [progress, animateTo] = useAnimatedNumber(0);
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [-width, 0] });
  const slideOut = () => animateTo(0, DURATION_MS.drawer, onClose);

  useEffect(() => animateTo(1, DURATION_MS.drawer), [animateTo]);

  return (
    <Overlay label={t('cart.menu')} progress={progress} onDismiss={slideOut}>
      <Animated.View
        style={[
          styles.panel,
          {
            width,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            transform: [{ translateX }],
          },
        ]}
      >
        <Inline gap="md" style={styles.brand}>
          <IconTile icon="shoppingBasket" size={44} />
          <AppText variant="title" isInFixedArea style={styles.name}>
            {t('common.appName')}
          </AppText>
          <IconButton icon="x" label={t('common.close')} onPress={slideOut} />
        </Inline>
        <ScrollView contentContainerStyle={styles.entries}>
          {MENU_ENTRIES.map(({ route, icon, titleKey }) => (
            <LinkRow
              key={route}
              icon={icon}
              title={t(titleKey)}
              onPress={() => {
                onClose();
                openScreen(route);
              }}
            />
          ))}
          <View style={styles.privacyNote}>
            <Note icon="shieldCheck" text={t('cart.privacyNote')} />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { flex: 1, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
  brand: {
    padding: SPACE.lg,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
  entries: { flexGrow: 1, paddingTop: SPACE.sm },
  privacyNote: { marginTop: 'auto', padding: SPACE.lg },
}));
