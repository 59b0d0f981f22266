import { useEffect, useState } from 'react';

import { getJapanDate } from '@/domain/cart/foodTaxRate';
import { useServices } from '@/services/ServicesContext';

import { useIsForeground } from './useIsForeground';

const REFRESH_INTERVAL_MS = 1000;

/** Returns today's date in Japan as YYYY-MM-DD. It changes at midnight, also while the app is open. */
export function useJapanDate(): string {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [japanDate, setJapanDate] = useState(() => getJapanDate(clock.getDate()));
  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(() => {
      // React may render the caller once more even for an equal state.
      const currentDate = getJapanDate(clock.getDate());
      if (currentDate !== japanDate) setJapanDate(currentDate);
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isForeground, japanDate]);
  return japanDate;
}
