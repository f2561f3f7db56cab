import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { NoticesOff } from '@/components/notices-off';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { noticeTopics, type NoticeTopic } from '@/constants/notice-kinds';
import { useUser } from '@/hooks/auth/use-account';
import { biometrics } from '@/services/biometrics';
import { useAppSelector } from '@/store';
import { remembered } from '@/store/slices/device';

export function NoticeSwitches(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { roles } = useUser();
  const muted = useAppSelector(({ device }) => device.muted);
  const topics = (Object.keys(noticeTopics) as NoticeTopic[]).filter((topic) =>
    roles.includes(noticeTopics[topic]),
  );
  if (topics.length === 0) return <NoticesOff />;
  return (
    <Card caption={t('profile.alerts')}>
      <NoticesOff />
      {topics.map((topic) => (
        <SwitchRow
          key={topic}
          label={t(`profile.topics.${topic}`)}
          value={!muted?.[topic]}
          onChange={(on) => dispatch(remembered({ muted: { ...muted, [topic]: !on } }))}
        />
      ))}
      <Text variant="small" color="text-muted">
        {t('profile.alertsHint')}
      </Text>
    </Card>
  );
}

export function UnlockSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const enabled = useAppSelector(({ device }) => device.biometricUnlock === true);
  const [available, setAvailable] = useState(false);
  useEffect(() => void biometrics.available().then(setAvailable, () => {}), []);

  // Turning it on takes one unlock, so that nobody locks themselves out.
  async function change(biometricUnlock: boolean): Promise<void> {
    if (!biometricUnlock || (await biometrics.confirm().catch(() => false)))
      dispatch(remembered({ biometricUnlock }));
  }
  if (!available && !enabled) return null;
  return (
    <Card>
      <SwitchRow label={t('unlock.switch')} hint={t('unlock.switchHint')} value={enabled} onChange={change} />
    </Card>
  );
}
