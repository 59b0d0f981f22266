import type { ReactNode } from 'react';
import {
  Animated,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStylesHook } from '@/theme';

import { DoubleTapGuard } from './DoubleTapGuard';

interface OverlayProps {
  label: string;
  /** From 0 to 1, the opacity of the scrim. */
  progress: Animated.Value;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Called for a tap on the scrim, Android back and the screen reader's escape gesture. */
  onDismiss(): void;
}

/** A modal layer over a scrim. It is open while it is mounted. */
export function Overlay({ label, progress, style, children, onDismiss }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View style={[styles.layer, style]} onAccessibilityEscape={onDismiss}>
        <Animated.View style={[styles.scrim, { opacity: progress }]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            android_disableSound
            style={styles.layer}
            onPress={onDismiss}
          />
        </Animated.View>
        {children}
        <DoubleTapGuard />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
