import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { ToastHost } from './toast';

interface Props {
  label: string;
  /** Called for Escape, Android's back button and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

const useOpenIds = create<string[]>(() => []);

/** React Native for Web takes the dialog role from a covered modal but leaves it in the accessibility tree. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenIds.setState((ids) => [...ids, id], true);
    return () => useOpenIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useOpenIds((ids) => Platform.OS === 'web' && ids.slice(0, -1).includes(id));
}

/** A layer above everything, which holds the keyboard's and screen reader's focus. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const styles = useLook();
  const covered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={covered || undefined}
      onRequestClose={onClose}
    >
      {/* A browser's focus starts here, not on the first button, which may be one that deletes. */}
      <View {...(Platform.OS === 'web' && { tabIndex: -1 })} style={styles.layer}>
        {children}
      </View>
      {Platform.OS !== 'web' && <ToastHost />}
    </Modal>
  );
}

/** The area round a panel. Keyboards and screen readers pass it by and use the close button. */
export function Outside({ onPress }: { onPress: () => void }): ReactElement {
  return Platform.OS === 'web' ? (
    <View {...{ onClick: onPress }} style={StyleSheet.absoluteFill} />
  ) : (
    <Pressable aria-hidden onPress={onPress} style={StyleSheet.absoluteFill} />
  );
}

/** A panel in the middle of the window. `tall` gives it a fixed height, for a list. */
export function Dialog({
  tall,
  narrow,
  children,
  ...overlay
}: Props & { tall?: boolean; narrow?: boolean }): ReactElement {
  const styles = useLook();
  return (
    <Overlay {...overlay}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.centre}>
          <View style={[styles.panel, tall && styles.tall, narrow && styles.narrow]}>{children}</View>
          <Outside onPress={overlay.onClose} />
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useLook = themed((colours) => ({
  layer: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  scrim: { flex: 1, backgroundColor: colours.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: '100%',
    paddingTop: space.s,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: corner.sheet,
    backgroundColor: colours.page,
    boxShadow: colours.float,
  },
  tall: { height: 640 },
  narrow: { maxWidth: 400 },
}));
