import { MINUTE } from '@workplace/domain/site-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/hooks/api/use-write';
import { useAccount } from '@/hooks/auth/use-account';
import { saveCsv } from '@/services/saved-files';
import { NOT_SAVED } from '@/services/http';
import type { Address } from '@/store/api';
import { Button } from './ui/button';
import { FailureCallout } from './ui/callout';

export function ExportButton({ name, ...address }: Address & { name: string }): ReactElement {
  const { t } = useTranslation();
  const { send } = useAccount();
  const download = useWrite(async () => {
    const reply = await send<string>({ ...address, responseType: 'text', timeout: 5 * MINUTE });
    if (reply.error) return reply;
    // Reading the reply as text dropped the byte-order mark, by which spreadsheets know UTF-8.
    return saveCsv(`${name}.csv`, reply.data.replace(/^\uFEFF?/, '\uFEFF')).then(
      () => reply,
      () => ({ error: NOT_SAVED }),
    );
  });
  return (
    <>
      <Button
        kind="secondary"
        icon="download-outline"
        label={t('admin.exportCsv')}
        busy={download.busy}
        onPress={() => download.run(null)}
      />
      <FailureCallout failure={download.failure} />
    </>
  );
}
