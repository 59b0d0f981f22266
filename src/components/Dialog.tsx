import type { ReactNode } from 'react';
import { Animated, ScrollView } from 'react-native';

import { useFollowingNumber } from '@/hooks/useAnimatedNumber';
import { createStylesHook, DURATION_MS, RADIUS, SPACE } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Overlay } from './Overlay';

interface DialogProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
  onDismiss(): void;
}

/** Confirms something destructive. It is open while it is mounted. */
export function Dialog({ icon, title, message, children, onDismiss }: DialogProps) {
  const styles = useStyles();
  const progress = useFollowingNumber(1, DURATION_MS.fade, 0);
  return (
    <Overlay label={title} progress={progress} style={styles.layer} onDismiss={onDismiss}>
      <Animated.View style={[styles.dialog, { opacity: progress }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column style={styles.text}>
            <IconTile icon={icon} tone="danger" size={56} isRound />
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          </Column>
          <Column>{children}</Column>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '88%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.card,
  },
  content: { padding: 20, gap: 20 },
  text: { alignItems: 'center' },
}));
