import { type CalendarEvent, dayInUtc, eventDays } from '@timeline/core/calendar/events';
import { SHORTEST_STAY_HOURS } from '@timeline/core/calendar/suggestions';
import { daySchema } from '@timeline/core/days';
import { LIMITS } from '@timeline/core/limits';
import { badInput } from '@timeline/core/refusal';
import type { Span } from '@timeline/core/spans';
import ICAL from 'ical.js';
import { i18n } from '@/i18n/i18n';

export interface CalendarFile {
  events: CalendarEvent[];
  /** The titles of events whose dates make no sense. */
  unreadable: string[];
}

/** Of one event: a century of weekends. */
const MOST_OCCURRENCES = 5_500;

// Accepts a date with no VALUE=DATE before it, which many booking sites write.
ICAL.design.strict = false;

const textOf = (component: ICAL.Component, name: string): string =>
  String(component.getFirstPropertyValue(name) ?? '');

/** An event with a zone of its own keeps that zone's days. One given in UTC takes the device's, as in a calendar app. */
function daysOf(start: ICAL.Time, end: ICAL.Time): ReturnType<typeof eventDays> {
  if (start.zone === ICAL.Timezone.utcTimezone) return eventDays(start.toJSDate(), end.toJSDate());
  const wallClock = (time: ICAL.Time): Date =>
    new Date(Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second));
  return eventDays(wallClock(start), wallClock(end), dayInUtc);
}

function occurrence({ component }: ICAL.Event, start: ICAL.Time, end: ICAL.Time): CalendarEvent[] {
  if (textOf(component, 'status').toUpperCase() === 'CANCELLED') return [];
  const [title, location] = [textOf(component, 'summary'), textOf(component, 'location')];
  return [{ eventId: textOf(component, 'uid') || title, title, location, ...daysOf(start, end) }];
}

/** The library rolls 31 February over into March, and can search for ever under a filtered daily rule. */
function checkDates(component: ICAL.Component): void {
  for (const property of component.getAllProperties()) {
    if (property.name === 'dtstart' || property.name === 'dtend')
      daySchema.parse(String(property.jCal[3]).slice(0, 10));
  }
  for (const property of component.getAllProperties('rrule')) {
    const { freq, parts } = property.getFirstValue() as ICAL.Recur;
    const isPlainDaily = freq === 'DAILY' && Object.keys(parts).length === 0;
    if (!isPlainDaily && !['WEEKLY', 'MONTHLY', 'YEARLY'].includes(freq))
      throw new RangeError('Repeats too often');
  }
}

function occurrencesOf(
  component: ICAL.Component,
  exceptions: ICAL.Component[],
  { endDate }: Span,
): CalendarEvent[] {
  if (!textOf(component, 'location')) return [];
  const event = new ICAL.Event(component, {
    exceptions: component.hasProperty('recurrence-id') ? [] : exceptions,
  });
  // Years of weekly meetings are not worth expanding.
  if (event.isRecurring() && event.duration.toSeconds() < SHORTEST_STAY_HOURS * 3_600) return [];
  checkDates(component);
  if (!event.isRecurring() || event.isRecurrenceException())
    return occurrence(event, event.startDate, event.endDate);

  // With extra dates and no rule, the library leaves out the first occurrence.
  const found = component.hasProperty('rrule') ? [] : occurrence(event, event.startDate, event.endDate);
  const starts = event.iterator();
  for (
    let start = starts.next(), count = 0;
    start && start.toString().slice(0, 10) <= endDate;
    start = starts.next()
  ) {
    if (++count > MOST_OCCURRENCES) throw new RangeError('Repeats too often');
    const details = event.getOccurrenceDetails(start);
    found.push(...occurrence(details.item, details.startDate, details.endDate));
  }
  return found;
}

/** The library takes "BEGIN:VEVENT " for some other thing. Before a folded line, the space belongs to the text. */
const tidied = (text: string): string =>
  text
    .trim()
    .split(/\r\n?|\n/)
    .map((line, index, lines) => (/^[ \t]/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');

function parseEvents(text: string): ICAL.Component[] {
  if (!/^BEGIN:VCALENDAR/i.test(text)) throw badInput('not_calendar', i18n.t('calendar.file.notCalendar'));
  try {
    const parsed = ICAL.parse(text);
    // A file may hold several calendars, one after another.
    const calendars: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
    return calendars.flatMap((calendar) => new ICAL.Component(calendar).getAllSubcomponents('vevent'));
  } catch (error) {
    const cause = (error as Error).message.slice(0, 120);
    throw badInput('damaged_calendar', i18n.t('calendar.file.damaged', { cause }));
  }
}

/** The events of an .ics file, with repeating ones written out up to the end of `days`. */
export async function readCalendarFile(file: Pick<Blob, 'size' | 'text'>, days: Span): Promise<CalendarFile> {
  const most = LIMITS.calendarFileMegabytes;
  if (file.size > most * 1e6)
    throw badInput('calendar_too_large', i18n.t('calendar.file.tooLarge', { most }));
  const components = parseEvents(tidied(await file.text()));

  const exceptions = new Map<string, ICAL.Component[]>();
  for (const component of components.filter((candidate) => candidate.hasProperty('recurrence-id'))) {
    const uid = textOf(component, 'uid');
    exceptions.set(uid, [...(exceptions.get(uid) ?? []), component]);
  }

  const unreadable: string[] = [];
  const events = components.flatMap((component) => {
    try {
      return occurrencesOf(component, exceptions.get(textOf(component, 'uid')) ?? [], days);
    } catch {
      unreadable.push(textOf(component, 'summary') || i18n.t('calendar.untitled'));
      return [];
    }
  });
  return { events, unreadable };
}
