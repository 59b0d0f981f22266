import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreadable` is a corrupt or newer-version value; `readFailed` is an error of the storage. */
export type LoadProblem = 'unreadable' | 'readFailed';
export type StateKey = 'cart' | 'settings';

interface StorageStatus {
  loadProblems: Partial<Record<StateKey, LoadProblem>>;
  /** How many unreadable months of history have been backed up and started anew. */
  replacedMonthCount: number;
  hasWriteFailed: Record<StateKey, boolean>;
}

const initialState: StorageStatus = {
  loadProblems: {},
  replacedMonthCount: 0,
  hasWriteFailed: { cart: false, settings: false },
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    loadProblemFound(status, action: PayloadAction<{ key: StateKey; problem: LoadProblem }>) {
      status.loadProblems[action.payload.key] = action.payload.problem;
    },
    unreadableMonthReplaced(status) {
      status.replacedMonthCount += 1;
    },
    writeSettled(status, action: PayloadAction<{ key: StateKey; hasFailed: boolean }>) {
      status.hasWriteFailed[action.payload.key] = action.payload.hasFailed;
    },
  },
});

export const { loadProblemFound, unreadableMonthReplaced, writeSettled } =
  storageStatusSlice.actions;
