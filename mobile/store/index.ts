import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { Send } from '@/services/http';
import { api } from './api';
import type { Snapshot } from './persistence';
import { connectionSlice } from './slices/connection';
import { credentialSlice } from './slices/credential';
import { deviceSlice } from './slices/device';
import { outboxSlice } from './slices/outbox';
import { sessionSlice } from './slices/session';

const reducer = combineSlices(api, connectionSlice, credentialSlice, deviceSlice, outboxSlice, sessionSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<AppState>;

export const useAppSelector = useSelector.withTypes<AppState>();

export function createStore(
  send: Send,
  { session, device = {}, delivered = [], reads = {} }: Snapshot,
): AppStore {
  const empty = reducer(undefined, { type: 'start' });
  return configureStore({
    reducer,
    preloadedState: {
      session,
      device,
      outbox: { writes: [], delivered },
      api: { ...empty.api, queries: reads },
    },
    middleware: (defaults) => defaults({ thunk: { extraArgument: send } }).concat(api.middleware),
  });
}
