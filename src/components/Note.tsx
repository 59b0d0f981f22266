import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ColorRole;
  isCentered?: boolean;
  isInFixedArea?: boolean;
}

/** One line of small text behind an icon. */
export const Note = memo(function Note({
  icon,
  text,
  color = 'secondaryText',
  isCentered = false,
  isInFixedArea,
}: NoteProps) {
  return (
    <Inline style={[styles.note, isCentered && styles.centered]}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="caption" color={color} isInFixedArea={isInFixedArea}>
        {text}
      </AppText>
    </Inline>
  );
});

/** The reason why an input is refused. Screen readers announce it when it appears. */
export function ErrorNote({ message }: { message: string | null }) {
  useAnnouncement(message);
  return message === null ? null : <Note icon="circleAlert" text={message} color="danger" />;
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', flexShrink: 1, gap: 6 },
  centered: { justifyContent: 'center' },
  icon: { paddingTop: 2 },
});
