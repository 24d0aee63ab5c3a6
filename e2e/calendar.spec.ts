import { addDays, dayOnDevice } from '@timeline/core/days';
import { expect, expectAccessible, test } from './support/fixtures';

const OSLO = '3143244';
const FIRST = addDays(dayOnDevice(new Date()), 30);

const event = (title, location, first, days) =>
  `BEGIN:VEVENT\r\nUID:${title}\r\nSUMMARY:${title}\r\nLOCATION:${location}\r\n` +
  `DTSTART;VALUE=DATE:${first.replaceAll('-', '')}\r\nDURATION:P${days}D\r\nEND:VEVENT\r\n`;
const CALENDAR = `BEGIN:VCALENDAR\r\nVERSION:2.0\r\n${[
  event('Surprise for Åse', 'Karl Johans gate 31\\, 0159 Oslo', FIRST, 3),
  event('Trade fair', 'Messe Frankfurt', addDays(FIRST, 10), 2),
  event('Dentist', 'Bonn', FIRST, 1),
].join('')}END:VCALENDAR\r\n`;

const button = (page, name) => page.getByRole('button', { name });

async function chooseFile(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a calendar|another) file/).click();
  await (
    await chooser
  ).setFiles({ name: 'calendar.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
}

test('a three-day event in Oslo becomes a trip only after yes, and only its location is sent', async ({
  person,
  visit,
}) => {
  const ana = await person();
  const trips = async () => (await ana.get('/plans')).plans.filter(({ kind }) => kind === 'trip');
  const page = await visit(ana, '/calendar', { timezoneId: 'America/Los_Angeles' });
  const sent = [];
  page.on('request', (request) => sent.push(`${decodeURI(request.url())} ${request.postData()}`));

  await chooseFile(page, 'Name,Date\nOslo,10 March');
  await expect(page.getByText(/^That is not a calendar file/)).toBeVisible();
  await chooseFile(page, CALENDAR);
  await expect(page.getByText('Oslo, Norway')).toBeVisible();
  await expect(button(page, /^Yes, add/)).toHaveCount(2);
  await expectAccessible(page);

  await button(page, /^No, skip Trade fair/).click();
  await button(page, /^Yes, add Surprise for Åse/).click();
  await button(page, /^Who sees this/).click();
  await page.getByRole('radio', { name: /^Only friends it crosses/ }).click();
  await button(page, 'Done').click();
  expect(await trips()).toEqual([]);
  await button(page, 'Save trip').click();

  await expect(page.getByText('No trips to suggest')).toBeVisible();
  expect(await trips()).toMatchObject([
    { placeId: OSLO, startDate: FIRST, endDate: addDays(FIRST, 2), audience: 'crossing', source: 'calendar' },
  ]);
  expect(sent.join('\n')).toContain('Karl Johans gate');
  expect(sent.join('\n')).not.toMatch(/Surprise|Trade fair|Dentist|Bonn/);

  await page.reload();
  await chooseFile(page, CALENDAR);
  await expect(page.getByText('No trips to suggest')).toBeVisible();
});
