import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { YesNoAnswers } from '@workplace/domain/declaration';
import type { Direction } from '@workplace/domain/gate';
import type { NoticeTopic } from '@/constants/notice-kinds';

export interface DeclarationDraft {
  /** The site day it was begun on. Yesterday's health says nothing of today's. */
  date: string;
  answers: Partial<YesNoAnswers>;
  note: string;
}

/** What this person chose or began on this phone. The server knows none of it. */
export interface DeviceState {
  declarationDraft?: DeclarationDraft;
  fatigueDraft?: { date: string; answers: number[] };
  /** HH:mm on the site's clocks; unset for no reminder. */
  reminderTime?: string;
  muted?: Partial<Record<NoticeTopic, boolean>>;
  biometricUnlock?: boolean;
  pushToken?: string;
  raisedNotices?: string[];
  checkpoint?: string;
  direction?: Direction;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {} as DeviceState,
  reducers: {
    remembered: (state, { payload }: PayloadAction<DeviceState>) => ({ ...state, ...payload }),
  },
});

export const { remembered } = deviceSlice.actions;
