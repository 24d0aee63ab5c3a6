/** Every query's key. A key without arguments is also the prefix that invalidates the longer ones. */
export const queryKeys = {
  account: ['account'],

  signInProviders: ['sign-in-providers'],
  colourOffer: ['colour-offer'],
  purchaseUnderWay: ['purchase-under-way'],

  alerts: ['alerts'],
  unreadAlerts: ['unread-alerts'],
  notificationPermission: ['notification-permission'],

  calendarEvents: ['calendar-events'],
  calendarDecisions: ['calendar-decisions'],
  placeMatch: (text: string) => ['place-match', text],

  friends: ['friends'],
  invite: (code: string) => ['invite', code],

  festivals: ['festivals'],

  groups: ['groups'],
  groupLink: (code: string) => ['groups', 'link', code],
  joinRequests: (groupId: string) => ['groups', 'requests', groupId],
  proposals: ['proposals'],
  proposal: (id: string) => ['proposals', id],

  place: (id: string) => ['place', id],
  placeSearch: (text: string) => ['place-search', text],

  plans: ['plans'],
  seenPlan: (id: string) => ['plans', id],
  viewOfMe: (friendId: string) => ['view-of-me', friendId],

  timelines: ['timeline'],
  timeline: (groupId = 'friends') => ['timeline', groupId],
  timelineYear: (groupId = 'friends', year: number) => ['timeline', groupId, year],

  tips: ['tips'],
  cityTips: (placeId: string) => ['tips', 'city', placeId],
  friendTips: (userId: string) => ['tips', 'friend', userId],
  ownTips: ['tips', 'own'],
  tippedCities: ['tips', 'cities'],
} as const;
