import { hiddenPeople, type Sharing } from '@timeline/core/plans/sharing';
import { useTranslation } from 'react-i18next';
import { useAcquaintances } from '../use-acquaintances';
import { namesInWords, peopleInWords } from '../words';

/** Who sees a plan and who is left out, in a few words each. */
export function useSharingWords(sharing: Sharing): {
  audience: string;
  hidden: string;
  chosenFriends: string;
} {
  const { t } = useTranslation();
  const { friends, groups, groupMates, hiddenIds } = useAcquaintances();
  const [hidden, selected] = [new Set(hiddenPeople(sharing, hiddenIds)), new Set(sharing.selectedIds)];
  const chosen = friends.filter(({ id }) => selected.has(id));
  const names = [
    ...groups.filter(({ id }) => sharing.groupIds.includes(id)).map(({ name }) => name),
    ...chosen.filter(({ id }) => !hidden.has(id)).map((friend) => peopleInWords([friend])),
  ];
  const nobodyChosen = sharing.selectedIds.length + sharing.groupIds.length === 0;
  return {
    audience:
      sharing.audience === 'selected'
        ? namesInWords(names) || t(nobodyChosen ? 'plans.sharing.onlyYou' : 'plans.sharing.selected')
        : t(`plans.sharing.${sharing.audience}`),
    hidden: peopleInWords([...friends, ...groupMates].filter(({ id }) => hidden.has(id))),
    chosenFriends: peopleInWords(chosen),
  };
}
