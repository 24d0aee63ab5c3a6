export const calendar = {
  title: 'Trips from your calendar',
  privacy:
    'Your events stay on this device. Only the text of a location is sent, to find its city, and nothing is added until you save it.',
  ask: {
    title: 'Find trips in your calendar',
    action: 'Allow calendar access',
  },
  denied: {
    title: 'Calendar access is off',
    message:
      'To suggest trips, the app needs to read events that last two days or more and have a location. They stay on this phone. Switch access on in Settings.',
    action: 'Open Settings',
  },
  file: {
    title: 'Find trips in a calendar file',
    how: 'Export your calendar as an .ics file and choose it here.',
    choose: 'Choose a calendar file',
    another: 'Choose another file',
    tooLarge: 'That file is larger than {{most}} MB. Export one calendar, or fewer years, and try again.',
    notCalendar:
      'That is not a calendar file. Choose an .ics file; if your export is a .zip, unpack it first.',
    damaged: 'That calendar file is damaged or cut short ({{cause}}). Export it again.',
    unreadable_one: 'One event has dates that cannot be read, and is left out: {{titles}}',
    unreadable_other: '{{count}} events have dates that cannot be read, and are left out: {{titles}}',
  },
  question: 'Add these as trips?',
  untitled: 'Untitled event',
  findingCity: 'Finding the city…',
  noCity: 'No city found. You can choose one next.',
  alreadyPlanned: 'You already have a plan there on these days.',
  yes: 'Yes',
  no: 'No',
  yesTo: 'Yes, add {{event}}',
  noTo: 'No, skip {{event}}',
  bringBack_one: 'Bring back the one you skipped',
  bringBack_other: 'Bring back the {{count}} you skipped',
  empty: {
    title: 'No trips to suggest',
    message: 'Events in the next two years show here when they last two days or more and have a location.',
  },
} as const;
