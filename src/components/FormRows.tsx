import type { ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';

import { useFollowingNumber } from '@/hooks/useAnimatedNumber';
import { createStylesHook, DURATION_MS, RADIUS, SIZE, SPACE } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowControl } from './RowControl';

const THUMB_TRAVEL = 20;
/** The window width, at normal text size, below which the icon is omitted. */
const MIN_WIDTH_FOR_ICON = { withoutValue: 260, withValue: 350 };

interface RowTextProps {
  title: string;
  hint?: string;
}

function RowText({ title, hint }: RowTextProps) {
  return (
    <View style={useStyles().text}>
      <AppText variant="bodyBold">{title}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** A title and its control. The control moves below the title when they do not fit on one line. */
export function FieldRow({ title, hint, children }: RowTextProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.fieldRow}>
      <AppText variant="bodyBold" style={styles.fieldTitle}>
        {title}
      </AppText>
      <View style={styles.fieldControl}>{children}</View>
      {hint !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.fieldHint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...text
}: RowTextProps & { isOn: boolean; onChange(isOn: boolean): void }) {
  const styles = useStyles();
  const translateX = useFollowingNumber(isOn ? THUMB_TRAVEL : 0, DURATION_MS.fade);
  return (
    <RowControl
      role="switch"
      label={text.title}
      accessibilityHint={text.hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowText {...text} />
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </RowControl>
  );
}

interface LinkRowProps extends RowTextProps {
  icon: IconName;
  /** An amount or other short text before the chevron. */
  value?: string;
  onPress(): void;
}

export function LinkRow({ icon, value, onPress, ...text }: LinkRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const minWidthForIcon = MIN_WIDTH_FOR_ICON[value === undefined ? 'withoutValue' : 'withValue'];
  return (
    <RowControl label={[text.title, text.hint, value].filter(Boolean).join(', ')} onPress={onPress}>
      {width / fontScale >= minWidthForIcon && <IconTile icon={icon} />}
      <RowText {...text} />
      {value !== undefined && (
        <AppText variant="amount" isInFixedArea>
          {value}
        </AppText>
      )}
      <Icon name="chevronRight" size={18} color="secondaryText" />
    </RowControl>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { flex: 1 },
  fieldRow: {
    minHeight: SIZE.touchTarget + SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  // The title takes the spare width of a shared line; a wrapped control fills its own line.
  fieldTitle: { flexGrow: 1000 },
  fieldControl: { flexGrow: 1, minWidth: '58%', maxWidth: '100%' },
  fieldHint: { width: '100%' },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.strongBorder,
  },
  onTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: colors.switchThumb },
}));
