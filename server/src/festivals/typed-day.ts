import { dayOnDevice, daySchema } from '@timeline/core/days';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

const ASK_FOR_ISO = 'Give a date as YYYY-MM-DD.';
const SPELLINGS = ['y-M-d', 'y/M/d', 'd.M.y', 'd/M/y', 'M/d/y', 'd MMMM y', 'MMMM d, y'];

function readingsOf(text: string): string[] {
  const dates = SPELLINGS.map((spelling) => parse(text, spelling, 0)).filter((date) => !Number.isNaN(+date));
  return [...new Set(dates.map(dayOnDevice))].filter((day) => daySchema.safeParse(day).success);
}

/** A date in any common spelling that can mean only one day. */
export const typedDaySchema = z.string({ error: ASK_FOR_ISO }).transform((input, { issues }) => {
  const readings = readingsOf(input.trim());
  if (readings.length === 1) return readings[0]!;
  const why = readings.length > 1 ? `It could be ${readings.join(' or ')}. ` : '';
  issues.push({ code: 'custom', input, message: why + ASK_FOR_ISO });
  return z.NEVER;
});
