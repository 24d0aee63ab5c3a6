import { type CalendarEvent, dayInUtc, eventDays } from '@timeline/core/calendar/events';
import { addDays, dayOnDevice, noonOn } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
// The newer API is a stub in Expo Go. This one works there and in store builds.
import { EntityTypes, EventStatus, getCalendarsAsync, getEventsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Android lists only events that lie wholly within the range asked for. iOS reads four years at most. */
const MARGIN_DAYS = 360;

export async function readDeviceEvents({ startDate, endDate }: Span): Promise<CalendarEvent[]> {
  const calendarIds = (await getCalendarsAsync(EntityTypes.EVENT)).map(({ id }) => id);
  if (calendarIds.length === 0) return [];
  const events = await getEventsAsync(
    calendarIds,
    noonOn(addDays(startDate, -MARGIN_DAYS)),
    noonOn(addDays(endDate, MARGIN_DAYS)),
  );
  return events
    .filter(({ status }) => status !== EventStatus.CANCELED)
    .map((event) => ({
      eventId: event.id,
      title: event.title ?? '',
      location: event.location ?? '',
      // Android keeps all-day events between UTC midnights, and iOS between local ones.
      ...eventDays(
        new Date(event.startDate),
        new Date(event.endDate),
        event.allDay && Platform.OS === 'android' ? dayInUtc : dayOnDevice,
      ),
    }));
}
