import type { ProblemParams } from '@workplace/domain/problems';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { serverUrl } from '@/constants/server';
import type { ServerClock } from './server-clock';

/** Why a call failed. Status 0 means that our server was not heard from. */
export interface Failure {
  status: number;
  code: string;
  message?: string;
  params?: ProblemParams;
  field?: string;
}

export type Reply<Data> = { data: Data; error?: undefined } | { data?: undefined; error: Failure };

/** Never throws. */
export type Send = <Data>(request: AxiosRequestConfig) => Promise<Reply<Data>>;

const NO_CONNECTION: Failure = { status: 0, code: 'no_connection' };
/** The device's own storage failed. */
export const NOT_SAVED: Failure = { status: 0, code: 'not_saved' };

interface Options {
  clock: ServerClock;
  token?: string;
  /** Hears of every reply: null for a success. */
  onReply?: (failure: Failure | null) => void;
}

export function createSend({ clock, token, onReply }: Options): Send {
  const client = create({ baseURL: serverUrl, timeout: 15_000, validateStatus: null });
  client.interceptors.request.use((request) => {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    // With no body, some of axios's adapters label a write as a form, which the server refuses.
    if (request.method !== 'get') request.data ??= {};
    return request;
  });

  function read<Data>({ status, headers, data }: AxiosResponse, sentAt: number): Reply<Data> {
    // Without our stamp, the reply is a proxy's or a Wi-Fi login page's, whatever its status says.
    const serverTime = Number(headers['x-server-time']);
    if (!serverTime) return { error: NO_CONNECTION };
    clock.observe(serverTime, sentAt, Date.now());
    return status < 300 ? { data } : { error: { code: 'server_error', ...data, status } };
  }

  return async <Data>(request: AxiosRequestConfig): Promise<Reply<Data>> => {
    const sentAt = Date.now();
    let reply: Reply<Data>;
    try {
      reply = read(await client.request(request), sentAt);
    } catch (error) {
      reply = { error: NO_CONNECTION };
      if (isAxiosError(error) && error.code === 'ERR_CANCELED') return reply;
    }
    onReply?.(reply.error ?? null);
    return reply;
  };
}
