import type { Notice, NoticeFeed } from '@workplace/domain/notice';
import { SECOND } from '@workplace/domain/site-time';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { isKnownNotice, noticeLooks } from '@/constants/notice-kinds';
import type { AppStore } from '@/store';
import { dataChanged, unreadCounted } from '@/store/slices/connection';
import { remembered } from '@/store/slices/device';
import { alerts, type PermissionState } from './alerts';
import type { Send } from './http';

export interface PushService {
  /** Records this device's token and starts to receive. Notices arrive whatever the permission. */
  register(): Promise<void>;
  /** Gives a function that stops the calls. */
  onNotification(handler: (notice: Notice) => void): () => void;
  permissionState(): Promise<PermissionState>;
}

const RETRY_PAUSE = 2 * SECOND;
const IDS_KEPT = 200;

/** With no vendor: waits on the server's inbox, and raises the device's own notifications. */
export class LocalPush implements PushService {
  private readonly handlers = new Set<(notice: Notice) => void>();
  private readonly stopping = new AbortController();
  private listening = false;

  constructor(
    private readonly send: Send,
    private readonly store: AppStore,
  ) {}

  async register(): Promise<void> {
    if (!this.listening) void this.listen();
    if (this.store.getState().device.pushToken) return;
    const pushToken = `local:${randomUUID()}`;
    const { error } = await this.send({ method: 'PUT', url: '/me/push-token', data: { pushToken } });
    if (!error) this.store.dispatch(remembered({ pushToken }));
    if (alerts.mayAskUnprompted && (await this.permissionState()) === 'undetermined') await alerts.ask();
  }

  onNotification(handler: (notice: Notice) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  permissionState(): Promise<PermissionState> {
    return alerts.permission();
  }

  fire(notice: Notice): void {
    const { id, kind, subjectId } = notice;
    if (!isKnownNotice(notice) || this.store.getState().device.muted?.[noticeLooks[kind].topic]) return;
    for (const handler of this.handlers) handler(notice);
    const alert = {
      id,
      title: t(`notices.kinds.${kind}`),
      body: t('notices.lockScreenBody'),
      data: { kind, subjectId },
    };
    // The inbox has it either way, so a device that will not show it is no fault.
    this.permissionState()
      .then((state) => (state === 'granted' ? alerts.show(alert) : undefined))
      .catch(() => {});
  }

  stop(): void {
    this.stopping.abort();
  }

  private async listen(): Promise<void> {
    this.listening = true;
    const { signal } = this.stopping;
    let seen: string | undefined;
    while (!signal.aborted) {
      const { data } = await this.send<NoticeFeed>({
        url: '/notices/feed',
        params: { seen },
        timeout: 35 * SECOND,
        signal,
      });
      if (signal.aborted) return;
      if (!data) await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE));
      else if (data.version !== seen) this.receive(data, seen === undefined);
      seen = data?.version ?? seen;
    }
  }

  /** Each notice is raised once on this device, however often the app restarts. */
  private receive({ unread, items }: NoticeFeed, first: boolean): void {
    const { raisedNotices = [] } = this.store.getState().device;
    const fresh = items.filter(({ id }) => !raisedNotices.includes(id)).reverse();
    this.store.dispatch(unreadCounted(unread));
    if (!first || fresh.length > 0) this.store.dispatch(dataChanged());
    this.store.dispatch(
      remembered({ raisedNotices: [...raisedNotices, ...fresh.map(({ id }) => id)].slice(-IDS_KEPT) }),
    );
    for (const notice of fresh) this.fire(notice);
  }
}
