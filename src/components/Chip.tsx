import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS, SPACE } from '@/theme';

import { AppText } from './AppText';
import { Control } from './Control';

interface ChipProps {
  title: string;
  /** A second, smaller line. */
  detail?: string;
  /** For screen readers, if `title` alone is not clear. */
  label?: string;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  title,
  detail,
  label = title,
  role = 'radio',
  isSelected = false,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Control
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        detail !== undefined && styles.detailedChip,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="segment"
        color={isSelected ? 'accent' : 'text'}
        align="center"
        isInFixedArea
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color={isSelected ? 'accent' : 'secondaryText'} isInFixedArea>
          {detail}
        </AppText>
      )}
    </Control>
  );
}

/** Chips that share a line, and wrap if they must. With a `label` they are one radio group. */
export function ChipGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View
      role={label === undefined ? undefined : 'radiogroup'}
      aria-label={label}
      style={useStyles().group}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  chip: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  detailedChip: { paddingHorizontal: SPACE.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
