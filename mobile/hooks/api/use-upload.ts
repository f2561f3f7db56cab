import { sizeText } from '@workplace/domain/problems';
import { MINUTE } from '@workplace/domain/site-time';
import type { AxiosRequestConfig } from 'axios';
import type { PickedFile } from '@/services/pick-file';
import { useLiveSend, useWrite, type Write } from './use-write';

type Upload = AxiosRequestConfig & { file: PickedFile };

/** Sends a file as a request's body. One over `limit` bytes is refused before it is read. */
export function useUpload<Data>(limit: number): Write<Upload, Data> {
  const send = useLiveSend();
  return useWrite(async ({ file, ...request }: Upload) => {
    if (file.size > limit)
      return { error: { status: 413, code: 'too_large', params: { limit: sizeText(limit) } } };
    const data = await file.arrayBuffer().catch(() => null);
    if (!data) return { error: { status: 400, code: 'file_unreadable' } };
    return send<Data>({
      ...request,
      data,
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: 5 * MINUTE,
    });
  });
}
