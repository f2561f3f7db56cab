import { TICKET_LIMIT, ticketDecision, ticketStatuses, type OwnedTicket } from '@workplace/domain/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoices } from '@/components/form/choice-fields';
import { FormText } from '@/components/form/fields';
import { Form } from '@/components/form/form';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { ReviewScreen } from '../_components/review-screen';

export default function TicketReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  return (
    <ReviewScreen<OwnedTicket>
      title={t('outbox.kinds.ticket')}
      url="/admin/tickets"
      facts={({ subject, createdAt }) => [
        [t('support.subject'), subject],
        [t('review.sent'), dayAndTime(createdAt)],
      ]}
    >
      {({ body, reply, status }, decide) => (
        <Form
          schema={ticketDecision}
          initial={{ reply: reply ?? '', status: status === 'open' ? 'answered' : status }}
          submit={{ label: t('form.save') }}
          onSubmit={decide}
          onDone={go.back}
        >
          <Card caption={t('support.body')}>
            <Text selectable>{body}</Text>
          </Card>
          <Card>
            <FormText name="reply" optional multiline limit={TICKET_LIMIT} label={t('support.reply')} />
            <FormChoices
              name="status"
              label={t('review.markAs')}
              segmented
              options={ticketStatuses.map((value) => ({ value, label: t(`status.${value}`) }))}
            />
          </Card>
        </Form>
      )}
    </ReviewScreen>
  );
}
