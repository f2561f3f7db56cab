import { fatigueLevels } from '@workplace/domain/fatigue';
import { ADVICE_LIMIT, settingsInput, type Settings } from '@workplace/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { adviceSetting } from '@/components/fatigue/levels';
import { FormLines, FormNumber, FormText, type FieldProps } from '@/components/form/fields';
import { Form } from '@/components/form/form';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useSettings } from '@/hooks/auth/use-account';
import type { Reply } from '@/services/http';
import { settingsSaved } from '@/store/slices/session';
import { ThresholdPreview } from './_components/threshold-preview';

const phones = ['supervisorPhone', 'siteHealthPhone', 'emergencyPhone'] as const;

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { run } = useLiveWrite<Settings>();
  const field = (name: keyof Settings): FieldProps => ({
    name,
    ...t(`settings.fields.${name}`, { returnObjects: true }),
  });

  async function save(_: Settings, changed: Partial<Settings>): Promise<Reply<Settings> | null> {
    const reply = await run({ method: 'PATCH', url: '/admin/settings', data: changed });
    if (reply?.data) dispatch(settingsSaved(reply.data));
    return reply;
  }

  return (
    <Screen title={t('admin.screens.Settings')}>
      <Form schema={settingsInput} initial={useSettings()} submit={{ label: t('form.save') }} onSubmit={save}>
        <Card caption={t('settings.levels')}>
          <SideBySide>
            <FormNumber {...field('fatigueModerateMin')} />
            <FormNumber {...field('fatigueHighMin')} />
          </SideBySide>
          <ThresholdPreview />
          <FormNumber {...field('followUpReminderMinutes')} />
        </Card>
        <Card caption={t('settings.advice')}>
          {fatigueLevels.map((level) => (
            <FormText key={level} {...field(adviceSetting[level])} multiline limit={ADVICE_LIMIT} />
          ))}
        </Card>
        <Card caption={t('settings.phones')}>
          {phones.map((name) => (
            <FormText key={name} {...field(name)} optional inputMode="tel" />
          ))}
        </Card>
        <Card caption={t('settings.site')}>
          <FormText {...field('siteName')} />
          <FormText {...field('timeZone')} autoCapitalize="none" autoCorrect={false} />
          <FormLines {...field('checkpoints')} />
          <FormNumber {...field('credentialOfflineHours')} />
        </Card>
      </Form>
    </Screen>
  );
}
