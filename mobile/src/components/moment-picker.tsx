import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useScheme } from '@/theme/appearance';
import { useColours } from '@/theme/themed';
import { Button } from './button';
import { Sheet } from './sheet';

interface Props {
  title: string;
  mode: 'date' | 'time';
  initial: Date;
  minimumDate?: Date;
  onPick: (moment: Date) => void;
  onClose: () => void;
}

/** The platform's own picker: a dialog on Android, and in a sheet on iOS. */
export function MomentPicker({ title, initial, onPick, onClose, ...picker }: Props): ReactElement {
  const { t } = useTranslation();
  const scheme = useScheme();
  const colours = useColours();
  const [moment, setMoment] = useState(initial);
  const finish = (picked: Date): void => {
    onClose();
    onPick(picked);
  };

  if (Platform.OS === 'android')
    return (
      <DateTimePicker
        {...picker}
        value={moment}
        onValueChange={(_, picked) => finish(picked)}
        onDismiss={onClose}
      />
    );
  return (
    <Sheet open title={title} onClose={onClose}>
      <DateTimePicker
        {...picker}
        value={moment}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        accentColor={colours.accent}
        onValueChange={(_, picked) => setMoment(picked)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => finish(moment)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
