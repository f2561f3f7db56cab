import { deletionDecision, type DeletionRequest } from '@workplace/domain/deletion';
import { REASON_LIMIT } from '@workplace/domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { FormText } from '@/components/form/fields';
import { Form } from '@/components/form/form';
import { Card } from '@/components/ui/card';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { ReviewScreen } from '../_components/review-screen';

export default function DeletionReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  return (
    <ReviewScreen<DeletionRequest>
      title={t('outbox.kinds.deletion')}
      url="/admin/deletion-requests"
      facts={({ createdAt }) => [[t('review.sent'), dayAndTime(createdAt)]]}
    >
      {({ status }, decide) =>
        status === 'pending' && (
          <>
            <ConfirmButton
              icon="trash-outline"
              words={t('review.erase', { returnObjects: true })}
              onConfirm={() => decide({ status: 'done' })}
              onDone={go.back}
            />
            <Card caption={t('review.orRefuse')}>
              <Form
                schema={deletionDecision}
                initial={{ status: 'refused', reason: '' }}
                submit={{ label: t('review.refuse'), kind: 'secondary' }}
                onSubmit={decide}
                onDone={go.back}
              >
                <FormText
                  name="reason"
                  multiline
                  limit={REASON_LIMIT}
                  label={t('review.reason')}
                  hint={t('review.refuseHint')}
                />
              </Form>
            </Card>
          </>
        )
      }
    </ReviewScreen>
  );
}
