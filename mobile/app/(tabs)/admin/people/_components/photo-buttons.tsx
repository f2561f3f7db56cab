import { PHOTO_LIMIT, type User } from '@workplace/domain/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { Button } from '@/components/ui/button';
import { FailureCallout } from '@/components/ui/callout';
import { SideBySide } from '@/components/ui/side-by-side';
import { useUpload } from '@/hooks/api/use-upload';
import { useLiveWrite } from '@/hooks/api/use-write';
import { pickPhoto } from '@/services/pick-file';

export function PhotoButtons({ user: { id, photoUrl } }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const url = `/admin/people/${id}/photo`;
  const upload = useUpload(PHOTO_LIMIT);
  const { run } = useLiveWrite();

  async function choose(): Promise<void> {
    const file = await pickPhoto();
    if (file) await upload.run({ method: 'PUT', url, file });
  }
  return (
    <>
      <SideBySide>
        <Button
          kind="secondary"
          icon="image-outline"
          label={t(photoUrl ? 'people.changePhoto' : 'people.addPhoto')}
          busy={upload.busy}
          onPress={choose}
        />
        {photoUrl !== null && (
          <ConfirmButton
            icon="trash-outline"
            words={t('people.removePhoto', { returnObjects: true })}
            onConfirm={() => run({ method: 'DELETE', url })}
          />
        )}
      </SideBySide>
      <FailureCallout failure={upload.failure} />
    </>
  );
}
