import { useEffect, useState } from 'react';
import { useAppSelector } from '@/store';
import { useAccount } from './auth/use-account';

/** Undefined while it loads; null where there is none to show. */
export function usePhoto(url: string | null | undefined): string | null | undefined {
  const { photos } = useAccount();
  const online = useAppSelector(({ connection }) => connection.online);
  const [loaded, setLoaded] = useState<{ url: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    if (url) void photos.load(url).then((uri) => wanted && setLoaded({ url, uri }));
    return () => void (wanted = false);
  }, [photos, url, online]);
  if (!url) return null;
  // Never the last person's face beside this one's name.
  return loaded?.url === url ? loaded.uri : undefined;
}
