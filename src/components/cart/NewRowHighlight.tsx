import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { createStylesHook, DURATION_MS } from '@/theme';

const INITIAL_OPACITY = 0.2;

/** A tint over a new row. It fades when Cart is in view, and then calls `onSeen`. */
export function NewRowHighlight({
  itemId,
  onSeen,
}: {
  itemId: string;
  onSeen(itemId: string): void;
}) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [opacity, animateTo] = useAnimatedNumber(INITIAL_OPACITY);
  useEffect(() => {
    if (isFocused) animateTo(0, DURATION_MS.highlight, () => onSeen(itemId));
  }, [isFocused, animateTo, onSeen, itemId]);
  return <Animated.View style={[styles.tint, { opacity }]} />;
}

const useStyles = createStylesHook((colors) => ({
  tint: { ...StyleSheet.absoluteFill, backgroundColor: colors.accent, pointerEvents: 'none' },
}));
