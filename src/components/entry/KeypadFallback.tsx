import type { ReactNode } from 'react';

import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';

import { Button } from '../Button';
import { Screen } from '../Screen';

/** The screen that explains why the camera or voice cannot be used, and offers the keypad. */
export function KeypadFallback({ title, children }: { title: string; children: ReactNode }) {
  const t = useTranslate();
  const { replaceScreen } = useScreenNavigation();
  return (
    <Screen
      title={title}

      footer={
        <Button
          title={t('common.useKeypad')}
          icon="calculator"
          variant="secondary"
          onPress={() => replaceScreen('Keypad')}
        />
      }
    >
      {children}
    </Screen>
  );
}
