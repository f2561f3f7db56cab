import type { PickedFile } from './pick-file';

/** On the web, both pickers hand over the browser's own File. */
export function fileAt({ file }: { file?: File }): PickedFile | undefined {
  return file;
}
