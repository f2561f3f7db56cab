import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORTS = 'exports';

/** Hands a CSV to the share sheet, from the app’s private cache. The other app may read it later, so it stays. */
export async function saveCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** Removes exports, and the copies that the pickers make of people files and photos. */
export async function forgetFiles(): Promise<void> {
  for (const name of [EXPORTS, 'DocumentPicker', 'ImagePicker']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
