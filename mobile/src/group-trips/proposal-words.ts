import { spanInWords } from '@timeline/core/day-words';
import type { Day } from '@timeline/core/days';
import type { ProposalSummary } from '@timeline/core/proposals/schemas';
import type { TFunction } from 'i18next';

/** The confirmed dates, or else "3 days within Tue 1 – Wed 30 Jun". */
export const datesInWords = (t: TFunction, proposal: ProposalSummary, today: Day): string =>
  proposal.confirmed
    ? spanInWords(proposal.confirmed, today)
    : t('groupTrips.frame', {
        length: t('plans.days', { count: proposal.lengthDays }),
        window: spanInWords({ startDate: proposal.windowStart, endDate: proposal.windowEnd }, today),
      });
