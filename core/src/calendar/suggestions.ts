import { addDays, type Day } from '../days';
import { byStartDate, overlaps, type Span } from '../spans';
import type { CalendarEvent } from './events';

export interface Suggestion extends CalendarEvent {
  /** Tells one occurrence from another, and stays the same from one reading of the calendar to the next. */
  key: string;
}

/** "Yes" only opens the editor, so until that plan is saved the decision is just the plan's id. */
export type Decision = 'yes' | 'no' | { planId: string };
export type Decisions = Record<string, Decision>;

const DAYS_AHEAD = 730;
/** A night in a hotel counts as two days. A party or a flight that runs past midnight does not. */
export const SHORTEST_STAY_HOURS = 16;

export const suggestedDays = (today: Day): Span => ({
  startDate: today,
  endDate: addDays(today, DAYS_AHEAD),
});

/** The coming events of two days or more that have a location, soonest first. One in several calendars counts once. */
export function suggestionsFrom(events: readonly CalendarEvent[], today: Day): Suggestion[] {
  const days = suggestedDays(today);
  const distinct = new Map<string, Suggestion>();
  for (const event of events) {
    const { eventId, startDate, endDate, hours } = event;
    const [title, location] = [event.title.trim(), event.location.trim()];
    if (!location || endDate <= startDate || hours < SHORTEST_STAY_HOURS || !overlaps(event, days)) continue;
    const key = `${startDate} ${eventId}`;
    const sameness = JSON.stringify([startDate, endDate, title, location]);
    const twin = distinct.get(sameness);
    if (!twin || key < twin.key) distinct.set(sameness, { ...event, title, location, key });
  }
  return [...distinct.values()].sort(byStartDate);
}

export const isUndecided = (decision: Decision | undefined, planIds: ReadonlySet<string>): boolean =>
  decision === undefined || (typeof decision === 'object' && !planIds.has(decision.planId));

/** The keys whose plans have now been saved. They become "yes", so that deleting the plan does not bring them back. */
export const newlyAccepted = (decisions: Decisions, savedIds: ReadonlySet<string>): string[] =>
  Object.entries(decisions)
    .filter(([, decision]) => typeof decision === 'object' && savedIds.has(decision.planId))
    .map(([key]) => key);
