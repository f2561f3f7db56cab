import { useEffect, useState } from 'react';
import { createSend, type Reply } from '@/services/http';
import { ServerClock } from '@/services/server-clock';

export const sendSignedOut = createSend({ clock: new ServerClock() });

export function requestCode(email: string): Promise<Reply<unknown>> {
  return sendSignedOut({ method: 'POST', url: '/auth/code/request', data: { email } });
}

/** Reads one of the demo site's routes, again when `turn` changes. On a real site it stays undefined. */
export function useDemoRead<Data>(url: string, turn = 0): Data | undefined {
  const [data, setData] = useState<Data>();
  useEffect(() => {
    void sendSignedOut<{ demo: boolean }>({ url: '/health' }).then(async (health) => {
      if (health.data?.demo) setData((await sendSignedOut<Data>({ url })).data);
    });
  }, [url, turn]);
  return data;
}
