import { base64 } from '@scure/base';
import type { Send } from './http';
import type { Vault } from './vault';

const OWN = 'photo';
const MOST_KEPT = 30;

/** Photos need the sign-in to fetch, and must stay out of the device's shared image cache. */
export class Photos {
  private readonly kept = new Map<string, Promise<string | null>>();

  constructor(
    private readonly send: Send,
    private readonly vault: Pick<Vault, 'read' | 'write'>,
    private readonly ownUrl: () => string | null,
  ) {}

  /** A data URI, or null where it cannot be had now. */
  load(url: string): Promise<string | null> {
    const loading = this.kept.get(url) ?? this.fetch(url).catch(() => null);
    this.kept.set(url, loading);
    void loading.then((uri) => uri ?? this.kept.delete(url));
    const [oldest = ''] = this.kept.keys();
    if (this.kept.size > MOST_KEPT) this.kept.delete(oldest);
    return loading;
  }

  /** Only one's own is stored, for the credential to show with no signal. */
  private async fetch(url: string): Promise<string | null> {
    const stored = url === this.ownUrl() && (await this.vault.read<{ url: string; uri: string }>(OWN));
    if (stored && stored.url === url) return stored.uri;
    const { data } = await this.send<ArrayBuffer>({ url, responseType: 'arraybuffer' });
    if (!data) return null;
    const uri = `data:image/jpeg;base64,${base64.encode(new Uint8Array(data))}`;
    if (url === this.ownUrl()) this.vault.write(OWN, { url, uri }).catch(() => {});
    return uri;
  }
}
