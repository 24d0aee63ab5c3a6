import type { Person } from '@timeline/core/people/schemas';
import { flightInWords } from '@timeline/core/plans/arrival';
import type { NearMiss } from '@timeline/core/plans/company';
import { i18n } from '@/i18n/i18n';
import { dotted } from '@/utils/dotted';

const MOST_NAMES = 3;

/** "Ben", "Ben, Inês and Noor", or "Ben, Inês and 4 others". */
export function namesInWords(names: readonly string[]): string {
  const parts =
    names.length > MOST_NAMES
      ? [...names.slice(0, MOST_NAMES - 1), i18n.t('plans.others', { count: names.length - MOST_NAMES + 1 })]
      : [...names];
  const last = parts.pop() ?? '';
  return parts.length > 0 ? i18n.t('plans.and', { first: parts.join(', '), last }) : last;
}

export const peopleInWords = (people: readonly Person[]): string =>
  namesInWords(people.map(({ displayName }) => displayName.split(' ')[0]!));

export const arrivalInWords = (plan: { arrivalTime: string | null; flightNumber: string | null }): string =>
  dotted(
    plan.arrivalTime && i18n.t('plans.detail.arrives', { time: plan.arrivalTime }),
    plan.flightNumber && flightInWords(plan.flightNumber),
  );

/** One entry for each change of dates, naming everyone that it would meet. */
export function missesByChange(misses: readonly NearMiss[]): (NearMiss & { names: string })[] {
  const firsts = new Map(misses.map((miss) => [miss.day, miss]));
  return [...firsts.values()].map((miss) => ({
    ...miss,
    names: peopleInWords(misses.filter(({ day }) => day === miss.day).map(({ friend }) => friend)),
  }));
}
