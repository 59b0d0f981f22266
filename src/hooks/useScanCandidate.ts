import { useEffect, useState } from 'react';

import type { ScanCandidate } from '@/domain/priceTag/types';
import { useServices } from '@/services/ServicesContext';
import { createPriceReader } from '@/services/priceReader';

/** Owns a `PriceReader`, and drops its candidate whenever `isReading` changes. */
export function useScanCandidate(isReading: boolean) {
  const { clock } = useServices();
  const [candidate, setCandidate] = useState<ScanCandidate | null>(null);
  const [priceReader] = useState(() => createPriceReader(clock, setCandidate));

  useEffect(() => () => priceReader.reset(), [priceReader, isReading]);

  return { candidate: isReading ? candidate : null, priceReader };
}
