import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TONES, useAppTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ text, tone, icon }: BadgeProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="smallBold" color={foreground} isInFixedArea>
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
});
