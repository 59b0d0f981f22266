import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

import { RADIUS, SPACE, TONES, useAppTheme, type Tone } from '@/theme';

interface BadgeProps {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ text, tone, icon }: BadgeProps) {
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
}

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
