import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

/** Children side by side, centred vertically. */
export function Inline({ gap = 'sm', style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[styles.inline, { gap: SPACE[gap] }, style]} />;
}

/** Children at the two ends of a line. They wrap when large text leaves no room. */
export function Spread({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.inline, styles.spread, style]} />;
}

/** Children one above the other. */
export function Column({ gap = 'sm', style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[{ gap: SPACE[gap] }, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: SPACE.sm },
});
