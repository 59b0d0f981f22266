import { useEffect, useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Announces `message` to screen readers each time it changes, and on mount if `announcesFirst`. */
export function useAnnouncement(message: string | null, { announcesFirst = false } = {}): void {
  const { device } = useServices();
  const previousMessage = useRef(announcesFirst ? null : message);
  useEffect(() => {
    if (message !== null && message !== previousMessage.current) device.announceMessage(message);
    previousMessage.current = message;
  }, [device, message]);
}
