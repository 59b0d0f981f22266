import { useEffect, useEffectEvent } from 'react';

import { describeBudgetStatus } from '@/i18n/describe';
import type { MessageKey } from '@/i18n/translate';
import { useAppSelector } from '@/store/hooks';
import { selectBudgetStatus } from '@/store/selectors';

import { useAnnouncement } from './useAnnouncement';
import { useToasts } from './useToasts';
import { useTranslate } from './useTranslate';

/** Shows storage faults as toasts and announces each new total, whichever screen is open. */
export function useStatusNotices(): void {
  const t = useTranslate();
  const { showToast } = useToasts();
  const storageStatus = useAppSelector((state) => state.storageStatus);
  const { loadProblems, replacedMonthCount } = storageStatus;
  const hasWriteFailed = Object.values(storageStatus.hasWriteFailed).includes(true);
  // A storage fault must not hide the result of the shopper's own action, such as a failed checkout.
  const showMessage = useEffectEvent((key: MessageKey) =>
    showToast({ message: t(key), keepsMessages: true }),
  );

  useEffect(() => {
    if (loadProblems.settings) showMessage(`storage.settings.${loadProblems.settings}`);
  }, [loadProblems.settings]);

  useEffect(() => {
    if (loadProblems.cart) showMessage(`storage.cart.${loadProblems.cart}`);
  }, [loadProblems.cart]);

  useEffect(() => {
    if (replacedMonthCount > 0) showMessage('storage.monthReplaced');
  }, [replacedMonthCount]);

  useEffect(() => {
    if (hasWriteFailed) showMessage('storage.writeFailed');
  }, [hasWriteFailed]);

  useAnnouncement(describeBudgetStatus(t, useAppSelector(selectBudgetStatus)));
}
