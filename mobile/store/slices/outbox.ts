import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DAY } from '@workplace/domain/site-time';
import type { QueuedWrite } from '@/services/write-queue';

export interface DeliveredWrite extends Pick<QueuedWrite, 'key' | 'kind' | 'completedAt'> {
  answer: unknown;
}

interface Outbox {
  /** Waiting or refused, in order. */
  writes: QueuedWrite[];
  /** A day's answers, oldest first. They stand in for a list that could not be read again after the write. */
  delivered: DeliveredWrite[];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { writes: [], delivered: [] } as Outbox,
  reducers: {
    queueChanged: (state, { payload }: PayloadAction<QueuedWrite[]>) => ({ ...state, writes: payload }),
    writeDelivered: (state, { payload }: PayloadAction<DeliveredWrite>) => ({
      writes: state.writes.filter(({ key }) => key !== payload.key),
      delivered: [
        ...state.delivered.filter(
          ({ key, completedAt }) => key !== payload.key && completedAt > payload.completedAt - DAY,
        ),
        payload,
      ],
    }),
  },
});

export const { queueChanged, writeDelivered } = outboxSlice.actions;
