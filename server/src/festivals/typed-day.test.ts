import { expect, test } from 'vitest';
import { typedDaySchema } from './typed-day';

test.each([
  ' 2029-07-14 ',
  '2029/7/14',
  '14.07.2029',
  '14/07/2029',
  '07/14/2029',
  '14 July 2029',
  'Jul 14, 2029',
])('%j is 14 July', (text) => expect(typedDaySchema.parse(text)).toBe('2029-07-14'));

test.each([
  ['01/05/2029', 'could be 2029-05-01 or 2029-01-05'],
  ['14/07/29', 'YYYY-MM-DD'],
  ['2029-02-30', 'YYYY-MM-DD'],
])('%j is refused with the reason', (text, reason) => {
  expect(typedDaySchema.safeParse(text).error.issues[0].message).toContain(reason);
});
