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
    title: 'This device is not notifying you',
    askable: 'Allow notifications to hear of a crossing while you are elsewhere.',
    refused: 'Allow notifications in your system settings to hear of a crossing while you are elsewhere.',
    refusedOnWeb:
      'Allow notifications in your browser’s settings for this site to hear of a crossing from another tab.',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
  },
} as const;
