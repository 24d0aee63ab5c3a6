import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, type Face } from '@/components/avatar';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { RoundButton } from '@/components/round-button';
import { toast } from '@/components/toast';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';
import { type PickedPhoto, pickPhoto } from './pick-photo';

interface Props {
  person: Face;
  busy?: boolean;
  /** Null removes the photo. */
  onChange: (photo: PickedPhoto | null) => void;
}

export function PhotoChooser({ person, busy, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const choose = (): void =>
    void pickPhoto().then(
      (photo) => photo && onChange(photo),
      () => toast.error(t('photos.unreadable')),
    );
  return (
    <View style={styles.chooser}>
      {person.photoUrl || person.displayName ? (
        <Avatar person={person} size={FACE} />
      ) : (
        <View style={styles.blank}>
          <Icon name="user" size={28} tone="accent" />
        </View>
      )}
      <Button
        small
        kind="outlined"
        label={t(person.photoUrl ? 'photos.change' : 'photos.add')}
        busy={busy}
        onPress={choose}
        style={styles.button}
      />
      {!!person.photoUrl && (
        <RoundButton
          icon="trash-2"
          label={t('photos.remove')}
          disabled={busy}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const FACE = 64;

const useLook = themed((colours) => ({
  chooser: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  blank: {
    width: FACE,
    height: FACE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colours.accentTint,
  },
  button: { flexShrink: 1 },
}));
