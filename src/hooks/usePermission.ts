import { useCallback, useEffect, useState } from 'react';

import type { PermissionService } from '@/services/types';

import { useIsForeground } from './useIsForeground';

export type PermissionStatus = 'checking' | 'asking' | 'granted' | 'denied';

/** Asks for a permission when the caller mounts, and notices one granted in the system settings. */
export function usePermission(service: PermissionService) {
  const [status, setStatus] = useState<PermissionStatus>('checking');
  const isForeground = useIsForeground();

  const requestPermission = useCallback(async () => {
    setStatus('asking');
    const isGranted = await service.requestPermission().catch(() => false);
    setStatus(isGranted ? 'granted' : 'denied');
  }, [service]);

  useEffect(() => {
    void service
      .hasPermission()
      .then((isGranted) => (isGranted ? setStatus('granted') : requestPermission()));
  }, [service, requestPermission]);

  useEffect(() => {
    if (!isForeground || status !== 'denied') return;
    void service.hasPermission().then((isGranted) => {
      if (isGranted) setStatus('granted');
    });
  }, [service, isForeground, status]);

  return { status, requestPermission };
}
