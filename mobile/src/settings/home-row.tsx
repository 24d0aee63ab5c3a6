import { chapterOn } from '@timeline/core/plans/chapters';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useOwnPlans } from '@/plans/use-own-plans';
import { useToday } from '@/utils/use-today';

/** A home is a chapter, so it changes in the plan editor: a move keeps the old one as history, a correction does not. */
export function HomeRow(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const today = useToday();
  const { data } = useOwnPlans();
  const chapter = data && chapterOn(data.plans, today);
  const city = chapter && data.places[chapter.placeId]?.name;
  const edit = (path: Parameters<typeof router.push>[0]): void => {
    setOpen(false);
    router.push(path);
  };

  return (
    <>
      <ListRow icon="home" title={t('settings.home.title')} value={city} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('settings.home.title')}>
        <Card rows>
          <ListRow
            icon="truck"
            title={t('settings.home.move')}
            subtitle={t('settings.home.moveHint')}
            onPress={() => edit('/plans/new?kind=chapter')}
          />
          {chapter && !!city && (
            <ListRow
              icon="edit-2"
              title={t('settings.home.correct', { city })}
              subtitle={t('settings.home.correctHint')}
              onPress={() => edit(`/plans/${chapter.id}/edit`)}
            />
          )}
        </Card>
      </Sheet>
    </>
  );
}
