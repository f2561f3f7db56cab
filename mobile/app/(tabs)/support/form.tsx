import { TICKET_LIMIT, ticketInput } from '@workplace/domain/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { Form } from '@/components/form/form';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useQueuedWrite } from '@/hooks/api/use-write';
import { useGo } from '@/hooks/use-go';

export default function TicketFormScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { run } = useQueuedWrite();
  return (
    <Screen title={t('support.add')}>
      <Form
        schema={ticketInput}
        initial={{ subject: '', body: '' }}
        submit={{ label: t('support.send') }}
        onSubmit={(body) =>
          run({
            kind: 'ticket',
            method: 'POST',
            url: '/tickets',
            body,
            entered: [
              [t('support.subject'), body.subject],
              [t('support.body'), body.body],
            ],
          })
        }
        onDone={() => go.to('Support')}
      >
        <Card>
          <FormText name="subject" label={t('support.subject')} />
          <FormText
            name="body"
            label={t('support.body')}
            hint={t('support.bodyHint')}
            multiline
            limit={TICKET_LIMIT}
          />
        </Card>
      </Form>
    </Screen>
  );
}
