import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '@/theme/themed';
import { corner } from '@/theme/tokens';
import { Avatar, type Face } from './avatar';

const MOST = 3;

interface Props {
  people: readonly Face[];
  size?: number;
  /** The colour behind the faces, when it is not a card's. */
  ground?: string;
}

/** The first few of some people, overlapping. Say how many there are in words beside it. */
export function Faces({ people, size = 28, ground }: Props): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden style={styles.faces}>
      {people.slice(0, MOST).map((person, index) => (
        <View
          key={index}
          style={[
            styles.ring,
            { backgroundColor: ground ?? colours.card, marginLeft: index && -size * 0.36 },
          ]}
        >
          <Avatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: corner.round },
});
