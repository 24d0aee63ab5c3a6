// Stands in for expo-calendar/legacy, answering as each platform's native module does by its source.
import { Platform } from 'react-native';

const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

export const deviceCalendar = {
  permission: UNASKED,
  /** What the user will answer when asked. */
  allows: true,
  events: [] as { startDate: string; endDate: string }[],
  reset() {
    Object.assign(this, { permission: UNASKED, allows: true, events: [] });
  },
  grant() {
    this.permission = GRANTED;
  },
};

/** iOS runs from local midnight to 23:59:59 on the last day; Android from UTC midnight to the one after the last day. */
export function allDay(firstDay: string, lastDay: string) {
  const [start, end] =
    Platform.OS === 'ios'
      ? [new Date(`${firstDay}T00:00:00`), new Date(`${lastDay}T23:59:59`)]
      : [new Date(`${firstDay}T00:00:00Z`), new Date(`${lastDay}T24:00:00Z`)];
  return { allDay: true, startDate: start.toISOString(), endDate: end.toISOString() };
}

export const expoCalendar = {
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissionsAsync: async () => deviceCalendar.permission,
  requestCalendarPermissionsAsync: async () =>
    (deviceCalendar.permission = deviceCalendar.allows
      ? GRANTED
      : { status: 'denied', granted: false, canAskAgain: false }),
  async getCalendarsAsync(type?: string) {
    // With no type, iOS also needs the permission for reminders.
    if (!deviceCalendar.permission.granted || type !== 'event') throw new Error('Missing permission');
    return [{ id: 'personal' }];
  },
  getEventsAsync: async (_ids: string[], from: Date, to: Date) =>
    deviceCalendar.events.filter(({ startDate, endDate }) =>
      Platform.OS === 'android'
        ? new Date(startDate) >= from && new Date(endDate) <= to
        : new Date(endDate) >= from && new Date(startDate) <= to,
    ),
};
