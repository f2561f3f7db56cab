import type { Ticket } from '@workplace/domain/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { ListScreen } from '@/components/ui/list-screen';
import { Text } from '@/components/ui/text';
import { WaitingRows } from '@/components/waiting-rows';
import { usePages } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  return (
    <ListScreen
      title={t('support.title')}
      read={usePages<Ticket>('/tickets')}
      row={({ subject, body, status, reply, createdAt }) => ({
        icon: 'help-buoy-outline',
        title: subject,
        lines: [dayAndTime(createdAt)],
        pill: statusPill(status),
        children: (
          <>
            <Text variant="detail">{body}</Text>
            {reply && <Callout tone="info" icon="chatbubble" title={t('support.reply')} text={reply} />}
          </>
        ),
      })}
      empty={{ icon: 'help-buoy-outline', title: t('support.empty'), text: t('support.emptyHint') }}
    >
      <Button icon="add-circle-outline" label={t('support.add')} onPress={() => go.to('TicketForm')} />
      <WaitingRows kinds={['ticket']} />
    </ListScreen>
  );
}
