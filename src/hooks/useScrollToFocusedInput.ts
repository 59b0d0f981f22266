import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the field's label, which is above the input, in view. */
const LABEL_HEIGHT = 40;

/**
 * Scrolls the focused input to the top when the keyboard opens, so that neither the keyboard nor
 * the footer covers it or its refusal. `contentRef` is the view that holds the scrolling content.
 */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      // The measurement fails, without a call, for an input of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_HEIGHT) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
