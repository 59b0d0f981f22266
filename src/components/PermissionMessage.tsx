import type { PermissionStatus } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { useServices } from '@/services/ServicesContext';

import { Button } from './Button';
import { StateMessage } from './StateMessage';

const ICONS = {
  scan: { asking: 'scanText', denied: 'cameraOff' },
  voice: { asking: 'mic', denied: 'micOff' },
} as const;

interface PermissionMessageProps {
  feature: 'scan' | 'voice';
  status: Exclude<PermissionStatus, 'granted'>;
  onRetry(): void;
}

/** Explains why the camera or microphone is needed, behind the system dialog or after a refusal. */
export function PermissionMessage({ feature, status, onRetry }: PermissionMessageProps) {
  const t = useTranslate();
  const { device } = useServices();
  if (status === 'checking') return null;
  const isDenied = status === 'denied';
  return (
    <StateMessage
      icon={ICONS[feature][status]}
      tone={isDenied ? 'warning' : 'accent'}
      title={t(`${feature}.${status}Title`)}
      message={t(`${feature}.${status}Message`)}
    >
      {isDenied && (
        <>
          <Button
            title={t('common.openSettings')}
            icon="settings"
            onPress={() => device.openSettings()}
          />
          <Button title={t('common.retry')} icon="rotateCw" variant="secondary" onPress={onRetry} />
        </>
      )}
    </StateMessage>
  );
}
