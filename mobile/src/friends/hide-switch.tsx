import type { Person } from '@timeline/core/people/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReachable } from '@/api/reachability';
import { SwitchRow } from '@/components/switch-row';
import { useIsWaiting } from '@/offline/edits';
import { setHidden } from './shields';

/** "Hide my trips from this person", for a friend or a member of a group. */
export function HideSwitch({ person, hidden }: { person: Person; hidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const reachable = useReachable();
  const waiting = useIsWaiting({ kind: 'hide', personId: person.id, name: person.displayName, on: hidden });
  return (
    <SwitchRow
      icon="eye-off"
      title={t('friends.profile.hide')}
      subtitle={t(waiting && !reachable ? 'offline.onceSynced' : 'friends.profile.hideHint')}
      value={hidden}
      onChange={(on) => void setHidden(person, on)}
    />
  );
}
