import { credentialTokenSchema } from '@workplace/domain/credential';
import { instantInput } from '@workplace/domain/fields';
import { offlineBatchSchema } from '@workplace/domain/offline-batch';
import { z } from 'zod';
import type { Api } from '../../platform/api';
import { issueOfflineBatch, issueToken } from './service';

export function credentialRoutes(api: Api): void {
  const { site } = api.services;

  api.read(
    '/credential/token',
    'employee',
    {
      summary: 'The text of the QR code, good for 30 seconds',
      query: z.object({ startsAt: instantInput.transform(Date.parse).optional() }),
      answer: credentialTokenSchema,
    },
    (call, { query }) => issueToken(site, call, query.startsAt),
  );

  api.compute(
    '/credential/offline-batch',
    'employee',
    { summary: 'Signatures for each 30-second slot of the coming hours', answer: offlineBatchSchema },
    (call) => issueOfflineBatch(site, call),
  );
}
