import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rect } from '@/domain/priceTag/types';
import { useAppTheme } from '@/theme';

const CORNER_RADIUS = 18;
const ARM_LENGTH = 20;

interface TargetFrameProps {
  frame: Rect;
  viewSize: { width: number; height: number };
  hasCandidate: boolean;
}

/** Dims the preview outside `frame`, and draws a bracket at each of its corners. */
export const TargetFrame = memo(function TargetFrame({
  frame,
  viewSize,
  hasCandidate,
}: TargetFrameProps) {
  const { colors } = useAppTheme();
  const [left, top, right, bottom] = [
    frame.x,
    frame.y,
    frame.x + frame.width,
    frame.y + frame.height,
  ];
  const r = CORNER_RADIUS;
  const arc = `a${r} ${r} 0 0 1`;
  const windowPath = `M${left} ${top + r} ${arc} ${r} ${-r} H${right - r} ${arc} ${r} ${r} V${bottom - r} ${arc} ${-r} ${r} H${left + r} ${arc} ${-r} ${-r} Z`;
  const bracketPaths = [
    `M${left} ${top + r + ARM_LENGTH} v${-ARM_LENGTH} ${arc} ${r} ${-r} h${ARM_LENGTH}`,
    `M${right - r - ARM_LENGTH} ${top} h${ARM_LENGTH} ${arc} ${r} ${r} v${ARM_LENGTH}`,
    `M${right} ${bottom - r - ARM_LENGTH} v${ARM_LENGTH} ${arc} ${-r} ${r} h${-ARM_LENGTH}`,
    `M${left + r + ARM_LENGTH} ${bottom} h${-ARM_LENGTH} ${arc} ${-r} ${-r} v${-ARM_LENGTH}`,
  ];
  return (
    <View style={styles.overlay} aria-hidden>
      <Svg {...viewSize}>
        <Path
          d={`M0 0 H${viewSize.width} V${viewSize.height} H0 Z ${windowPath}`}
          fill={colors.shadow}
          fillRule="evenodd"
        />
        <Path
          d={bracketPaths.join(' ')}
          fill="none"
          stroke={hasCandidate ? colors.accent : colors.text}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
