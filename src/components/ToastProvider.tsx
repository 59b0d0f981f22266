import type { ReactNode } from 'react';

import { useStatusNotices } from '@/hooks/useStatusNotices';
import { ToastActionsContext, ToastListContext, useToastState } from '@/hooks/useToasts';

function StatusNotices() {
  useStatusNotices();
  return null;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts, actions] = useToastState();
  return (
    <ToastActionsContext value={actions}>
      <ToastListContext value={toasts}>{children}</ToastListContext>
      <StatusNotices />
    </ToastActionsContext>
  );
}
