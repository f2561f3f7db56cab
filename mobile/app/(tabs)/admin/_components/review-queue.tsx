import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/hooks/api/use-read';
import type { Status } from '@/utils/status-pill';
import type { RowProps } from './ui/list-row';
import { ListScreen } from './ui/list-screen';
import { StatusTabs } from './ui/status-tabs';

interface Props<Item> {
  title: string;
  url: string;
  /** The first is the one that needs work. */
  statuses: readonly [Status, ...Status[]];
  row(item: Item): RowProps;
}

/** Every admin queue: one list under tabs for its statuses. */
export function ReviewQueue<Item extends { id: string }>({
  title,
  url,
  statuses,
  row,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState(statuses[0]);
  const empty = {
    icon: 'checkmark-done-outline',
    title: t(status === statuses[0] ? 'admin.nothingWaiting' : 'admin.nothingHere'),
  } as const;
  return (
    <ListScreen title={title} read={usePages<Item>(url, { status })} row={row} empty={empty}>
      <StatusTabs statuses={statuses} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
