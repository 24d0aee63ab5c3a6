export const navigation = {
  sections: 'Sections',
  timeline: 'Timeline',
  around: 'Around',
  tips: 'Tips',
  groups: 'Groups',
  friends: 'Friends',
  missing: {
    title: 'There is nothing here',
    message: 'The link may be old or incomplete.',
    action: 'Open your timeline',
  },
  notFetched: {
    title: 'This screen needs a connection',
    message: 'It had not downloaded when you went offline. Your timeline and plans still work.',
  },
  crashed: {
    title: 'This screen did not open',
    message: 'Nothing you saved is lost. Check your connection and try again.',
  },
} as const;
