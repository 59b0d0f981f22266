import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, RADIUS, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Control } from '../Control';
import { Icon, type IconName } from '../Icon';

/** How far the centre button rises over the list. */
export const ACTION_BAR_OVERHANG = 24;
/** Five titles share 320 points. */
const MAX_TITLE_SCALE = 1.2;

interface ActionProps {
  icon: IconName;
  title: string;
  label?: string;
  onPress(): void;
}

function Action({ icon, title, label = title, onPress }: ActionProps) {
  const styles = useStyles();
  return (
    <Control label={label} onPress={onPress} style={[styles.action, styles.sideAction]}>
      <Icon name={icon} size={24} color="secondaryText" />
      <AppText variant="smallBold" color="secondaryText" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {title}
      </AppText>
    </Control>
  );
}

/** The bar includes the raised part in its own bounds, because Android ignores touches outside them. */
export function ActionBar({ onClear }: { onClear(): void }) {
  const t = useTranslate();
  const styles = useStyles();
  const { openScreen } = useScreenNavigation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - SPACE.sm, SPACE.xs);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.background} />
      <Action icon="wallet" title={t('cart.budget')} onPress={() => openScreen('Budget')} />
      <Action icon="mic" title={t('cart.voice')} onPress={() => openScreen('Voice')} />
      <Control label={t('cart.scan')} onPress={() => openScreen('Scan')} style={styles.action}>
        <View style={styles.raisedCircle}>
          <Icon name="scanText" size={28} color="onAccent" />
        </View>
        <AppText variant="smallBold" color="accent" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {t('cart.scan')}
        </AppText>
      </Control>
      <Action icon="calculator" title={t('cart.keypad')} onPress={() => openScreen('Keypad')} />
      <Action icon="trash" title={t('cart.clear')} label={t('cart.clearLabel')} onPress={onClear} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    marginTop: -ACTION_BAR_OVERHANG,
    paddingHorizontal: SPACE.xs,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    top: ACTION_BAR_OVERHANG,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  action: { flex: 1, justifyContent: 'flex-end', gap: 2, paddingBottom: 2 },
  sideAction: { marginTop: ACTION_BAR_OVERHANG },
  raisedCircle: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.bar,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
