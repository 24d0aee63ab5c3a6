import type { Friend, FriendList } from '@timeline/core/people/schemas';
import { matching } from '@/utils/matching';

type Entry =
  | { kind: 'incoming'; person: FriendList['incoming'][number] }
  | { kind: 'outgoing'; person: FriendList['outgoing'][number] }
  | { kind: 'friends'; person: Friend };

/** One line of the Friends list: a section's heading, or a person with their place in that section. */
export type FriendLine = { key: string; count: number } & (
  { kind: 'heading'; section: Entry['kind'] } | (Entry & { index: number })
);

export function friendLines({ incoming, outgoing, friends }: FriendList, typed: string): FriendLine[] {
  const sections: Entry[][] = [
    incoming.map((person) => ({ kind: 'incoming', person })),
    outgoing.map((person) => ({ kind: 'outgoing', person })),
    friends.map((person) => ({ kind: 'friends', person })),
  ];
  return sections.flatMap((all): FriendLine[] => {
    const entries = matching(
      all,
      typed,
      ({ person }) => `${'displayName' in person ? person.displayName : ''} @${person.handle}`,
    );
    const count = entries.length;
    if (!entries[0]) return [];
    return [
      { kind: 'heading', section: entries[0].kind, key: entries[0].kind, count },
      ...entries.map((entry, index) => ({
        ...entry,
        key: `${entry.kind}-${entry.person.handle}`,
        index,
        count,
      })),
    ];
  });
}
