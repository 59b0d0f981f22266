import { useState } from 'react';

import { Button } from '@/components/Button';
import { PermissionMessage } from '@/components/PermissionMessage';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StateMessage } from '@/components/StateMessage';
import { KeypadFallback } from '@/components/entry/KeypadFallback';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { useServices } from '@/services/ServicesContext';
import type { CameraStatus } from '@/services/types';
import { AppThemeContext, DARK_THEME } from '@/theme';

function ScanContent() {
  const t = useTranslate();
  const permission = usePermission(useServices().camera);
  const [status, setStatus] = useState<CameraStatus>({ type: 'starting' });

  if (permission.status === 'checking') return <ScreenFrame />;
  if (permission.status !== 'granted') {
    return (
      <KeypadFallback title={t('cart.scan')}>
        <PermissionMessage
          feature="scan"
          status={permission.status}
          onRetry={permission.requestPermission}
        />
      </KeypadFallback>
    );
  }
  if (status.type === 'noDevice' || status.type === 'failed') {
    return (
      <KeypadFallback title={t('cart.scan')}>
        <StateMessage
          icon="cameraOff"
          tone="warning"
          title={t(`scan.${status.type}Title`)}
          message={t(`scan.${status.type}Message`)}
        >
          <Button
            title={t('common.retry')}
            icon="rotateCw"
            onPress={() => setStatus({ type: 'starting' })}
          />
        </StateMessage>
      </KeypadFallback>
    );
  }
  return <Viewfinder status={status} onStatusChange={setStatus} />;
}

export function ScanScreen() {
  return (
    <AppThemeContext value={DARK_THEME}>
      <ScanContent />
    </AppThemeContext>
  );
}
