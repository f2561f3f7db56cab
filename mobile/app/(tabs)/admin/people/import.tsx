import { PEOPLE_FILE_LIMIT, type ImportReport } from '@workplace/domain/people-import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUpload } from '@/hooks/api/use-upload';
import { pickDocument, type PickedFile } from '@/services/pick-file';
import { failureText } from '@/utils/failure-text';

interface Outcome {
  file: PickedFile;
  dryRun: boolean;
  report: ImportReport;
}

function Report({ file, dryRun, report }: Outcome): ReactElement {
  const { t } = useTranslation();
  const { errors, errorCount, ignoredColumns } = report;
  return (
    <>
      {errorCount > 0 ? (
        <Callout
          tone="bad"
          title={t('peopleImport.errors', { count: errorCount })}
          text={t('peopleImport.errorsHint')}
        />
      ) : (
        <Callout
          tone={dryRun ? 'info' : 'good'}
          title={t(dryRun ? 'peopleImport.preview' : 'peopleImport.done')}
        />
      )}
      <Card>
        <Text variant="strong">{file.name}</Text>
        {errorCount === 0 && (
          <FactRows
            facts={(['created', 'updated', 'unchanged'] as const).map((name) => [
              t(`peopleImport.counts.${name}`),
              String(report[name]),
            ])}
          />
        )}
        {ignoredColumns.length > 0 && (
          <Text variant="detail" color="text-muted">
            {t('peopleImport.ignored', { columns: ignoredColumns.join(', ') })}
          </Text>
        )}
        {errors.map((error, index) => (
          <ListRow
            key={index}
            bare
            icon="warning"
            tone="bad"
            title={t(error.column ? 'peopleImport.cell' : 'peopleImport.row', {
              row: error.row,
              column: error.column ?? '',
            })}
            lines={[failureText(error)]}
          />
        ))}
        {errorCount > errors.length && (
          <Text>{t('peopleImport.more', { count: errorCount - errors.length })}</Text>
        )}
      </Card>
    </>
  );
}

export default function PeopleImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { run, busy, failure } = useUpload<ImportReport>(PEOPLE_FILE_LIMIT);
  const [outcome, setOutcome] = useState<Outcome>();
  const [percent, setPercent] = useState(0);

  async function send(file: PickedFile | undefined, dryRun: boolean): Promise<void> {
    if (!file) return;
    if (dryRun) setOutcome(undefined);
    setPercent(0);
    const reply = await run({
      url: '/admin/people/import',
      params: { dryRun },
      file,
      onUploadProgress: ({ progress = 0 }) => setPercent(Math.round(100 * progress)),
    });
    if (reply?.data) setOutcome({ file, dryRun, report: reply.data });
  }

  const ready = outcome?.dryRun && outcome.report.created + outcome.report.updated > 0;
  const step =
    percent < 100
      ? t('peopleImport.sending', { percent })
      : t(outcome ? 'peopleImport.saving' : 'peopleImport.checking');
  return (
    <Screen title={t('peopleImport.title')}>
      <Card>
        {!outcome && (
          <>
            <Text>{t('peopleImport.columns')}</Text>
            <Text variant="detail" color="text-muted">
              {t('peopleImport.rules')}
            </Text>
          </>
        )}
        <Button
          kind={outcome ? 'secondary' : 'primary'}
          icon="document-outline"
          label={t('peopleImport.choose')}
          busy={busy && !outcome}
          onPress={async () => send(await pickDocument(), true)}
        />
      </Card>
      {outcome && <Report {...outcome} />}
      {busy && (
        <Card>
          <Text role="status">{step}</Text>
          <ProgressBar label={step} value={percent} of={100} />
        </Card>
      )}
      <FailureCallout failure={failure} />
      {ready && (
        <Button label={t('peopleImport.confirm')} busy={busy} onPress={() => send(outcome.file, false)} />
      )}
    </Screen>
  );
}
