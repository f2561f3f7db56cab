import { routeStatuses, type BusRoute } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW } from '@/constants/routes';
import { useGo } from '@/hooks/use-go';
import { ReviewQueue } from '../_components/review-queue';

export default function AdminRoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <ReviewQueue<BusRoute>
      title={t('admin.screens.AdminRoutes')}
      url="/admin/routes"
      statuses={routeStatuses}
      add={{ label: t('catalogue.route.titles.add'), onPress: () => go.to('AdminRouteForm', NEW) }}
      row={({ id, name, stops, status }) => ({
        icon: 'git-branch-outline',
        title: name,
        lines: [stops.join(' · ')],
        onPress: status === 'active' ? () => go.to('AdminRouteForm', id) : undefined,
      })}
    />
  );
}
