import { addDays, LAST_DAY } from '../days';
import { dayInWords } from '../day-words';
import { conflict, Refusal } from '../refusal';
import { chapterAfter, chapterOn, chaptersOf, returnChapterOf } from './chapters';
import type { Plan } from './schemas';

export interface ChapterContext {
  /** The id for a return chapter, should one be needed. */
  returnPlanId: string;
  cityName: (placeId: string) => string;
}

const homeAndAudience = ({
  placeId,
  countryCode,
  audience,
  selectedIds,
  groupIds,
  hiddenFrom,
  shownTo,
}: Plan): Partial<Plan> => ({
  placeId,
  countryCode,
  audience,
  selectedIds,
  groupIds,
  hiddenFrom,
  shownTo,
});

function newReturnChapter(home: Plan, from: Plan, id: string): Plan {
  const blank = { note: null, arrivalTime: null, flightNumber: null, source: 'manual' } as const;
  return { ...from, ...blank, ...homeAndAudience(home), id, returnsFromId: from.id, version: 0 };
}

/** Puts a chapter among the owner's plans, making, moving or dropping the return chapter that its end date asks for. */
export function withChapterPlaced(plans: readonly Plan[], chapter: Plan, context: ChapterContext): Plan[] {
  const stored = plans.find((plan) => plan.id === chapter.id);
  const endDate = chapter.endDate === LAST_DAY ? null : chapter.endDate;
  const oldReturn = stored && endDate ? returnChapterOf(plans, stored) : undefined;
  const others = plans.filter((plan) => plan !== stored && plan !== oldReturn);
  const refuse = (code: string, field: string, other: Plan, advice: string): Refusal => {
    const message = `Your ${context.cityName(other.placeId)} chapter starts on ${dayInWords(other.startDate)}. ${advice}`;
    return new Refusal(409, { code, field, message, planId: other.id });
  };

  const home = chapterOn(others, chapter.startDate);
  if (home?.startDate === chapter.startDate)
    throw refuse('chapter_same_start', 'startDate', home, 'Start this one on another day, or edit that one.');
  if (!endDate) return [...others, chapter];

  const startDate = addDays(endDate, 1);
  const next = chapterAfter(others, chapter.startDate);
  if (next && next.startDate < startDate)
    throw refuse('chapter_overlap', 'endDate', next, 'End this one before then, or move that one.');
  if (next?.startDate === startDate) return [...others, chapter];

  let back = oldReturn;
  if (!back) {
    if (!home) {
      const message =
        'There is no earlier home to go back to. Leave the end date out and add your next chapter instead.';
      throw conflict('no_previous_home', message, 'endDate');
    }
    back = newReturnChapter(home, chapter, context.returnPlanId);
  } else if (home && stored && home !== chapterOn(others, stored.startDate)) {
    back = { ...back, ...homeAndAudience(home) };
  }
  if (back !== oldReturn || back.startDate !== startDate)
    back = { ...back, startDate, version: back.version + 1, updatedAt: chapter.updatedAt };
  return [...others, chapter, back];
}

export function checkAChapterRemains(before: readonly Plan[], after: readonly Plan[]): void {
  if (chaptersOf(before).length > 0 && chaptersOf(after).length === 0)
    throw conflict('only_chapter', 'This is your only home. Edit it, or add another chapter first.');
}
