import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createDefaultSettings, type Settings } from '@/domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings(null),
  reducers: {
    settingsChanged(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
