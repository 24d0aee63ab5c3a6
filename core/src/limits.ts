/** Every maximum that an input is held to. Text lengths count characters as a reader does. */
export const LIMITS = {
  email: 254,
  handleMin: 3,
  handleMax: 20,
  displayName: 60,
  friends: 2_500,
  pendingRequests: 2_500,
  blockedOrHidden: 5_000,
  photoUploadBytes: 8 * 1024 * 1024,
  photoMegapixels: 64,
  photoSide: 1_280,

  plans: 5_000,
  tripDays: 90,
  planNote: 200,
  planBatch: 500,
  peoplePerList: 5_000,
  groupsPerPlan: 200,
  timelineDays: 1_097,

  placeQuery: 200,
  calendarLocation: 1_000,

  tips: 5_000,
  venueName: 120,
  tipNote: 280,
  shortlist: 5_000,
  pastedLines: 500,

  groupName: 60,
  groups: 200,
  groupMembers: 1_000,
  joinRequests: 1_000,
  proposalTitle: 80,
  proposalWindowDays: 120,
  proposalLengthDays: 14,
  openProposals: 100,
  invitees: 200,

  festivalName: 100,
  festivalsPerFile: 5_000,
  festivalFileBytes: 5_000_000,

  pingsPerDay: 3,
  alertsPerPage: 200,
  openApps: 50,
  signedToken: 20_000,
} as const;
