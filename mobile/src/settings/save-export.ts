import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const NAME = 'friends-timeline.json';

/** Offers the export to the share sheet. The file stays, since Android's receiver may read it after the sheet closes. */
export async function saveExport(json: string): Promise<void> {
  const file = new File(Paths.cache, NAME);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function discardExport(): void {
  const file = new File(Paths.cache, NAME);
  if (file.exists) file.delete();
}
