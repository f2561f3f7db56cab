import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { useDeclarations, useReadiness } from '@/hooks/api/use-declarations';
import { useToday } from '@/hooks/use-site-time';
import { DeclarationForm } from './_components/declaration-form';
import { RecentDays } from './_components/recent-days';
import { ReminderCard } from './_components/reminder-card';
import { TodayResult } from './_components/today-result';

export default function PreAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const declarations = useDeclarations();
  const { read, filings, standing } = declarations;
  const readiness = useReadiness(declarations);
  const today = useToday();
  // Also set while a form is being sent, so that it stays in view until the server has had its say.
  const [formOpen, setFormOpen] = useState(false);

  const extras = (
    <>
      <RecentDays filings={filings} />
      <ReminderCard />
    </>
  );

  const referred = standing?.sent && standing.outcome === 'referred';
  if (readiness !== 'checking' && !referred && (formOpen || !standing)) {
    return (
      <DeclarationForm key={today} read={read} replacing={standing !== undefined} onOpenChange={setFormOpen}>
        {extras}
      </DeclarationForm>
    );
  }
  return (
    <Screen title={t('declaration.title')} read={read}>
      {standing ? (
        <TodayResult filing={standing} readiness={readiness} onUpdate={() => setFormOpen(true)} />
      ) : (
        <Spinner />
      )}
      {extras}
    </Screen>
  );
}
