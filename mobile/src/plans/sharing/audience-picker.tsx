import { audienceSchema } from '@timeline/core/plans/schemas';
import { hiddenPeople, type Sharing, union, withHiddenPeople, without } from '@timeline/core/plans/sharing';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReachable } from '@/api/reachability';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chip';
import { ListRow } from '@/components/list-row';
import { PeoplePicker } from '@/components/people-picker';
import { Section } from '@/components/section';
import { haptics } from '@/theme/motion';
import { Aside } from '@/components/aside';
import { Tick } from '@/components/tick';
import { useAcquaintances } from '../use-acquaintances';
import { useSharingWords } from './use-sharing-words';

export interface AudienceProps {
  value: Sharing;
  onChange: (sharing: Sharing) => void;
  /** The plan's country, once it has one. */
  country?: string;
  /** Further rows, under "Hide from". */
  children?: ReactNode;
}

const ICONS = { all: 'users', selected: 'user-check', crossing: 'shuffle' } as const;

/** A plan's audience and exclusions, as a run of cards. */
export function AudiencePicker({ value, onChange, country, children }: AudienceProps): ReactElement {
  const { t } = useTranslation();
  const reachable = useReachable();
  const { friends, groups, groupMates, hiddenIds } = useAcquaintances();
  const words = useSharingWords(value);
  const [picking, setPicking] = useState<'chosen' | 'hidden'>();
  const close = (): void => setPicking(undefined);

  const hints = {
    all: t(groups.length > 0 ? 'plans.sharing.allHintGroups' : 'plans.sharing.allHint'),
    selected: t('plans.sharing.selectedHint'),
    crossing: t('plans.sharing.crossingHint', { country: country ?? t('plans.sharing.sameCountry') }),
  };
  const [switched, hidden] = [new Set(hiddenIds), hiddenPeople(value, hiddenIds)];
  const noteOn = (id: string): string | undefined =>
    switched.has(id) ? t('plans.sharing.switched') : undefined;
  const notedFriends = friends.map((friend) => ({ ...friend, note: noteOn(friend.id) }));
  const notedMates = groupMates.map((mate) => ({
    ...mate,
    note: noteOn(mate.id) ?? t('plans.sharing.groupMember'),
  }));

  return (
    <>
      <Card rows role="radiogroup" aria-label={t('plans.sharing.title')}>
        {audienceSchema.options.map((audience) => (
          <ListRow
            key={audience}
            role="radio"
            aria-checked={audience === value.audience}
            icon={ICONS[audience]}
            title={t(`plans.sharing.${audience}`)}
            subtitle={hints[audience]}
            mark={<Tick chosen={audience === value.audience} />}
            onPress={() => {
              haptics.choice();
              onChange({ ...value, audience });
            }}
          />
        ))}
      </Card>

      {value.audience === 'selected' && groups.length > 0 && (
        <Section title={t('plans.sharing.groups')}>
          <ChipRow>
            {groups.map(({ id, name }) => {
              const chosen = value.groupIds.includes(id);
              const groupIds = (chosen ? without : union)(value.groupIds, [id]);
              return (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  selected={chosen}
                  onPress={() => onChange({ ...value, groupIds })}
                />
              );
            })}
          </ChipRow>
        </Section>
      )}

      <Card rows>
        {value.audience === 'selected' && (
          <ListRow
            icon="user-plus"
            title={t('plans.sharing.friends')}
            value={words.chosenFriends || t('plans.sharing.nobody')}
            onPress={() => setPicking('chosen')}
          />
        )}
        <ListRow
          icon="eye-off"
          title={t('plans.sharing.hideFrom')}
          value={words.hidden || t('plans.sharing.nobody')}
          onPress={() => setPicking('hidden')}
        />
        {children}
      </Card>

      {(value.audience !== 'all' || !!words.hidden) && (
        <>
          <Aside icon="info" text={t('plans.sharing.blank')} />
          {!reachable && <Aside icon="wifi-off" text={t('offline.onceSynced')} />}
        </>
      )}

      <PeoplePicker
        open={picking === 'chosen'}
        onClose={close}
        title={t('plans.sharing.selected')}
        people={notedFriends}
        chosenIds={value.selectedIds}
        onChange={(selectedIds) => onChange({ ...value, selectedIds })}
      />
      <PeoplePicker
        open={picking === 'hidden'}
        onClose={close}
        title={t('plans.sharing.hideFrom')}
        people={[...notedFriends, ...notedMates]}
        chosenIds={hidden}
        onChange={(ids) => onChange(withHiddenPeople(value, ids, hiddenIds))}
      />
    </>
  );
}
