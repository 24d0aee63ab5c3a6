import { FlashList } from '@shopify/flash-list';
import type { Person } from '@timeline/core/people/schemas';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { haptics } from '@/theme/motion';
import { space } from '@/theme/tokens';
import { matching } from '@/utils/matching';
import { AppText } from './app-text';
import { Avatar } from './avatar';
import { Button } from './button';
import { SearchInput } from './input';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Tick } from './tick';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  people: readonly (Person & { handle?: string; note?: string })[];
  chosenIds: readonly string[];
  onChange: (ids: string[]) => void;
  /** One tap chooses one person and closes. */
  single?: boolean;
}

/** A searchable sheet for ticking people. Chosen ids that are not among `people` are kept. */
export function PeoplePicker({ open, title, ...list }: Props): ReactElement {
  return (
    <Sheet open={open} onClose={list.onClose} title={title} scroll={false}>
      <PeopleList {...list} />
    </Sheet>
  );
}

function PeopleList({
  people,
  chosenIds,
  onChange,
  onClose,
  single,
}: Omit<Props, 'open' | 'title'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const chosen = new Set(chosenIds);
  // Those chosen on opening come first, and rows stay put while they are ticked.
  const [chosenAtFirst] = useState(chosen);
  const ordered = [...people].sort(
    (a, b) => Number(chosenAtFirst.has(b.id)) - Number(chosenAtFirst.has(a.id)),
  );
  const shown = matching(
    ordered,
    useDeferredValue(typed),
    (person) => `${person.displayName} @${person.handle ?? ''}`,
  );

  const toggle = (id: string): void => {
    haptics.choice();
    if (single) onClose();
    onChange(single ? [id] : chosen.has(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]);
  };

  return (
    <>
      <SearchInput
        label={t('common.people.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <FlashList
        data={shown}
        extraData={chosenIds}
        keyExtractor={(person) => person.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText tone="secondary" centred style={styles.inset}>
            {t(people.length ? 'common.people.noMatch' : 'common.people.nobody')}
          </AppText>
        }
        renderItem={({ item: person }) => (
          <ListRow
            role={single ? 'radio' : 'checkbox'}
            aria-checked={chosen.has(person.id)}
            title={person.displayName}
            subtitle={person.note ?? (person.handle && `@${person.handle}`)}
            leading={<Avatar person={person} />}
            mark={<Tick chosen={chosen.has(person.id)} />}
            onPress={() => toggle(person.id)}
          />
        )}
      />
      {!single && (
        <View style={[styles.inset, styles.footer]}>
          <AppText size="secondary" tone="secondary">
            {t('common.people.chosen', { count: people.filter((person) => chosen.has(person.id)).length })}
          </AppText>
          <Button label={t('common.done')} onPress={onClose} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginTop: space.xs },
  list: { paddingHorizontal: space.xs, paddingVertical: space.s },
  inset: { paddingHorizontal: space.gutter, paddingVertical: space.m },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
