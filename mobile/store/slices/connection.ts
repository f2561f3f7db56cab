import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** Whether our own server answered the last call. */
    online: true,
    /** Counts the times that the server's data may have changed. Screens in view read again when it moves. */
    revision: 0,
    unreadNotices: 0,
  },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    unreadCounted(state, { payload }: PayloadAction<number>) {
      state.unreadNotices = payload;
    },
    dataChanged(state) {
      state.revision += 1;
    },
  },
});

export const { connectionChanged, dataChanged, unreadCounted } = connectionSlice.actions;
