import type { BusRoute } from '@workplace/domain/booking';
import { dateInput } from '@workplace/domain/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { useEveryPage } from '@/hooks/api/use-read';

export function useRouteOptions(url: '/routes' | '/admin/routes'): Option<string>[] {
  const routes = useEveryPage<BusRoute>(url, url === '/routes' ? undefined : { status: 'active' }) ?? [];
  return routes.map(({ id, name }) => ({ value: id, label: name }));
}

/** The date and route pickers of a list of trips, and the query that they make. */
export function useTripFilter(
  routesUrl: Parameters<typeof useRouteOptions>[0],
  firstDate: string,
): { params: { date: string; routeId: string }; fields: ReactElement } {
  const { t } = useTranslation();
  const [date, setDate] = useState(firstDate);
  const [routeId, setRouteId] = useState('');
  const options = [{ value: '', label: t('buses.allRoutes') }, ...useRouteOptions(routesUrl)];
  return {
    // A browser's date field passes through years such as 0002 while one is typed.
    params: { date: dateInput.safeParse(date).data ?? '', routeId },
    fields: (
      <SideBySide>
        <DateField
          mode="date"
          clearable={!firstDate}
          label={t('buses.date')}
          value={date}
          onChange={setDate}
        />
        <SelectField label={t('buses.route')} options={options} value={routeId} onChange={setRouteId} />
      </SideBySide>
    ),
  };
}
