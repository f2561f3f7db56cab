import { randomUUID } from 'expo-crypto';
import { createStore, type AppStore } from '@/store';
import { keepSaved, type Snapshot } from '@/store/persistence';
import { connectionChanged, dataChanged } from '@/store/slices/connection';
import { batchStored } from '@/store/slices/credential';
import { queueChanged, writeDelivered } from '@/store/slices/outbox';
import { alerts } from './alerts';
import { watchConnection } from './connection-watch';
import { createSend, type Failure, type Send } from './http';
import { forgetBatch, keepToppedUp, readBatch } from './offline-codes';
import { Photos } from './photos';
import { LocalPush, type PushService } from './push';
import { forgetFiles } from './saved-files';
import { ServerClock } from './server-clock';
import { forgetSignIn, type SignInRecord } from './sign-in-record';
import { Vault } from './vault';
import { WriteQueue, type QueuedWrite } from './write-queue';

/**
 * Everything that belongs to one sign-in. The next person gets all new parts,
 * so a late reply or a waiting write has no way to reach them.
 */
export interface Account extends SignInRecord {
  store: AppStore;
  clock: ServerClock;
  send: Send;
  queue: WriteQueue;
  push: PushService;
  photos: Photos;
  refreshProfile(): void;
  /** Ends the work in the background and leaves what is stored. */
  stop(): Promise<void>;
}

const SNAPSHOT = 'snapshot';
const isQueued = (name: string): boolean => name.startsWith('queue/');

async function readQueue(vault: Vault): Promise<QueuedWrite[]> {
  const stored = await Promise.all(
    (await vault.names()).filter(isQueued).map((name) => vault.read<QueuedWrite>(name)),
  );
  // One saved by a later release is left on disk for that release.
  return stored.filter((write): write is QueuedWrite => write?.version === 1);
}

/** Wipes what the phone holds of a sign-in. Unsent writes stay, for this person's next one. */
export async function wipeAccount({ userId }: SignInRecord): Promise<void> {
  await forgetSignIn();
  alerts.schedule([]).catch(() => {});
  await forgetBatch();
  await (await Vault.open(userId)).wipe(isQueued);
  // A file that will not go must not keep the sign-out from reaching the server.
  await forgetFiles().catch(() => {});
}

/** Starts from `fresh` after a sign-in, and otherwise from the phone alone, with no wait for the network. */
export async function openAccount(
  record: SignInRecord,
  onSignInLost: (failure: Failure) => void,
  fresh?: Snapshot,
): Promise<Account | null> {
  const vault = await Vault.open(record.userId);
  if (fresh) await vault.write(SNAPSHOT, fresh);
  const [snapshot, writes, batch] = await Promise.all([
    fresh ?? vault.read<Snapshot>(SNAPSHOT),
    readQueue(vault),
    fresh ? null : readBatch(record.userId),
  ]);
  if (!snapshot) return null;

  let stopped = false;
  const clock = new ServerClock(snapshot.clockOffset);
  const send = createSend({ clock, token: record.token, onReply: (failure) => stopped || heard(failure) });
  const store = createStore(send, snapshot);
  store.dispatch(batchStored(batch));
  const saver = keepSaved(store, clock, (next) => vault.write(SNAPSHOT, next));
  const queue = new WriteQueue(
    {
      send,
      now: clock.now,
      newKey: randomUUID,
      disk: {
        save: (write) => vault.write(`queue/${write.key}`, write),
        remove: (write) => vault.remove(`queue/${write.key}`),
      },
      onChange: (all) => store.dispatch(queueChanged(all)),
      async onDelivered({ key, kind, completedAt }, answer) {
        store.dispatch(writeDelivered({ key, kind, completedAt, answer }));
        store.dispatch(dataChanged());
        await saver.flush();
      },
    },
    writes,
  );
  const push = new LocalPush(send, store);
  const codes = keepToppedUp(store, send, clock);
  const ownPhoto = (): string | null => (stopped ? null : store.getState().session.user.photoUrl);
  const photos = new Photos(send, vault, ownPhoto);
  const connection = watchConnection(store, send, { onBack: queue.drain, onProfile: prepareForOffline });
  // The signal that let them sign in may not last.
  if (fresh) prepareForOffline();

  function prepareForOffline(): void {
    codes.topUp();
    const url = ownPhoto();
    if (url) void photos.load(url);
  }

  function heard(failure: Failure | null): void {
    store.dispatch(connectionChanged(failure?.status !== 0));
    if (failure?.status === 401 || failure?.code === 'account_not_enabled') onSignInLost(failure);
    else if (failure?.code === 'forbidden') connection.refreshProfile();
  }

  return {
    ...record,
    store,
    clock,
    send,
    queue,
    push,
    photos,
    refreshProfile: connection.refreshProfile,
    async stop() {
      stopped = true;
      queue.stop();
      push.stop();
      connection.stop();
      await Promise.all([codes.stop(), saver.stop()]);
    },
  };
}
