import type { Person } from '@timeline/core/people/schemas';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { photoSource } from '@/api/photo-source';
import { usePairShades } from '@/theme/themed';
import { corner, typeface } from '@/theme/tokens';

export type Face = Pick<Person, 'displayName' | 'colourPairId' | 'photoUrl'>;

export function initialOf({ displayName }: Face): string {
  const [initial = ''] = splitGraphemes(displayName);
  return initial.toUpperCase();
}

export const initialSize = (avatarSize: number): number => Math.max(11, avatarSize * 0.4);

/** A person's photo over their initial and colour. Decoration only: put their name beside it. */
export function Avatar({ person, size = 40 }: { person: Face; size?: number }): ReactElement {
  const { solid, solidLabel } = usePairShades(person.colourPairId);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: solid }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: solidLabel, fontSize: initialSize(size) }]}
      >
        {initialOf(person)}
      </Text>
      {!!person.photoUrl && (
        <Image
          alt=""
          accessibilityLabel=""
          source={photoSource(person.photoUrl, size)}
          recyclingKey={person.photoUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: corner.round },
  initial: { fontFamily: typeface.strong, userSelect: 'none' },
});
