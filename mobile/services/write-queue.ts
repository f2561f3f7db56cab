import { SECOND } from '@workplace/domain/site-time';
import type { Failure, Reply, Send } from './http';

export type WriteKind =
  'declaration' | 'fatigue' | 'survey' | 'vehicle' | 'vehicle_removal' | 'ticket' | 'deletion';

export interface WriteRequest {
  kind: WriteKind;
  method: 'POST' | 'PATCH' | 'DELETE';
  url: string;
  body: object;
  /** The form's content in words, where `body` alone does not give them. */
  entered?: [label: string, value: string][];
}

/** As stored on the phone. A later format must go on reading this one. */
export interface QueuedWrite extends WriteRequest {
  version: 1;
  /** The Idempotency-Key of every attempt. */
  key: string;
  position: number;
  /** By the server's clock. */
  completedAt: number;
  /** Set once the server has refused it for good. */
  refusal?: Failure;
}

export interface QueueParts {
  disk: { save(write: QueuedWrite): Promise<void>; remove(write: QueuedWrite): Promise<void> };
  send: Send;
  now(): number;
  newKey(): string;
  onChange(writes: QueuedWrite[]): void;
  /** Finishes before the write leaves the disk, so that there is no moment with neither it nor its answer. */
  onDelivered(write: QueuedWrite, answer: unknown): Promise<void>;
}

const LONGEST_PAUSE = 30 * SECOND;

function isFinal({ status, code }: Failure): boolean {
  const signInLost = status === 401 || code === 'account_not_enabled';
  return status >= 400 && status < 500 && status !== 408 && status !== 429 && !signInLost;
}

/** Saves each write on the phone, then sends them in order, one at a time, until each is answered. */
export class WriteQueue {
  private sending = false;
  private stopped = false;
  private failures = 0;
  private pause: ReturnType<typeof setTimeout> | undefined;
  private lastChange: Promise<unknown> = Promise.resolve();
  private readonly watchers = new Map<string, (reply: Reply<unknown> | null) => void>();

  constructor(
    private readonly parts: QueueParts,
    private writes: QueuedWrite[],
  ) {
    this.show(writes);
  }

  /** Resolves once the write is on disk, and rejects if it could not be put there. */
  add(request: WriteRequest): Promise<QueuedWrite> {
    const { newKey, now } = this.parts;
    return this.append({ ...request, version: 1, key: newKey(), completedAt: now() });
  }

  /** The server's answer, or null if the write is still waiting after a failed attempt or `patience`. */
  answerTo(key: string, patience: number): Promise<Reply<unknown> | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.watchers.get(key)?.(null), patience);
      this.watchers.set(key, (reply) => {
        clearTimeout(timer);
        this.watchers.delete(key);
        resolve(reply);
      });
    });
  }

  /** Puts a refused write at the back of the queue. */
  async retry({ refusal: _, ...write }: QueuedWrite): Promise<void> {
    await this.append(write);
  }

  async discard(key: string): Promise<void> {
    const write = this.writes.find((each) => each.key === key);
    if (write) await this.parts.disk.remove(write);
    this.show(this.writes.filter((each) => each.key !== key));
  }

  /** Sends now, without waiting out a pause. */
  drain = (): void => {
    clearTimeout(this.pause);
    if (this.sending) return;
    this.sending = true;
    void this.sendAll();
  };

  stop(): void {
    this.stopped = true;
    clearTimeout(this.pause);
  }

  private show(writes: QueuedWrite[]): void {
    this.writes = [...writes].sort((a, b) => a.position - b.position);
    this.parts.onChange(this.writes);
  }

  private async store(write: QueuedWrite): Promise<void> {
    await this.parts.disk.save(write);
    this.show([...this.writes.filter(({ key }) => key !== write.key), write]);
  }

  /** One after another, so that a quick save cannot overtake a slow one. */
  private append(write: Omit<QueuedWrite, 'position'>): Promise<QueuedWrite> {
    const appended = this.lastChange.then(async () => {
      const placed = { ...write, position: (this.writes.at(-1)?.position ?? 0) + 1 };
      await this.store(placed);
      setTimeout(this.drain);
      return placed;
    });
    this.lastChange = appended.catch(() => {});
    return appended;
  }

  private next(): QueuedWrite | undefined {
    return this.stopped ? undefined : this.writes.find(({ refusal }) => !refusal);
  }

  private async sendAll(): Promise<void> {
    for (let write = this.next(); write; write = this.next()) {
      // A disk that fails is treated like a network that does: the write stays, and its key makes a repeat harmless.
      const settled = await this.attempt(write).catch(() => false);
      this.failures = settled ? 0 : this.failures + 1;
      if (!settled) break;
    }
    this.sending = false;
    if (!this.next()) return;
    for (const tell of [...this.watchers.values()]) tell(null);
    // Jitter keeps a whole shift's phones from coming back in step.
    const pause = Math.min(LONGEST_PAUSE, SECOND * 2 ** (this.failures - 1)) * (0.5 + Math.random() / 2);
    this.pause = setTimeout(this.drain, pause);
  }

  private async attempt(write: QueuedWrite): Promise<boolean> {
    const { key, kind, method, url, body, completedAt } = write;
    const dated = kind === 'declaration' || kind === 'fatigue';
    const data = dated
      ? { ...body, waitedSeconds: Math.max(0, this.parts.now() - completedAt) / SECOND }
      : body;
    const reply = await this.parts.send({ method, url, data, headers: { 'Idempotency-Key': key } });
    if (this.stopped || (reply.error && !isFinal(reply.error))) return false;

    if (!reply.error) {
      await this.parts.onDelivered(write, reply.data);
      await this.discard(key);
    } else if (this.writes.includes(write)) {
      await this.store({ ...write, refusal: reply.error });
    }
    this.watchers.get(key)?.(reply);
    return true;
  }
}
