import { LIMITS } from '@timeline/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  base64: string;
}

/** Opens the system's picker, and shrinks the choice to the size the server keeps. Null if nothing was chosen. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets?.[0]) return null;
  const { uri, width, height } = assets[0];
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoSide)
    editing.resize(width > height ? { width: LIMITS.photoSide } : { height: LIMITS.photoSide });
  const saved = await (
    await editing.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  return { uri: saved.uri, base64: saved.base64! };
}
