import { addDays, type Day, LAST_DAY } from '../days';
import { chaptersOf, isChapter } from '../plans/chapters';
import type { Plan } from '../plans/schemas';
import { byStartDate, overlaps, sharedSpan, type Span } from '../spans';

/** The parts of a plan that decide where its owner is and who may know. */
export type PlanFacts = Pick<
  Plan,
  'id' | 'kind' | 'placeId' | 'countryCode' | 'startDate' | 'endDate' | 'audience'
> &
  Record<'selectedIds' | 'groupIds' | 'hiddenFrom' | 'shownTo', readonly string[]>;

/** Days on which a person truly has one plan and one home. */
export interface Stay extends Span {
  plan: PlanFacts;
  home: PlanFacts | undefined;
}

/** Where a person truly is through `range`: on the trip that covers a day, else in the latest chapter begun. */
export function staysOf(plans: readonly PlanFacts[], range: Span): Stay[] {
  const chapters = chaptersOf(plans);
  const trips = plans.filter((plan) => !isChapter(plan)).sort(byStartDate);
  const stays: Stay[] = [];
  let nextChapter = 0;
  let nextTrip = 0;

  for (let day = range.startDate; ;) {
    while (nextChapter < chapters.length && chapters[nextChapter]!.startDate <= day) nextChapter++;
    while (nextTrip < trips.length && trips[nextTrip]!.endDate! < day) nextTrip++;
    const home = chapters[nextChapter - 1];
    const trip = trips[nextTrip];
    const onTrip = trip !== undefined && trip.startDate <= day;

    let endDate = earlier(range.endDate, eveOf(chapters[nextChapter]));
    endDate = earlier(endDate, onTrip ? trip.endDate! : eveOf(trip));
    const plan = onTrip ? trip : home;
    if (plan) stays.push({ plan, home, startDate: day, endDate });
    if (endDate >= range.endDate) return stays;
    day = addDays(endDate, 1);
  }
}

/** The same as `staysOf` through `range`, cut from the stays of a wider one. */
export function staysWithin(stays: readonly Stay[], range: Span): Stay[] {
  const within = stays.filter((stay) => overlaps(stay, range));
  for (const edge of within.length > 0 ? [0, within.length - 1] : [])
    within[edge] = { ...within[edge]!, ...sharedSpan(within[edge]!, range) };
  return within;
}

const earlier = (a: Day, b: Day): Day => (a < b ? a : b);
const eveOf = (plan: PlanFacts | undefined): Day => (plan ? addDays(plan.startDate, -1) : LAST_DAY);
