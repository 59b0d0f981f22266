import { createStylesHook, RADIUS } from '@/theme';

import { Control } from './Control';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  isOutlined?: boolean;
  /** Makes the button a switch with this state. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  isOutlined = false,
  isOn,
  isDisabled,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Control
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[isOutlined && styles.outlined, isOn && styles.on]}
    >
      <Icon name={icon} size={22} color={isOn ? 'onAccent' : 'text'} />
    </Control>
  );
}

const useStyles = createStylesHook((colors) => ({
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
