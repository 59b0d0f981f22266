import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { createStylesHook, SIZE, SPACE } from '@/theme';

import { ScreenFrame } from './ScreenFrame';
import { ToastStack } from './ToastStack';
import { TitleBar } from './TopBar';

interface ScreenProps {
  title: string;
  /** Stays above the keyboard and the home bar while the content scrolls. */
  footer?: ReactNode;
  /** Draws the footer without its bar, for controls that are part of the content. */
  isFooterOnPage?: boolean;
  children: ReactNode;
}

/** A screen with a back button, a title, scrolling content and toasts. */
export function Screen({ title, footer, isFooterOnPage = false, children }: ScreenProps) {
  const styles = useStyles();
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();
  const gap = useIsShortWindow() ? SPACE.sm : SPACE.md;
  const bottomSpace = Math.max(useSafeAreaInsets().bottom, gap);
  const contentStyle = {
    gap,
    paddingTop: gap + SPACE.xs,
    paddingBottom: footer ? SPACE.sm : bottomSpace + gap,
  };
  return (
    <ScreenFrame>
      <TitleBar title={title} />
      <View style={styles.body}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          ref={scrollViewRef}
          contentContainerStyle={styles.content}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.column, styles.content, contentStyle]}
          >
            {children}
          </View>
        </ScrollView>
        <ToastStack bottom={footer ? SPACE.sm : bottomSpace} />
      </View>
      {footer && (
        <View style={!isFooterOnPage && [styles.footerBar, { paddingTop: gap }]}>
          <View style={[styles.column, { gap, paddingBottom: bottomSpace }]}>{footer}</View>
        </View>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  content: { flexGrow: 1 },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
}));
