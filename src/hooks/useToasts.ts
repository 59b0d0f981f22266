import {
  createContext,
  startTransition,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useServices } from '@/services/ServicesContext';

const TOAST_DURATION_MS = 5000;

interface ToastContent {
  message: string;
  onUndo?: () => void;
  /** Adds this toast to the plain messages instead of replacing them. */
  keepsMessages?: boolean;
}

export interface Toast extends ToastContent {
  id: number;
  dismiss(): void;
}

interface ToastActions {
  showToast(content: ToastContent): void;
  dismissUndoToasts(): void;
}

export const ToastListContext = createContext<readonly Toast[]>([]);
export const ToastActionsContext = createContext<ToastActions | null>(null);

/** Owns the toasts. A new toast replaces plain messages, but an Undo keeps its full five seconds. */
export function useToastState(): [readonly Toast[], ToastActions] {
  const [toasts, setToasts] = useState<readonly Toast[]>([]);
  const { device } = useServices();
  const nextId = useRef(0);

  const showToast = useCallback(
    (content: ToastContent) => {
      const id = nextId.current++;
      const dismiss = () => setToasts((current) => current.filter((toast) => toast.id !== id));
      // A toast fades in, so it need not delay the change that it reports.
      startTransition(() =>
        setToasts((current) => {
          const keptToasts = current.filter((toast) => toast.onUndo || content.keepsMessages);
          return [...keptToasts, { ...content, id, dismiss }];
        }),
      );
      setTimeout(dismiss, TOAST_DURATION_MS);
      device.announceMessage(content.message);
    },
    [device],
  );

  const actions = useMemo(
    () => ({
      showToast,
      dismissUndoToasts: () => setToasts((current) => current.filter((toast) => !toast.onUndo)),
    }),
    [showToast],
  );
  return [toasts, actions];
}

export function useToasts(): ToastActions {
  const actions = useContext(ToastActionsContext);
  if (actions === null) throw new Error('useToasts was called outside ToastActionsContext');
  return actions;
}
