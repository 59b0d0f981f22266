import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { SPACE, useAppTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty, permission or error state, centred in the space that is left. */
export function StateMessage({ icon, tone, title, message, children }: StateMessageProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap={isShortWindow ? 'md' : 'lg'} style={styles.state}>
      <IconTile icon={icon} tone={tone} size={isShortWindow ? 56 : 104} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

export function LoadingState() {
  const t = useTranslate();
  const { colors } = useAppTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.md },
  text: { maxWidth: 300 },
  actions: { width: '100%', maxWidth: 300 },
});
