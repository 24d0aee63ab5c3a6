import { z } from 'zod';

const TYPED_TIME = /^(\d{1,2})(?:[:.h]?(\d{2})(?::00)?|h)?(?:([ap])\.?m?\.?)?$/;

/** "9:05", "0905", "9.05", "9h05" and "9:05 am" all become "09:05". Anything else is left to be refused. */
function tidyTime(typed: string): string {
  const match = TYPED_TIME.exec(typed.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return typed.trim();
  const [, hourText, minutes = '00', half] = match;
  let hour = Number(hourText);
  if (half) {
    if (hour < 1 || hour > 12) return typed;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

const TIME_HINT = 'Enter a time such as 14:05 or 2:05 pm.';

export const arrivalTimeSchema = z
  .string({ error: TIME_HINT })
  .max(40, { error: TIME_HINT, abort: true })
  .overwrite(tidyTime)
  .regex(/^(?:(?:[01]\d|2[0-3]):[0-5]\d)?$/, TIME_HINT);

const FLIGHT_HINT = 'Enter one flight number, such as TP 541.';

/** Stored without spaces, in capitals: "TP541". */
export const flightNumberSchema = z
  .string({ error: FLIGHT_HINT })
  .max(40, { error: FLIGHT_HINT, abort: true })
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s.‐‑–-]/g, ''),
  )
  .regex(/^(?:(?:[A-Z]{2,3}|[A-Z]\d|\d[A-Z])\d{1,4}[A-Z]?)?$/, FLIGHT_HINT);

/** "TP541" as it is printed on a boarding pass: "TP 541". */
export const flightInWords = (flightNumber: string): string => flightNumber.replace(/^([A-Z]{3}|..)/, '$1 ');
