import { accessEventSchema, confirmInput, scanInput } from '@workplace/domain/gate';
import type { Api } from '../../platform/api';
import { confirmScan, scan } from './service';

export function gateRoutes(api: Api): void {
  api.write(
    'POST',
    '/scan',
    'guard',
    {
      summary: 'Decide and record a scan; 200 for either verdict',
      body: scanInput,
      answer: accessEventSchema,
    },
    (call, { body }) => scan(api.services.site, call, body),
  );

  api.write(
    'POST',
    '/scan/:id/confirm',
    'guard',
    {
      summary: 'Confirm or correct the direction of one’s own scan',
      body: confirmInput,
      answer: accessEventSchema,
    },
    (call, { id, body }) => confirmScan(call, id, body.direction),
  );
}
