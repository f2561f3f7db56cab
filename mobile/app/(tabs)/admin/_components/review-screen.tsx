import type { Person } from '@workplace/domain/person';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonCard } from '@/components/person-card';
import { Card } from '@/components/ui/card';
import { FactRows, type Fact } from '@/components/ui/facts';
import { Loaded } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { useFreshRead } from '@/hooks/api/use-read';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useRouteId } from '@/hooks/use-go';
import type { Reply } from '@/services/http';
import type { Status } from '@/utils/status-pill';

interface Props<Item> {
  title: string;
  /** Of the queue. */
  url: string;
  facts(item: Item): Fact[];
  children(item: Item, decide: (decision: object) => Promise<Reply<unknown> | null>): ReactNode;
}

/** One item of a queue: whom it is from, its facts, and the decision. */
export function ReviewScreen<Item extends { status: Status; person: Person | null }>({
  title,
  url,
  facts,
  children,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const address = `${url}/${useRouteId()}`;
  const read = useFreshRead<Item>(address);
  const { run } = useLiveWrite();
  return (
    <Screen title={title} read={read}>
      <Loaded read={read}>
        {(item) => (
          <>
            {item.person && <PersonCard person={item.person} />}
            <Card>
              <FactRows facts={[...facts(item), [t('admin.status'), t(`status.${item.status}`)]]} />
            </Card>
            {children(item, (data) => run({ method: 'PATCH', url: address, data }))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
