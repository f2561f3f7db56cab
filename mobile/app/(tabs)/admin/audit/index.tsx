import type { AuditEntry } from '@workplace/domain/audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui/list-screen';
import { usePages } from '@/hooks/api/use-read';
import { useSiteFormat } from '@/hooks/use-site-time';

export default function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  return (
    <ListScreen
      title={t('admin.screens.Audit')}
      read={usePages<AuditEntry>('/admin/audit')}
      empty={{ icon: 'document-text-outline', title: t('admin.nothingHere'), text: t('audit.emptyHint') }}
      row={({ action, actor, about, at }) => ({
        icon: 'eye-outline',
        title: t(`audit.actions.${action}`),
        lines: [actor && t('audit.by', { name: actor }), about && t('audit.about', { name: about })],
        date: dayAndTime(at),
      })}
    />
  );
}
