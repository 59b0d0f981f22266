import { memo } from 'react';
import { View } from 'react-native';

import { TONES, useAppTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'accent',
  size = 38,
  isRound = false,
}: IconTileProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.31),
    backgroundColor: colors[background],
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <View style={tileStyle}>
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
});
