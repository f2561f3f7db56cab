import NetInfo from '@react-native-community/netinfo';
import type { User } from '@workplace/domain/person';
import type { Settings } from '@workplace/domain/settings';
import { MINUTE, SECOND } from '@workplace/domain/site-time';
import { AppState } from 'react-native';
import type { AppStore } from '@/store';
import { dataChanged } from '@/store/slices/connection';
import { profileLoaded, type Profile } from '@/store/slices/session';
import type { Reply, Send } from './http';
import { settleSignOuts } from './sign-in-record';

// Left alone, netinfo asks an outside host whether the internet is there. Only our own server counts.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

export async function loadProfile(send: Send): Promise<Reply<Profile>> {
  const [user, site] = await Promise.all([send<User>({ url: '/me' }), send<Settings>({ url: '/site' })]);
  if (user.error) return user;
  return site.error ? site : { data: { user: user.data, settings: site.data } };
}

/** Finds the server again after a gap, and catches up whenever the app or the connection comes back. */
export function watchConnection(
  store: AppStore,
  send: Send,
  { onBack, onProfile }: { onBack(): void; onProfile(): void },
): { refreshProfile(): void; stop(): void } {
  let probing = false;
  let { online } = store.getState().connection;

  function refreshProfile(): void {
    void loadProfile(send).then(({ data }) => {
      if (!data) return;
      store.dispatch(profileLoaded(data));
      onProfile();
    });
  }

  function catchUp(): void {
    onBack();
    refreshProfile();
    store.dispatch(dataChanged());
    void settleSignOuts();
  }

  function probe(): void {
    if (probing) return;
    probing = true;
    void send({ url: '/health', timeout: 5 * SECOND }).then(() => (probing = false));
  }

  const timers = [setInterval(() => online || probe(), 3 * SECOND), setInterval(refreshProfile, 5 * MINUTE)];
  const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const unsubscribers = [
    NetInfo.addEventListener(probe),
    store.subscribe(() => {
      const was = online;
      ({ online } = store.getState().connection);
      if (online && !was) catchUp();
    }),
  ];
  catchUp();

  return {
    refreshProfile,
    stop() {
      timers.forEach(clearInterval);
      appState.remove();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
