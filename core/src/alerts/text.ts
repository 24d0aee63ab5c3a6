import { dayInWords, spansInWords } from '../day-words';
import type { Place } from '../places/schemas';
import type { Span } from '../spans';
import type { CrossingLevel } from '../timeline/schemas';
import type { AlertText, AlertType } from './schemas';

const SPANS_NAMED = 3;

export interface CrossingFacts {
  friendName: string;
  myPlanId: string;
  level: CrossingLevel;
  bothHome: boolean;
  friendPlace: Place;
  spans: Span[];
}

export function crossingText({
  friendName,
  myPlanId,
  level,
  bothHome,
  friendPlace,
  spans,
}: CrossingFacts): AlertText {
  const where = level === 'city' ? friendPlace.name : friendPlace.country;
  const more = spans.length > SPANS_NAMED ? ' and later' : '';
  const when = bothHome
    ? `From ${dayInWords(spans[0]!.startDate)}`
    : spansInWords(spans.slice(0, SPANS_NAMED)) + more;
  return {
    title: `You and ${friendName} ${bothHome ? 'both live' : 'cross'} in ${where}`,
    body: level === 'city' ? when : `${when} · ${friendName} is in ${friendPlace.name}`,
    path: `/?plan=${myPlanId}`,
  };
}

/** For the owner of a crossing-only plan. It says nothing of the friend's own plan, which may be gone or hidden by now. */
export const disclosureText = (
  friendName: string,
  myPlanId: string,
  myPlace: Place,
  spans: Span[],
): AlertText => ({
  title: `${friendName} has been shown your ${myPlace.name} plan`,
  body: `Days shown because your plans crossed: ${spansInWords(spans)}`,
  path: `/?plan=${myPlanId}`,
});

export interface NoticeFacts {
  friendId: string;
  friendName: string;
  subjectId: string;
  /** A ping's words, a group's name or a proposal's title. */
  detail: string;
}

export const NOTICE_TEXTS: Record<Exclude<AlertType, 'crossing'>, (facts: NoticeFacts) => AlertText> = {
  ping: ({ friendId, friendName, detail }) => ({
    title: friendName,
    body: detail,
    path: `/friends/${friendId}`,
  }),
  friendRequest: ({ friendName }) => ({
    title: `${friendName} asked to be your friend`,
    body: 'They see none of your plans as a friend until you accept.',
    path: '/friends',
  }),
  friendAccepted: ({ friendId, friendName }) => ({
    title: `You and ${friendName} are friends`,
    body: 'They now have a row on your timeline.',
    path: `/friends/${friendId}`,
  }),
  joinRequest: ({ friendName, subjectId, detail }) => ({
    title: `${friendName} asked to join ${detail}`,
    body: 'Approve or decline the request.',
    path: `/groups/${subjectId}`,
  }),
  joinApproved: ({ subjectId, detail }) => ({
    title: `You joined ${detail}`,
    body: 'The group now has a tab on your timeline.',
    path: `/?group=${subjectId}`,
  }),
  tripProposed: ({ friendName, subjectId, detail }) => ({
    title: `${friendName} proposed ${detail}`,
    body: 'Mark the days you cannot do.',
    path: `/group-trips/${subjectId}`,
  }),
  tripConfirmed: ({ subjectId, detail }) => ({
    title: `${detail} has dates`,
    body: 'Accept to add it to your plans.',
    path: `/group-trips/${subjectId}`,
  }),
};
