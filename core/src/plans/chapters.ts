import { addDays, type Day } from '../days';
import { byStartDate } from '../spans';
import type { Plan } from './schemas';

type Dated = Pick<Plan, 'kind' | 'startDate'>;

export const isChapter = (plan: Pick<Plan, 'kind'>): boolean => plan.kind === 'chapter';

export const chaptersOf = <P extends Dated>(plans: readonly P[]): P[] =>
  plans.filter(isChapter).sort(byStartDate);

/** The latest chapter begun by `day`. */
export const chapterOn = <P extends Dated>(plans: readonly P[], day: Day): P | undefined =>
  chaptersOf(plans)
    .filter((chapter) => chapter.startDate <= day)
    .pop();

export const chapterAfter = <P extends Dated>(plans: readonly P[], day: Day): P | undefined =>
  chaptersOf(plans).find((chapter) => chapter.startDate > day);

/** The chapter that this one's end date made, while it still follows directly. */
export function returnChapterOf(plans: readonly Plan[], chapter: Plan): Plan | undefined {
  const next = isChapter(chapter) ? chapterAfter(plans, chapter.startDate) : undefined;
  return next?.returnsFromId === chapter.id ? next : undefined;
}

/** Ends each chapter on the day before the next begins. Plans that need no change keep their identity. */
export function withChaptersTiled(plans: readonly Plan[]): Plan[] {
  const tiled = chaptersOf(plans).map((chapter, index, chapters) => {
    const next = chapters[index + 1];
    const endDate = next ? addDays(next.startDate, -1) : null;
    return endDate === chapter.endDate ? chapter : { ...chapter, endDate };
  });
  return [...tiled, ...plans.filter((plan) => !isChapter(plan))].sort(byStartDate);
}
