import { StyleSheet, type ViewProps } from 'react-native';

import { RADIUS, SPACE, TONES, useAppTheme, type Tone } from '@/theme';

import { Spread } from '../Layout';

/** A tinted line of advice inside the summary card. */
export function SummaryStrip({ tone, ...viewProps }: ViewProps & { tone: Tone }) {
  const { colors } = useAppTheme();
  return (
    <Spread
      {...viewProps}
      style={[styles.strip, { backgroundColor: colors[TONES[tone].background] }]}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 10, paddingVertical: SPACE.xs + 2, borderRadius: RADIUS.segment },
});
