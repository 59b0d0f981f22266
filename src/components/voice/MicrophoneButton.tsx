import { memo, useRef } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useFollowingNumber } from '@/hooks/useAnimatedNumber';
import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { createStylesHook, DURATION_MS, RADIUS, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Control } from '../Control';
import { Icon } from '../Icon';

const HOLD_DURATION_MS = 400;

interface MicrophoneButtonProps {
  isListening: boolean;
  onStart(): void;
  onStop(): void;
}

/** Listens while it is held. A tap, or a screen reader's activation, toggles listening. */
export const MicrophoneButton = memo(function MicrophoneButton({
  isListening,
  onStart,
  onStop,
}: MicrophoneButtonProps) {
  const t = useTranslate();
  const styles = useStyles();
  const diameter = useIsShortWindow() ? 64 : 96;
  const haloScale = useFollowingNumber(isListening ? 1.15 : 1, DURATION_MS.drawer);
  // `onLongPress` is cancelled when the finger drifts, so the hold is timed here.
  const press = useRef({ startTimeMs: 0, isHandled: false });

  function handlePressIn() {
    press.current = { startTimeMs: Date.now(), isHandled: !isListening };
    if (!isListening) onStart();
  }

  function handlePressOut() {
    if (Date.now() - press.current.startTimeMs < HOLD_DURATION_MS) return;
    press.current.isHandled = true;
    onStop();
  }

  function handlePress() {
    if (press.current.isHandled) press.current.isHandled = false;
    else if (isListening) onStop();
    else onStart();
  }

  return (
    <View style={styles.area}>
      <Control
        label={t('voice.microphone')}
        role="switch"
        aria-checked={isListening}

        onPressIn={handlePressIn}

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
});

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
