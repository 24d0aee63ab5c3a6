/** Joins whichever parts there are: "Lisbon · 5 days". */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
