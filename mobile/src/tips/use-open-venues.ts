import { useState } from 'react';

/** The keys of the cards that are open, and a way to open or close one. */
export function useOpenVenues(): [ReadonlySet<string>, (venueKey: string) => void] {
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const toggle = (venueKey: string): void =>
    setOpen((before) => {
      const after = new Set(before);
      if (!after.delete(venueKey)) after.add(venueKey);
      return after;
    });
  return [open, toggle];
}
