import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Purchase } from '@/domain/history/purchase';

import type { LoadProblem } from './storageStatusSlice';

export interface MonthRecord {
  purchases: Purchase[];
  problem: LoadProblem | null;
}

interface HistoryState {
  /** The months that have been loaded, by YYYY-MM. */
  records: Partial<Record<string, MonthRecord>>;
  /** The months that exist in storage, oldest first. Null until they have been listed. */
  storedMonths: string[] | null;
}

const initialState: HistoryState = { records: {}, storedMonths: null };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    monthsLoaded(history, action: PayloadAction<Record<string, MonthRecord>>) {
      Object.assign(history.records, action.payload);
    },
    monthsListed(history, action: PayloadAction<string[]>) {
      history.storedMonths = action.payload;
    },
    monthWritten(history, action: PayloadAction<{ month: string; purchases: Purchase[] }>) {
      const { month, purchases } = action.payload;
      history.records[month] = { purchases, problem: null };
      if (history.storedMonths === null) return;
      const otherMonths = history.storedMonths.filter((storedMonth) => storedMonth !== month);
      history.storedMonths = purchases.length > 0 ? [...otherMonths, month].sort() : otherMonths;
    },
    historyReset: () => initialState,
  },
});

export const { monthsLoaded, monthsListed, monthWritten, historyReset } = historySlice.actions;
