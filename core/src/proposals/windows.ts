import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { addDays, type Day, dayOnDevice, noonOn } from '../days';
import { covers, type Span } from '../spans';
import type { TripWindow } from './schemas';

export interface TripFrame {
  windowStart: Day;
  windowEnd: Day;
  lengthDays: number;
}

/** The days that a person cannot do. Null, for someone who has not answered, counts as free. */
export type Unavailable = readonly Day[] | null;

export const daysToChooseFrom = ({ windowStart, windowEnd }: TripFrame): Day[] =>
  eachDayOfInterval({ start: noonOn(windowStart), end: noonOn(windowEnd) }).map(dayOnDevice);

export const tripStarting = (startDate: Day, { lengthDays }: TripFrame): Span => ({
  startDate,
  endDate: addDays(startDate, lengthDays - 1),
});

/** Every run of days that the trip could take, earliest first. */
export const possibleTrips = (frame: TripFrame): Span[] =>
  daysToChooseFrom(frame)
    .map((day) => tripStarting(day, frame))
    .filter(({ endDate }) => endDate <= frame.windowEnd);

export const isFree = (unavailable: Unavailable, trip: Span): boolean =>
  !unavailable?.some((day) => covers(trip, day));

/** Most people free first, then earliest. */
export const rankWindows = (frame: TripFrame, people: readonly Unavailable[]): TripWindow[] =>
  possibleTrips(frame)
    .map((trip) => ({ ...trip, freeCount: people.filter((person) => isFree(person, trip)).length }))
    .sort((a, b) => b.freeCount - a.freeCount);
