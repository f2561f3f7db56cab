export const notices = {
  notices: {
    title: 'Notices',
    bell_zero: 'Notices',
    bell_one: 'Notices, 1 unread',
    bell_other: 'Notices, {{count}} unread',
    kinds: {
      fatigue_high: 'High fatigue result',
      declaration_referred: 'Declaration referred',
      fatigue_seen: 'An admin has seen your notice',
    },
    lockScreenBody: 'Open the app to see it.',
    reminder: 'Still not acknowledged',
    dismiss: 'Dismiss',
    markAll: 'Mark all as read',
    empty: 'No notices',
    emptyHint: 'Anything that needs your attention will be listed here.',
    off: 'Notices are off',
    offHint: 'This device will not alert you. Notices still appear under the bell.',
    offByHand: 'Open this site’s permissions beside the address bar, and allow notifications.',
    turnOn: 'Turn notices on',
  },
} as const;
