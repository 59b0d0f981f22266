import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { createStylesHook, useAppTheme } from '@/theme';

import { DoubleTapGuard } from './DoubleTapGuard';

function FocusedScreenExtras() {
  const { isDark } = useAppTheme();
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <DoubleTapGuard />
    </>
  );
}

/** The root of every screen: page colour, status bar and room for the keyboard. */
export function ScreenFrame({ children }: { children?: ReactNode }) {
  // Android draws edge to edge and does not resize the window, so both platforms need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().frame}>
      {children}
      <FocusedScreenExtras />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));
