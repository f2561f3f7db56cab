import { MINUTE } from '@workplace/domain/site-time';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard, View } from 'react-native';
import { Locked } from '@/components/providers/locked';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { biometrics } from '@/services/biometrics';
import { useAppSelector } from '@/store';

/** A look at a message in the queue for the gate should not lock the credential away. */
const GRACE = MINUTE;

function LockScreen({ onUnlock }: { onUnlock(): void }): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    Keyboard.dismiss();
    biometrics.confirm().then(
      (passed) => passed && onUnlock(),
      () => {},
    );
  }, [attempt, onUnlock]);
  return (
    <View className="absolute inset-0 justify-center bg-navy">
      <View className="gap-3 p-6 column">
        <View className="items-center gap-2 pb-4">
          <Icon name="lock-closed" size={56} color={colors.white} />
          <Text role="heading" aria-level={1} variant="result" color="text-white" className="text-center">
            {t('unlock.locked')}
          </Text>
        </View>
        <Button
          kind="action"
          icon="finger-print"
          label={t('unlock.unlock')}
          onPress={() => setAttempt(attempt + 1)}
        />
        <Button kind="glass" label={t('profile.signOut')} onPress={signOut} />
      </View>
    </View>
  );
}

/** Covers the app and leaves it running, so that forms keep their text and notices still arrive. */
export function UnlockGate({ children }: { children: ReactNode }): ReactElement {
  const enabled = useAppSelector(({ device }) => device.biometricUnlock === true);
  const [locked, setLocked] = useState(enabled);
  const [unlock] = useState(() => () => setLocked(false));
  useEffect(() => {
    if (!enabled) return;
    let leftAt: number | undefined;
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt = Date.now();
      if (state !== 'active') return;
      if (leftAt !== undefined && Math.abs(Date.now() - leftAt) > GRACE) setLocked(true);
      leftAt = undefined;
    });
    return () => appState.remove();
  }, [enabled]);
  return (
    <Locked value={locked}>
      <View aria-hidden={locked} collapsable={false} className="flex-1">
        {children}
      </View>
      {locked && <LockScreen onUnlock={unlock} />}
    </Locked>
  );
}
