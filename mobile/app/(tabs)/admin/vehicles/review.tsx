import { REASON_LIMIT } from '@workplace/domain/fields';
import { vehicleDecision, type OwnedVehicle } from '@workplace/domain/vehicle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoices } from '@/components/form/choice-fields';
import { FormText } from '@/components/form/fields';
import { Form } from '@/components/form/form';
import { Card } from '@/components/ui/card';
import { vehicleFacts } from '@/components/vehicle-content';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { ReviewScreen } from '../_components/review-screen';

export default function VehicleReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  return (
    <ReviewScreen<OwnedVehicle>
      title={t('review.vehicle')}
      url="/admin/vehicles"
      facts={(vehicle) => [...vehicleFacts(vehicle), [t('review.sent'), dayAndTime(vehicle.updatedAt)]]}
    >
      {({ updatedAt, rejectReason }, decide) => (
        <Form
          schema={vehicleDecision}
          initial={{ updatedAt, rejectReason: rejectReason ?? '' }}
          submit={{ label: t('review.save') }}
          // The version now on screen, which is a newer one after a refusal.
          onSubmit={(decision) => decide({ ...decision, updatedAt })}
          onDone={go.back}
        >
          <Card>
            <FormChoices
              name="status"
              label={t('review.decision')}
              segmented
              options={(['approved', 'rejected'] as const).map((value) => ({
                value,
                label: t(`review.choices.${value}`),
              }))}
            />
            <FormText
              name="rejectReason"
              optional
              multiline
              limit={REASON_LIMIT}
              label={t('review.reason')}
              hint={t('review.rejectHint')}
            />
          </Card>
        </Form>
      )}
    </ReviewScreen>
  );
}
