import type { LeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useTranslate } from '@/hooks/useTranslate';

import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

export function DiscardDialog({ confirmation }: { confirmation: LeaveConfirmation }) {
  const t = useTranslate();
  if (!confirmation.isAsking) return null;
  return (
    <Dialog
      icon="pencil"
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      onDismiss={confirmation.keepEditing}
    >
      <ButtonRow
        secondary={{ title: t('unsaved.keepEditing'), onPress: confirmation.keepEditing }}
        primary={{
          title: t('unsaved.discard'),
          variant: 'danger',
          onPress: confirmation.discardChanges,
        }}
      />
    </Dialog>
  );
}
