import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@workplace/domain/person';
import type { Settings } from '@workplace/domain/settings';

export interface Profile {
  user: User;
  settings: Settings;
}

export const sessionSlice = createSlice({
  name: 'session',
  // A store exists only once someone has signed in, and is always made with their profile.
  initialState: {} as Profile,
  reducers: {
    profileLoaded: (_, { payload }: PayloadAction<Profile>) => payload,
    settingsSaved: (state, { payload }: PayloadAction<Settings>) => ({ ...state, settings: payload }),
  },
});

export const { profileLoaded, settingsSaved } = sessionSlice.actions;
