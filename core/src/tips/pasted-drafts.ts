import { joinNotes, type PastedPlace } from './pasted-list';
import { type Tip, type TipCategory, type TipInput, tipInputSchema, type Venue } from './schemas';
import { venueKey } from './venue-key';

/** A pasted line while it is reviewed. */
export interface TipDraft extends PastedPlace {
  category: TipCategory;
  ticked: boolean;
}

/** Where the list gives no category, it is that of the user's earlier tip or of friends' tips. */
export function draftsFrom(places: PastedPlace[], venues: readonly Venue[], own: readonly Tip[]): TipDraft[] {
  const known = new Map([...venues, ...own].map((tipped) => [tipped.venueKey, tipped.category]));
  return places.map((place) => ({
    ...place,
    category: place.category ?? known.get(venueKey(place.venueName)) ?? 'other',
    ticked: !place.heading,
  }));
}

const draftSchema = tipInputSchema.omit({ placeId: true });

/** Why the server would refuse this draft, if it would. */
export const checkDraft = (draft: TipDraft): string | undefined =>
  draftSchema.safeParse(draft).error?.issues[0]?.message;

/** One tip for each venue. Lines corrected into the same venue pool their notes, and a line with none keeps the earlier tip's. */
export function inputsFrom(drafts: readonly TipDraft[], placeId: string, own: readonly Tip[]): TipInput[] {
  const merged = new Map<string, TipDraft>();
  for (const draft of drafts) {
    const key = venueKey(draft.venueName);
    const first = merged.get(key);
    merged.set(key, first ? { ...first, note: joinNotes(first.note, draft.note) } : draft);
  }
  return [...merged].map(([key, { venueName, category, note }]) => ({
    placeId,
    venueName: venueName.trim(),
    category,
    note: note.trim() || own.find((tip) => tip.venueKey === key)?.note,
  }));
}
