export const home = {
  home: {
    services: 'Services',
    preAccessLine: 'Daily health declaration',
    declare: 'Declare now',
    seeToday: 'See today’s',
  },
  readiness: {
    ready: { title: 'Declared until 23:59', text: 'Ready for the gate. Show your credential.' },
    checking: { title: 'Checking', text: 'Looking for today’s declaration.' },
    unsent: { title: 'Not sent yet', text: 'Your declaration is saved on this phone.' },
    undeclared: { title: 'Declaration due', text: 'The gate will not admit you until you declare.' },
    referred: { title: 'Referred: contact site health', text: 'The gate will not admit you today.' },
    suspended: { title: 'Credential suspended', text: 'The gate will not admit you. Ask your site admin.' },
    lapsed: {
      title: 'Credential out of date',
      text: 'The gate will not admit you. Ask your site admin to renew it.',
    },
    disabled: { title: 'Account not enabled', text: 'The gate will not admit you. Contact support.' },
  },
  credential: {
    title: 'Credential',
    validUntil: 'Valid until {{date}}',
    code: 'Your QR code for the gate',
    timeLeft: 'Time left for this code',
    countdown: 'New code in {{seconds}} s',
    connect: 'Connect to refresh',
  },
  activity: {
    title: 'Activity',
    type: 'Type',
    month: 'Month',
    types: {
      access: 'Gate',
      booking: 'Booking',
      declaration: 'Declaration',
      survey: 'Survey',
      fatigue: 'Fatigue',
    },
    empty: 'No activity yet',
    emptyHint: 'Your gate scans, declarations, assessments, bookings and surveys will be listed here.',
    emptyFiltered: 'Nothing matches. Try another type or month.',
  },
} as const;
