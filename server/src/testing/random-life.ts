import { randomUUID } from 'node:crypto';
import { addDays } from '@timeline/core/days';
import type { Dice } from './dice';
import { CITY, type Member } from './server';

export const FEW_CITIES = [CITY.lisbon, CITY.porto, CITY.koeln, CITY.berlin];

export function randomDetails({ pick, some }: Dice, personIds: string[], groupIds: string[] = []) {
  return {
    placeId: pick(FEW_CITIES),
    audience: pick(['all', 'all', 'selected', 'crossing']),
    selectedIds: some(personIds, 2),
    groupIds: some(groupIds, 2),
    hiddenFrom: some(personIds, 5),
    shownTo: some(personIds, 4),
    note: pick([null, 'Wedding', 'Interview']),
    flightNumber: pick([null, 'TP541', 'LH1']),
    arrivalTime: pick([null, '09:30']),
  };
}

/** One thing that someone might do. It may be refused, but never with a server error. */
export async function randomStep(roll: Dice, people: Member[], groupIds: string[] = []) {
  const { below, pick } = roll;
  const me = pick(people);
  const other = pick(people.filter((person) => person !== me));
  const { plans } = await me.ok('GET', '/plans');
  const startDate = addDays('2027-03-01', below(40));
  const kind = pick(['trip', 'trip', 'festival', 'chapter']);
  const plan = {
    kind,
    startDate,
    endDate: kind === 'chapter' && below(2) ? null : addDays(startDate, below(9)),
    ...randomDetails(
      roll,
      people.map(({ id }) => id),
      groupIds,
    ),
  };
  const existing = `/plans/${pick<{ id: string }>(plans).id}`;
  const [method, path, body] = pick([
    ...Array(6).fill(['PUT', `/plans/${randomUUID()}`, plan]),
    ...Array(3).fill(['PUT', existing, plan]),
    ...Array(4).fill(['POST', '/friends/requests', { handle: other.handle }]),
    ['DELETE', existing],
    ['POST', `${existing}/exclusions`, { hiddenFrom: [other.id] }],
    ['PUT', `/friends/${other.id}/hide-trips`, { hidden: below(3) === 0 }],
    pick([
      ['DELETE', `/friends/${other.id}`],
      ['PUT', `/friends/${other.id}/block`],
      ['DELETE', `/friends/${other.id}/block`],
    ]),
    ['DELETE', `/friends/${other.id}/block`],
  ]);
  const answer = await me.call(method, path, body);
  if (answer.status >= 500) throw new Error(`${method} ${path} answered ${answer.status}`);
}
