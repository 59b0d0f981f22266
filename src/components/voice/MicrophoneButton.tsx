import { useRef } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Control } from '../Control';
import { Icon } from '../Icon';

import { useFollowingNumber } from '@/hooks/useAnimatedNumber';
import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { createStylesHook, DURATION_MS, RADIUS, SPACE } from '@/theme';

const HOLD_DELAY_MS = 400;

interface MicrophoneButtonProps {
  isListening: boolean;
  onStart(): void;
  onStop(): void;
}

/** Listens while it is held. A tap, or a screen reader's activation, toggles listening. */
export function MicrophoneButton({ isListening, onStart, onStop }: MicrophoneButtonProps) {
  const t = useTranslate();
  const styles = useStyles();
  const diameter = useIsShortWindow() ? 64 : 96;
  const haloScale = useFollowingNumber(isListening ? 1.15 : 1, DURATION_MS.drawer);
  const press = useRef({ hasStartedListening: false, isHeld: false });

  function handlePressIn() {
    press.current = { hasStartedListening: !isListening, isHeld: false };
    if (!isListening) onStart();
  }

  function handlePressOut() {
    if (!press.current.isHeld) return;
    press.current = { hasStartedListening: false, isHeld: false };
    onStop();
  }

  function handlePress() {
    if (press.current.hasStartedListening) press.current.hasStartedListening = false;
    else if (isListening) onStop();
    else onStart();
  }

  return (
    <View style={styles.area}>
      <Control
        label={t('voice.microphone')}
        role="switch"
        aria-checked={isListening}
        delayLongPress={HOLD_DELAY_MS}
        onPressIn={handlePressIn}
        onLongPress={() => (press.current.isHeld = true)}
        onPressOut={handlePressOut}
        onPress={handlePress}
        style={{ padding: diameter / 8 }}
      >
        <Animated.View style={[styles.halo, { transform: [{ scale: haloScale }] }]} />
        <View style={[styles.circle, { width: diameter, height: diameter }]}>
          <Icon name={isListening ? 'audioLines' : 'mic'} size={diameter * 0.42} color="onAccent" />
        </View>
      </Control>
      <AppText
        variant={isListening ? 'captionBold' : 'caption'}
        color={isListening ? 'accent' : 'secondaryText'}
        align="center"
        isInFixedArea
      >
        {t(isListening ? 'voice.listening' : 'voice.idle')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentTint,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
