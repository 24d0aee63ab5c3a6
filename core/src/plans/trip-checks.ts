import type { Day } from '../days';
import { spanInWords } from '../day-words';
import { LIMITS } from '../limits';
import { badInput, Refusal } from '../refusal';
import { byStartDate, overlaps, spanLength, spanOf } from '../spans';
import { isChapter } from './chapters';
import type { Plan } from './schemas';

/** The owner's other trips and festivals that share a day with this one, earliest first. */
export const tripsInTheWay = (
  plans: readonly Plan[],
  trip: { id: string; startDate: Day; endDate: Day | null },
): Plan[] =>
  plans
    .filter((other) => other.id !== trip.id && !isChapter(other) && overlaps(spanOf(other), spanOf(trip)))
    .sort(byStartDate);

export function checkTrip(plans: readonly Plan[], trip: Plan, cityName: (placeId: string) => string): void {
  if (!trip.endDate) throw badInput('end_date_needed', 'Choose the last day of this trip.', 'endDate');
  const days = spanLength(spanOf(trip));
  if (days > LIMITS.tripDays) {
    const message = `A trip can last ${LIMITS.tripDays} days and this one has ${days}. Save it as a chapter instead.`;
    throw badInput('trip_too_long', message, 'endDate');
  }
  const [other] = tripsInTheWay(plans, trip);
  if (other) throw overlapRefusal(trip, other, cityName(other.placeId));
}

export const overlapRefusal = (trip: { startDate: Day }, other: Plan, otherCity: string): Refusal =>
  new Refusal(409, {
    code: 'trip_overlap',
    message: `This shares a day with your trip to ${otherCity}, ${spanInWords(spanOf(other))}. Change the dates of one of them.`,
    field: other.startDate <= trip.startDate ? 'startDate' : 'endDate',
    planId: other.id,
  });
