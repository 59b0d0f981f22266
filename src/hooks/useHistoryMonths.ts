import { useEffect, useMemo, useState } from 'react';

import { getLocalDateTime, getMonth, listChartMonths } from '@/domain/history/months';
import { useServices } from '@/services/ServicesContext';
import { listStoredMonths, loadMonths } from '@/store/historyThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function useCurrentMonth(): string {
  const { clock } = useServices();
  return getMonth(getLocalDateTime(clock.getDate()));
}

export type HistoryMonths = ReturnType<typeof useHistoryMonths>;

/** The month that History shows. It loads first, then the other five months of its chart. */
export function useHistoryMonths() {
  const dispatch = useAppDispatch();
  const currentMonth = useCurrentMonth();
  const { records, storedMonths } = useAppSelector((state) => state.history);
  const [month, selectMonth] = useState(currentMonth);
  const [hasListFailed, setHasListFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  const knownMonths = [...(storedMonths ?? []), currentMonth, month].sort();
  const earliestMonth = knownMonths[0] ?? month;
  const latestMonth = knownMonths.at(-1) ?? month;
  const chartMonths = useMemo(() => listChartMonths(month, latestMonth), [month, latestMonth]);

  useEffect(() => {
    if (storedMonths === null)
      void dispatch(listStoredMonths()).then((isListed) => setHasListFailed(!isListed));
    else void dispatch(loadMonths([month])).then(() => dispatch(loadMonths(chartMonths)));
  }, [dispatch, storedMonths, month, chartMonths, retryCount]);

  return {
    month,
    currentMonth,
    chartMonths,
    records,
    /** The record of `month`, once it has loaded. */
    record: storedMonths === null ? undefined : records[month],
    isEmpty: storedMonths?.length === 0,
    hasListFailed,
    hasEarlierMonth: month > earliestMonth,
    hasLaterMonth: month < latestMonth,
    selectMonth,
    retryLoading: () => setRetryCount((count) => count + 1),
  };
}
