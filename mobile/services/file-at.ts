import { File } from 'expo-file-system';
import type { PickedFile } from './pick-file';

export function fileAt({ uri, name }: { uri: string; name?: string }): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
}
