import { useIsFocused } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { Animated, View } from 'react-native';

import { useFollowingNumber } from '@/hooks/useAnimatedNumber';
import { ToastListContext, type Toast } from '@/hooks/useToasts';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, DURATION_MS, RADIUS, SIZE, SPACE } from '@/theme';

import { AppText } from './AppText';
import { Control } from './Control';
import { Icon } from './Icon';

const ToastView = memo(function ToastView({ toast }: { toast: Toast }) {
  const t = useTranslate();
  const styles = useStyles();
  const opacity = useFollowingNumber(1, DURATION_MS.fade, 0);
  const { message, onUndo, dismiss } = toast;
  return (
    <Animated.View style={[styles.toast, { opacity, pointerEvents: onUndo ? 'auto' : 'none' }]}>
      <AppText color="onToast" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Control
          label={t('common.undo')}
          style={styles.undo}
          onPress={() => {
            dismiss();
            onUndo();
          }}
        >
          <Icon name="undo" size={18} color="onToast" />
          <AppText variant="bodyBold" color="onToast" isInFixedArea>
            {t('common.undo')}
          </AppText>
        </Control>
      )}
    </Animated.View>
  );
});

/** The toasts, `bottom` points above the lower edge of the parent, on the focused screen only. */
export function ToastStack({ bottom = SPACE.sm }: { bottom?: number }) {
  const styles = useStyles();
  const toasts = useContext(ToastListContext);
  const isFocused = useIsFocused();
  if (!isFocused || toasts.length === 0) return null;
  return (
    <View style={[styles.stack, { bottom }]}>
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: SIZE.touchTarget + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  undo: { flexDirection: 'row', gap: 6, paddingRight: SPACE.lg },
}));
