import type { Alert, Alerts, PermissionState } from './alerts';

const supported = 'Notification' in window;
let timers: ReturnType<typeof setTimeout>[] = [];
const tapHandlers = new Set<(data: Alert['data']) => void>();

const stateOf = (permission: NotificationPermission): PermissionState =>
  permission === 'default' ? 'undetermined' : permission;

export const alerts: Alerts = {
  mayAskUnprompted: false,
  permission: async () => (supported ? stateOf(Notification.permission) : 'denied'),
  ask: async () => (supported ? stateOf(await Notification.requestPermission()) : 'denied'),
  async show({ id, title, body, data }) {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      for (const handler of tapHandlers) handler(data);
    };
  },
  // A page can remind only while it stays open.
  async schedule(planned) {
    timers.forEach(clearTimeout);
    timers = planned.map((alert) =>
      setTimeout(() => alerts.show(alert).catch(() => {}), alert.at - Date.now()),
    );
  },
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
