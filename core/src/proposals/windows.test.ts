import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays } from '../days';
import { proposalInputSchema } from './schemas';
import { rankWindows } from './windows';

afterEach(() => vi.unstubAllEnvs());

const JUNE = { windowStart: '2027-06-01', windowEnd: '2027-06-10', lengthDays: 2 };

test('windows that hold someone’s busy day rank below those that suit everyone', () => {
  const ranked = rankWindows(JUNE, [null, ['2027-06-03'], []]);
  expect(ranked.map(({ startDate, freeCount }) => `${+startDate.slice(8)}:${freeCount}`).join(' ')).toBe(
    '1:3 4:3 5:3 6:3 7:3 8:3 9:3 2:2 3:2',
  );
  expect(ranked[6].endDate).toBe('2027-06-10');
});

test.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'America/Havana'])(
  'ranking agrees with a day-by-day count in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const offset = fc.nat(119);
    const people = fc.array(fc.option(fc.array(offset, { maxLength: 30 })), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(
        fc.nat(730),
        offset,
        fc.integer({ min: 1, max: 14 }),
        people,
        (first, last, lengthDays, busy) => {
          const day = (number) => addDays('2027-01-01', first + number);
          const expected = [];
          for (let freeCount = busy.length; freeCount >= 0; freeCount--)
            for (let start = 0; start + lengthDays - 1 <= last; start++)
              if (
                busy.filter((days) => (days ?? []).every((at) => at < start || at >= start + lengthDays))
                  .length === freeCount
              )
                expected.push({ startDate: day(start), endDate: day(start + lengthDays - 1), freeCount });
          expect(
            rankWindows(
              { windowStart: day(0), windowEnd: day(last), lengthDays },
              busy.map((days) => days && days.map(day)),
            ),
          ).toEqual(expected);
        },
      ),
      { seed: 7, numRuns: 60 },
    );
  },
);

test.each([
  [{ windowEnd: '2027-09-28' }, undefined],
  [{ windowEnd: '2027-09-29' }, 'windowEnd'],
  [{ windowEnd: '2027-05-31' }, 'windowEnd'],
  [{ windowStart: '2027-02-30' }, 'windowStart'],
  [{ lengthDays: 10 }, undefined],
  [{ lengthDays: 11 }, 'lengthDays'],
  [{ lengthDays: 15, windowEnd: '2027-07-31' }, 'lengthDays'],
  [{ lengthDays: 0 }, 'lengthDays'],
  [{ inviteeIds: [] }, 'inviteeIds'],
  [{ title: ' ' }, 'title'],
])('a proposal with %j is refused at %s', (change, field) => {
  const input = { title: 'Surf', ...JUNE, inviteeIds: [crypto.randomUUID()], ...change };
  expect(proposalInputSchema.safeParse(input).error?.issues[0].path[0]).toBe(field);
});
