import type { TextLine } from '@/domain/priceTag/types';
import type { CameraPreviewProps } from '@/services/types';
import { memo } from 'react';
import Svg, { Defs, G, LinearGradient, Rect, Stop, Text } from 'react-native-svg';

import { TAG_FRAME } from './simulator';

const PRODUCT_COLORS = ['#7B8F6A', '#A9825A', '#6A8296', '#9A6A62', '#B0A16B'];
const MIN_PRICE_HEIGHT = 44;

interface ShelfPictureProps extends Pick<CameraPreviewProps, 'viewSize' | 'targetFrame'> {
  lines: TextLine[];
  isLit: boolean;
}

/** A drawn shelf with a tag in the target frame, whose text is exactly `lines`. */
export const ShelfPicture = memo(function ShelfPicture({
  lines,
  isLit,
  viewSize,
  targetFrame,
}: ShelfPictureProps) {
  const scale =
    Math.min(targetFrame.width / TAG_FRAME.width, targetFrame.height / TAG_FRAME.height) * 0.86;
  const centerX = targetFrame.x + targetFrame.width / 2;
  const centerY = targetFrame.y + targetFrame.height / 2;
  const productWidth = viewSize.width / PRODUCT_COLORS.length;
  return (
    <Svg {...viewSize}>
      <Defs>
        <LinearGradient id="aisle" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#4A514B" />
          <Stop offset="1" stopColor="#20241F" />
        </LinearGradient>
      </Defs>
      <Rect {...viewSize} fill="url(#aisle)" />
      {[centerY - 250, centerY + 90].flatMap((y) =>
        PRODUCT_COLORS.map((color, index) => (
          <Rect
            key={`${y} ${color}`}
            x={index * productWidth + 5}
            y={y}
            width={productWidth - 10}
            height={230}
            rx={14}
            fill={color}
            opacity={0.4}
          />
        )),
      )}
      <Rect y={centerY - 26} width={viewSize.width} height={44} fill="#8C918A" />
      {lines.length > 0 && (
        <G
          transform={`translate(${centerX} ${centerY}) rotate(-1.5) scale(${scale}) translate(${-TAG_FRAME.width / 2} ${-TAG_FRAME.height / 2})`}
        >
          <Rect {...TAG_FRAME} rx={4} fill="#FFFDF2" />
          {lines.map(({ text, x, y, height }) => (
            <Text
              key={`${x} ${y}`}
              x={x}
              y={y + height * 0.88}
              fontSize={height}
              fontFamily="Noto Sans JP"
              fontWeight="700"
              fill={height >= MIN_PRICE_HEIGHT ? '#C81414' : '#1A1A1A'}
            >
              {text}
            </Text>
          ))}
        </G>
      )}
      {isLit && <Rect {...viewSize} fill="#FFF8E0" opacity={0.2} />}
    </Svg>
  );
});
