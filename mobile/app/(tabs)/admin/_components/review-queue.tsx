import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/button';
import type { RowProps } from '@/components/ui/list-row';
import { ListScreen } from '@/components/ui/list-screen';
import { StatusTabs } from '@/components/ui/status-tabs';
import { usePages } from '@/hooks/api/use-read';
import type { Address } from '@/store/api';
import type { Status } from '@/utils/status-pill';

interface Props<Item> extends Address {
  title: string;
  /** The first is the one that needs work. */
  statuses: readonly [Status, ...Status[]];
  row(item: Item): RowProps;
  /** For records that admins make themselves. */
  add?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Further filters. */
  children?: ReactNode;
}

/** Every admin queue and catalogue: one list under tabs for its statuses. */
export function ReviewQueue<Item extends { id: string }>({
  title,
  url,
  params,
  statuses,
  row,
  add,
  children,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState(statuses[0]);
  const empty =
    status === statuses[0] && !add
      ? ({ icon: 'checkmark-done-outline', title: t('admin.nothingWaiting') } as const)
      : ({ icon: 'file-tray-outline', title: t('admin.nothingHere') } as const);
  return (
    <ListScreen title={title} read={usePages<Item>(url, { ...params, status })} row={row} empty={empty}>
      {add && <Button icon="add-circle-outline" {...add} />}
      {children}
      <StatusTabs statuses={statuses} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
