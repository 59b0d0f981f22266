import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useScreenNavigation } from './useScreenNavigation';

export type LeaveConfirmation = ReturnType<typeof useLeaveConfirmation>;

/** Intercepts the back button, swipe back and Android back while a form has unsaved changes. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const { closeScreen } = useScreenNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isAsking: pendingAction !== null,
    keepEditing: () => setPendingAction(null),
    discardChanges() {
      setPendingAction(null);
      if (pendingAction !== null) navigation.dispatch(pendingAction);
    },
    /** Closes the screen without asking, after its changes were saved or became irrelevant. */
    finishEditing() {
      isFinished.current = true;
      closeScreen();
    },
  };
}
