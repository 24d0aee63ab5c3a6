import { dayInWords } from '@timeline/core/day-words';
import { addDays, type Day } from '@timeline/core/days';
import { chapterAfter, chapterOn } from '@timeline/core/plans/chapters';
import type { OwnPlanList, Plan } from '@timeline/core/plans/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Aside } from '@/components/aside';
import { useToday } from '@/utils/use-today';

interface Props {
  before: readonly Plan[];
  after: OwnPlanList;
  chapter: Plan;
}

/** Says what saving a chapter does to the homes on either side of it. */
export function ChapterEffects({ before, after, chapter }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const facts = (plan: Plan, day: Day): { city: string; day: string } => ({
    city: after.places[plan.placeId]!.name,
    day: dayInWords(day, today),
  });
  const previous = chapterOn(after.plans, addDays(chapter.startDate, -1));
  const next = chapterAfter(after.plans, chapter.startDate);
  const nextAsItWas = before.find(({ id }) => id === next?.id);

  let sequel: 'untilNext' | 'goesBack' | 'movesBack' | 'backOn' = 'untilNext';
  if (next?.returnsFromId === chapter.id)
    sequel = !nextAsItWas ? 'goesBack' : nextAsItWas.startDate === next.startDate ? 'backOn' : 'movesBack';

  return (
    <Card>
      {previous && (
        <Aside
          icon="log-out"
          tone="text"
          text={t('plans.chapter.endsHome', facts(previous, previous.endDate!))}
        />
      )}
      <Aside
        icon="home"
        tone="text"
        text={
          next
            ? t(`plans.chapter.${sequel}`, facts(next, next.startDate))
            : t('plans.chapter.open', facts(chapter, chapter.startDate))
        }
      />
    </Card>
  );
}
