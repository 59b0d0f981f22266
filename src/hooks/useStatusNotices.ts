import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from './useAnnouncement';
import { useToasts } from './useToasts';
import { useTranslate } from './useTranslate';

import { describeBudgetStatus } from '@/i18n/describe';
import type { MessageKey } from '@/i18n/translate';
import { useAppSelector } from '@/store/hooks';
import { selectBudgetStatus } from '@/store/selectors';

/** Shows storage faults as toasts and announces each new total, whichever screen is open. */
export function useStatusNotices(): void {
  const t = useTranslate();
  const { showToast } = useToasts();
  const loadProblem = useAppSelector((state) => state.storageStatus.loadProblem);
  const hasWriteFailed = useAppSelector(({ storageStatus }) =>
    Object.values(storageStatus.hasWriteFailed).includes(true),
  );
  // A storage fault must not hide the result of the shopper's own action, such as a failed checkout.
  const showMessage = useEffectEvent((key: MessageKey) =>
    showToast({ message: t(key), keepsMessages: true }),
  );

  useEffect(() => {
    if (loadProblem !== null) showMessage(`storage.${loadProblem.key}.${loadProblem.problem}`);
  }, [loadProblem]);

  useEffect(() => {
    if (hasWriteFailed) showMessage('storage.writeFailed');
  }, [hasWriteFailed]);

  useAnnouncement(describeBudgetStatus(t, useAppSelector(selectBudgetStatus)));
}
