import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, RADIUS, SIZE, SPACE } from '@/theme';

import { AppText } from './AppText';

export type Emphasis = 'low' | 'normal' | 'high';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getTitle(option: Value): string;
  /** `high` is a choice that the shopper should check; `low` has no effect on the current input. */
  emphasis?: Emphasis;
  style?: StyleProp<ViewStyle>;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getTitle,
  emphasis = 'normal',
  style,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedPillStyle = emphasis === 'low' ? styles.mutedPill : styles.selectedPill;
  const selectedColor = emphasis === 'low' ? 'text' : 'onAccent';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, emphasis === 'high' && styles.highlighted, style]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        const title = getTitle(option);
        return (
          <Pressable
            key={option}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            android_disableSound
            onPress={() => onChange(option)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.pill, isSelected && selectedPillStyle]}>
              <AppText
                variant="segment"
                color={isSelected ? selectedColor : 'secondaryText'}
                align="center"
                isInFixedArea
              >
                {title}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: {
    flexDirection: 'row',
    flexShrink: 1,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  highlighted: {
    borderColor: colors.warning,
    outlineColor: colors.warning,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  // The negative margin lets the touch target cover the group's border.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    marginVertical: -1,
    paddingVertical: SPACE.xs,
  },
  pressed: { opacity: 0.7 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.segment,
  },
  mutedPill: { backgroundColor: colors.border },
  selectedPill: { backgroundColor: colors.accent },
}));
