import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from './ScreenFrame';
import { ToastStack } from './ToastStack';
import { TitleBar } from './TopBar';

import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { SIZE, SPACE } from '@/theme';

interface ScreenProps {
  title: string;
  /** Stays above the keyboard and the home bar while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a back button, a title, scrolling content and toasts. */
export function Screen({ title, footer, children }: ScreenProps) {
  const gap = useIsShortWindow() ? SPACE.sm : SPACE.md;
  const bottomSpace = Math.max(useSafeAreaInsets().bottom, gap);
  const contentStyle = {
    gap,
    paddingTop: gap + SPACE.xs,
    paddingBottom: footer ? 0 : bottomSpace + gap,
  };
  return (
    <ScreenFrame>
      <TitleBar title={title} />
      <View style={styles.body}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
        <ToastStack bottom={footer ? 0 : bottomSpace} />
      </View>
      {footer && (
        <View style={[styles.column, { gap, paddingTop: SPACE.sm, paddingBottom: bottomSpace }]}>
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  content: { flexGrow: 1 },
});
