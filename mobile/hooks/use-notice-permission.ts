import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { alerts, type PermissionState } from '@/services/alerts';
import { useAccount } from './auth/use-account';

/** Undefined until it is known. Checked again on return, since it may have changed in the settings. */
export function useNoticePermission(): [PermissionState | undefined, () => Promise<PermissionState>] {
  const { push } = useAccount();
  const [state, setState] = useState<PermissionState>();
  useEffect(() => {
    const check = (): void => void push.permissionState().then(setState);
    check();
    const appState = AppState.addEventListener('change', check);
    return () => appState.remove();
  }, [push]);

  async function ask(): Promise<PermissionState> {
    const answer = await alerts.ask();
    setState(answer);
    return answer;
  }
  return [state, ask];
}
