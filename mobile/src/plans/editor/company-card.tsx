import type { Place } from '@timeline/core/places/schemas';
import type { Plan } from '@timeline/core/plans/schemas';
import { type Span, spanOf } from '@timeline/core/spans';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Faces } from '@/components/faces';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Tappable } from '@/components/tappable';
import { haptics } from '@/theme/motion';
import { size, space } from '@/theme/tokens';
import { Aside } from '@/components/aside';
import { PresenceList } from '../presence-list';
import { useCompany } from '../use-company';
import { missesByChange, peopleInWords } from '../words';

const MOST_SUGGESTIONS = 2;

interface Props {
  plans: readonly Plan[];
  plan: Plan;
  place: Place;
  onMove: (field: keyof Span, day: string) => void;
}

/** Who will be there, and the small changes of date that would meet someone else. */
export function CompanyCard({ plans, plan, place, onMove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const company = useCompany(plans, plan, place);
  if (!company) return null;
  const { present, misses } = company;
  if (present.length + misses.length === 0) return <Aside icon="users" text={t('plans.company.nobody')} />;

  const [inCity = [], inCountry = []] = (['city', 'country'] as const).map((level) =>
    present.filter((presence) => presence.level === level).map(({ friend }) => friend),
  );
  const [title, subtitle] = [
    inCity.length > 0 && t('plans.company.there', { names: peopleInWords(inCity) }),
    inCountry.length > 0 &&
      t(inCity.length > 0 ? 'plans.company.alsoInCountry' : 'plans.company.inCountry', {
        names: peopleInWords(inCountry),
        country: place.country,
      }),
  ].filter((line) => line !== false);

  return (
    <>
      <Card rows aria-live="polite">
        {!!title && (
          <ListRow
            leading={<Faces people={inCity.length > 0 ? inCity : inCountry} size={32} />}
            title={title}
            subtitle={subtitle}
            onPress={() => setOpen(true)}
          />
        )}
        {missesByChange(misses)
          .slice(0, MOST_SUGGESTIONS)
          .map(({ field, day, days, names, friend }) => (
            <Tappable
              key={day}
              style={styles.miss}
              onPress={() => {
                haptics.choice();
                onMove(field, day);
              }}
            >
              <Faces people={[friend]} size={24} />
              <View style={styles.words}>
                <AppText size="secondary" weight="medium" tone="accent">
                  {t(`plans.company.${field}`, { count: days, names })}
                </AppText>
              </View>
              <Icon name="plus-circle" tone="accent" />
            </Tappable>
          ))}
      </Card>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('plans.company.title')}>
        <PresenceList people={present} span={spanOf(plan)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  miss: {
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
});
