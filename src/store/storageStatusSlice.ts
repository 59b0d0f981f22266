import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreadable` is a corrupt or newer-version value; `readFailed` is an error of the storage. */
export type LoadProblem = 'unreadable' | 'readFailed';
export type StateKey = 'cart' | 'settings';

interface StorageStatus {
  loadProblem: { key: StateKey; problem: LoadProblem } | null;
  hasWriteFailed: Record<StateKey, boolean>;
}

const initialState: StorageStatus = {
  loadProblem: null,
  hasWriteFailed: { cart: false, settings: false },
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    loadProblemFound(status, action: PayloadAction<{ key: StateKey; problem: LoadProblem }>) {
      status.loadProblem = action.payload;
    },
    writeSettled(status, action: PayloadAction<{ key: StateKey; hasFailed: boolean }>) {
      status.hasWriteFailed[action.payload.key] = action.payload.hasFailed;
    },
  },
});

export const { loadProblemFound, writeSettled } = storageStatusSlice.actions;
