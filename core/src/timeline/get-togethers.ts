import type { Day } from '../days';
import type { Place } from '../places/schemas';
import { overlaps, type Span } from '../spans';
import { comingMeetings, type Meeting } from './meetings';
import type { CrossingLevel, Timeline } from './schemas';

/** Crossings that read as one occasion: "Ben and Inês in Lisbon". */
export interface GetTogether extends Span {
  /** The viewer's plan. */
  planId: string;
  /** It is the friends who travel. */
  atHome: boolean;
  level: CrossingLevel;
  place: Place;
  meetings: Meeting[];
}

/** Coming crossings, soonest first, gathered by level and by the viewer's trip or, at home, by overlapping days. */
export function comingGetTogethers(timeline: Timeline, today: Day): GetTogether[] {
  const homeIds = new Set(
    timeline.rows[0]?.segments.filter(({ kind }) => kind === 'chapter').map(({ planId }) => planId),
  );
  const all: GetTogether[] = [];
  const latest = new Map<string, GetTogether>();
  for (const meeting of comingMeetings(timeline, today)) {
    const { myPlanId, level, myPlace, startDate, endDate } = meeting;
    const atHome = homeIds.has(myPlanId);
    const open = latest.get(myPlanId + level);
    if (open && (!atHome || overlaps(open, meeting))) {
      open.meetings.push(meeting);
      if (endDate > open.endDate) open.endDate = endDate;
    } else {
      all.push({ planId: myPlanId, atHome, level, place: myPlace, startDate, endDate, meetings: [meeting] });
      latest.set(myPlanId + level, all[all.length - 1]!);
    }
  }
  return all;
}
