import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { PanelProps } from './bottom-panel';
import { Dialog } from './overlay';

/** The wide-screen form of `Sheet`. */
export function DialogPanel({ label, onClose, scroll, header, children }: PanelProps): ReactElement {
  return (
    <Dialog label={label} onClose={onClose} tall={!scroll}>
      {header}
      {scroll ? <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView> : children}
    </Dialog>
  );
}
