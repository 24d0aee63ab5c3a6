export const alerts = {
  title: 'Alerts',
  bell_zero: 'Alerts',
  bell_one: 'Alerts, {{count}} unread',
  bell_other: 'Alerts, {{count}} unread',
  unread: 'New',
  today: 'Today',
  yesterday: 'Yesterday',
  older: 'Show older alerts',
  choose: 'Choose your alerts',
  channel: 'Crossings, pings and requests',
  open: 'Open',
  empty: {
    title: 'No alerts yet',
    message: 'You will hear here when your plans cross a friend’s, or when someone pings or invites you.',
  },
  permission: {
    title: 'Notifications are off',
    askable: 'Turn them on to hear of a crossing while you are elsewhere.',
    refused: 'Allow them in your system settings to hear of a crossing while you are elsewhere.',
    refusedOnWeb:
      'Allow them in your browser’s settings for this site to hear of a crossing from another tab.',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
  },
} as const;
