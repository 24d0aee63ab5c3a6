import { LIMITS } from '@timeline/core/limits';
import { checkDraft, type TipDraft } from '@timeline/core/tips/pasted-drafts';
import type { Tip, Venue } from '@timeline/core/tips/schemas';
import { suggestVenues } from '@timeline/core/tips/suggestions';
import { venueKey } from '@timeline/core/tips/venue-key';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Aside } from '@/components/aside';
import { Chip, ChipRow } from '@/components/chip';
import { Icon } from '@/components/icon';
import { InlineError } from '@/components/inline-error';
import { Input } from '@/components/input';
import { ListRow } from '@/components/list-row';
import { RoundButton } from '@/components/round-button';
import { themed } from '@/theme/themed';
import { space } from '@/theme/tokens';
import { AgreementNote } from './agreement';
import { CategoryChips } from './category-chips';

interface Props {
  index: number;
  draft: TipDraft;
  venues: readonly Venue[];
  own: readonly Tip[];
  onChange: (index: number, fields: Partial<TipDraft>) => void;
}

/** One pasted line under review: a tick, what it will become, and a way to correct it. */
export function DraftRow({ index, draft, venues, own, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const [editing, setEditing] = useState(false);
  const { venueName, note, category, ticked, heading } = draft;
  const change = (fields: Partial<TipDraft>): void => onChange(index, fields);
  const key = venueKey(venueName);
  const problem = ticked ? checkDraft(draft) : undefined;
  const likeliest = useMemo(
    () => (key ? suggestVenues(venues, venueName).find((venue) => venue.friendCount > 0) : undefined),
    [venues, venueName, key],
  );
  const updates = own.some((tip) => tip.venueKey === key);

  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={ticked}
        title={venueName}
        subtitle={
          heading && !ticked
            ? t('tips.paste.heading')
            : [t(`tips.category.${category}`), note].filter(Boolean).join(' · ')
        }
        leading={
          <Icon name={ticked ? 'check-square' : 'square'} size={22} tone={ticked ? 'accent' : 'secondary'} />
        }
        onPress={() => change({ ticked: !ticked })}
        trailing={
          <RoundButton
            icon={editing ? 'chevron-up' : 'edit-2'}
            label={t('tips.paste.correct', { name: venueName })}
            aria-expanded={editing}
            onPress={() => setEditing(!editing)}
            style={styles.pencil}
          />
        }
      />
      {ticked && (problem || likeliest || updates) && (
        <View style={styles.remarks}>
          <InlineError message={problem} />
          {updates && <Aside icon="edit-2" text={t('tips.paste.updates')} />}
          {likeliest?.venueKey === key ? (
            <AgreementNote venue={likeliest} />
          ) : (
            likeliest && (
              <ChipRow>
                <Chip
                  icon="users"
                  label={t('tips.paste.useName', { name: likeliest.name })}
                  onPress={() =>
                    change({
                      venueName: likeliest.name,
                      category: category === 'other' ? likeliest.category : category,
                    })
                  }
                />
              </ChipRow>
            )
          )}
        </View>
      )}
      {editing && (
        <View style={styles.fields}>
          <Input
            label={t('tips.form.name')}
            value={venueName}
            onChangeText={(text) => change({ venueName: text })}
          />
          <CategoryChips value={category} onChange={(chosen) => change({ category: chosen })} />
          <Input
            multiline
            label={t('tips.form.note')}
            limit={LIMITS.tipNote}
            value={note}
            onChangeText={(text) => change({ note: text })}
          />
        </View>
      )}
    </View>
  );
}

const useLook = themed(() => ({
  pencil: { backgroundColor: 'transparent', marginRight: -space.s },
  remarks: {
    gap: space.xs,
    marginTop: -space.s,
    paddingLeft: 50,
    paddingRight: space.l,
    paddingBottom: space.m,
  },
  fields: { gap: space.m, padding: space.l, paddingTop: 0 },
}));
