import type { Page } from '@workplace/domain/fields';
import type { AccessEvent } from '@workplace/domain/gate';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accessRow } from '@/components/access-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/read-state';
import { Text } from '@/components/ui/text';
import { useRead } from '@/hooks/api/use-read';
import { useSiteFormat } from '@/hooks/use-site-time';

const SHOWN = 10;

/** Memoised, so that drawing a verdict does not wait for this list. */
export const RecentScans = memo(function RecentScans(): ReactElement {
  const { t } = useTranslation();
  const { time } = useSiteFormat();
  const read = useRead<Page<AccessEvent>>('/scans');
  return (
    <Card caption={t('gate.recent')}>
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="text-muted">{t('gate.noScans')}</Text>
          ) : (
            items
              .slice(0, SHOWN)
              .map((event) => <ListRow key={event.id} bare {...accessRow(event)} date={time(event.at)} />)
          )
        }
      </Loaded>
    </Card>
  );
});
