export const places = {
  choose: 'Choose a city',
  search: 'Search for a city',
  prompt: 'Type at least two letters. Accents do not matter.',
  noMatch: 'No city matches. Check the spelling, or try the nearest town.',
  offline: 'Search needs a connection. You can still choose recent cities and those on your timeline.',
  district: '{{district}} → {{city}}',
} as const;
