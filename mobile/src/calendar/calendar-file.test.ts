import { suggestedDays, suggestionsFrom } from '@timeline/core/calendar/suggestions';
import { inTimeZone } from '@/testing/time-zone';
import { readCalendarFile } from './calendar-file';

const TODAY = '2027-03-01';
const TOKYO = `BEGIN:VTIMEZONE
TZID:Asia/Tokyo
BEGIN:STANDARD
DTSTART:19700101T000000
TZOFFSETFROM:+0900
TZOFFSETTO:+0900
END:STANDARD
END:VTIMEZONE`;

const event = (...lines) =>
  ['BEGIN:VEVENT', ...lines, 'UID:one', 'SUMMARY:Away', 'LOCATION:Oslo', 'END:VEVENT'].join('\r\n');
const calendar = (...parts) => ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');
const read = (text, size = text.length) =>
  readCalendarFile({ size, text: async () => text }, suggestedDays(TODAY));
const daysIn = async (text) =>
  suggestionsFrom((await read(text)).events, TODAY).map(
    ({ startDate, endDate }) => `${startDate} ${endDate}`,
  );

const THREE_DAYS = ['DTSTART;VALUE=DATE:20270310', 'DTEND;VALUE=DATE:20270313'];

inTimeZone('America/Los_Angeles');

test.each([
  ['dates', THREE_DAYS],
  ['dates with no VALUE', ['DTSTART:20270310', 'DTEND:20270313']],
  ['a duration', ['DTSTART;VALUE=DATE:20270310', 'DURATION:P3D']],
  ['a zone of its own', ['DTSTART;TZID=Asia/Tokyo:20270310T080000', 'DTEND;TZID=Asia/Tokyo:20270312T090000']],
  [
    'a zone that the file leaves out',
    ['DTSTART;TZID=Pacific/Auckland:20270310T080000', 'DTEND;TZID=Pacific/Auckland:20270312T090000'],
  ],
  ['UTC, read on the device’s clock', ['DTSTART:20270311T020000Z', 'DTEND:20270313T020000Z']],
  ['an end at midnight', ['DTSTART:20270310T090000', 'DTEND:20270313T000000']],
])('10 to 12 March given as %s', async (_, lines) => {
  expect(await daysIn(calendar(TOKYO, event(...lines)))).toEqual(['2027-03-10 2027-03-12']);
});

test('a repeating event gives each occurrence, less those removed, cancelled or moved', async () => {
  const changed = (was, ...lines) => event(`RECURRENCE-ID;VALUE=DATE:${was}`, ...lines);
  const text = calendar(
    changed('20270510', 'DTSTART;VALUE=DATE:20270520', 'DTEND;VALUE=DATE:20270522'),
    event(...THREE_DAYS, 'RRULE:FREQ=MONTHLY;COUNT=5', 'EXDATE;VALUE=DATE:20270410'),
    changed('20270610', 'DTSTART;VALUE=DATE:20270610', 'DTEND;VALUE=DATE:20270613', 'STATUS:CANCELLED'),
  );
  expect(await daysIn(text)).toEqual([
    '2027-03-10 2027-03-12',
    '2027-05-20 2027-05-21',
    '2027-07-10 2027-07-12',
  ]);
});

test('a rule with no end stops after two years, and extra dates count', async () => {
  const yearly = event('DTSTART;VALUE=DATE:19990310', 'DURATION:P2D', 'RRULE:FREQ=YEARLY');
  expect(await daysIn(calendar(yearly))).toEqual(['2027-03-10 2027-03-11', '2028-03-10 2028-03-11']);
  expect(await daysIn(calendar(event(...THREE_DAYS, 'RDATE;VALUE=DATE:20270901')))).toEqual([
    '2027-03-10 2027-03-12',
    '2027-09-01 2027-09-03',
  ]);
});

test.each(['\n', '\r', '  \r\n', '\r\n\r\n'])('lines may end in %j', async (ending) => {
  expect(await daysIn(calendar(event(...THREE_DAYS)).replaceAll('\r\n', ending))).toEqual([
    '2027-03-10 2027-03-12',
  ]);
});

test('folded and escaped text is put together, from every calendar in the file', async () => {
  const folded = event(...THREE_DAYS, 'LOCATION:Storgata 1\\,\\n9008 Tro', ' msø');
  const { events } = await read(calendar(event(...THREE_DAYS)) + calendar(folded));
  expect(events.map(({ location }) => location)).toEqual(['Oslo', 'Storgata 1,\n9008 Tromsø']);
});

test.each([
  ['no start', []],
  ['31 February', ['DTSTART;VALUE=DATE:20270231', 'DURATION:P3D']],
  ['a rule that never comes true', [...THREE_DAYS, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']],
  ['a rule for every second', [...THREE_DAYS, 'RRULE:FREQ=SECONDLY']],
])('an event with %s is named, and the others are kept', async (_, lines) => {
  const { events, unreadable } = await read(
    calendar(event('SUMMARY:Odd one', ...lines), event(...THREE_DAYS)),
  );
  expect([events.length, unreadable]).toEqual([1, ['Odd one']]);
});

test('a wrong, damaged or oversized file is refused with the reason', async () => {
  const good = calendar(event(...THREE_DAYS));
  await expect(read('PK\u0003\u0004')).rejects.toThrow('if your export is a .zip');
  await expect(read('')).rejects.toThrow('not a calendar file');
  await expect(read(good.slice(0, -30))).rejects.toThrow('damaged or cut short');
  await expect(read(good, 25_000_001)).rejects.toThrow('larger than 25 MB');
});
