import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OfflineBatch } from '@workplace/domain/offline-batch';

/** A copy of what secure storage holds. It is never saved anywhere else. */
export const credentialSlice = createSlice({
  name: 'credential',
  initialState: { batch: null as OfflineBatch | null },
  reducers: {
    batchStored: (_, { payload }: PayloadAction<OfflineBatch | null>) => ({ batch: payload }),
  },
});

export const { batchStored } = credentialSlice.actions;
