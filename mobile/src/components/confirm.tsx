import { Alert } from 'react-native';
import { i18n } from '@/i18n/i18n';

export interface Question {
  title: string;
  /** States the consequence. */
  message: string;
  /** The verb on the button that goes ahead. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

/** Asks with the platform's alert, and resolves to whether the user went ahead. */
export const confirm = ({ title, message, action, cancel, destructive }: Question): Promise<boolean> =>
  new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancel ?? i18n.t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  );

/** Only the web has to draw the question itself. */
export const ConfirmHost = (): null => null;
