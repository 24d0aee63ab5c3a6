import type { Group } from '@timeline/core/groups/schemas';
import type { Friend, Person } from '@timeline/core/people/schemas';
import { bondsToUser } from '@timeline/core/plans/sharing';
import type { Bond } from '@timeline/core/visibility/sight';
import { useMemo } from 'react';
import { useProfile } from '@/auth/profile';
import { useFriends } from '@/friends/use-friends';
import { useGroups } from '@/groups/use-groups';

interface Acquaintances {
  friends: Friend[];
  groups: Group[];
  /** Members of the user's groups who are not their friends. */
  groupMates: Person[];
  /** Those for whom the hide switch is on. */
  hiddenIds: string[];
  bondOf: (viewerId: string) => Bond;
}

/** Everyone who could see a plan of the user's. */
export function useAcquaintances(): Acquaintances {
  const { id: userId } = useProfile();
  const people = useFriends().data;
  const groupList = useGroups().data;
  return useMemo(() => {
    const { friends = [], hiddenIds = [], blocked = [] } = people ?? {};
    const groups = groupList?.groups ?? [];
    const mates = new Map(groups.flatMap(({ members }) => members.map((member) => [member.id, member])));
    for (const { id } of [...friends, ...blocked, { id: userId }]) mates.delete(id);
    const bondOf = bondsToUser({ userId, friends, hiddenIds, groups });
    return { friends, groups, groupMates: [...mates.values()], hiddenIds, bondOf };
  }, [people, groupList, userId]);
}
