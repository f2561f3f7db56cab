import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Alert {
  id: string;
  /** Shown on the lock screen, so it names nobody. */
  title: string;
  body: string;
  /** Handed back when the alert is tapped. */
  data: Record<string, string>;
}

/** The device's own notifications. */
export interface Alerts {
  /** False where the question may only follow a tap. */
  mayAskUnprompted: boolean;
  permission(): Promise<PermissionState>;
  ask(): Promise<PermissionState>;
  show(alert: Alert): Promise<void>;
  /** Replaces whatever was scheduled. `at` is by the device's own clock. */
  schedule(planned: (Alert & { at: number })[]): Promise<void>;
  onTap(handler: (data: Alert['data']) => void): () => void;
}

const channelId = 'notices';
let scheduling = Promise.resolve();

// An open app draws its own banner for a notice, and still wants the sound.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: !request.content.data?.kind,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither its permission question nor a notification until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('notices.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function stateOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const alerts: Alerts = {
  mayAskUnprompted: true,
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  async ask() {
    await ensureChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
  },
  async show({ id, ...content }) {
    await ensureChannel();
    const trigger = Platform.OS === 'android' ? { channelId } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger,
    });
  },
  schedule(planned) {
    // In turn, or a slow earlier plan could put back a reminder that a later one took away.
    scheduling = scheduling
      .catch(() => {})
      .then(async () => {
        await ensureChannel();
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const { id, at, ...content } of planned) {
          const trigger = {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId,
          } as const;
          await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { ...content, sound: true },
            trigger,
          });
        }
      });
    return scheduling;
  },
  onTap(handler) {
    function tapped(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as Alert['data']);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    // The tap may be what started the app.
    tapped(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
