import type { Person } from '@timeline/core/people/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { RoundButton } from '@/components/round-button';
import { useIsNarrow } from '@/theme/breakpoints';
import { space } from '@/theme/tokens';
import { PersonRow } from './person-row';

interface Answer {
  /** What a screen reader says, with the person's name. */
  spoken: string;
  busy: boolean;
  onPress: () => void;
}

interface Props {
  person: Person & { handle?: string };
  yes: Answer & { label: string };
  no: Answer;
  onPress?: () => void;
}

/** Someone who asks to be a friend or to join a group, with the two answers. */
export function AskerRow({ person, yes: { spoken, ...yes }, no, onPress }: Props): ReactElement {
  const narrow = useIsNarrow();
  const answers = (
    <>
      <Button small aria-label={spoken} {...yes} style={narrow && styles.wide} />
      <RoundButton icon="x" label={no.spoken} disabled={no.busy} onPress={no.onPress} />
    </>
  );
  return (
    <>
      <PersonRow person={person} onPress={onPress} trailing={!narrow && answers} />
      {narrow && <View style={styles.below}>{answers}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  below: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
  wide: { flex: 1 },
});
