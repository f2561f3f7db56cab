import { settingsFields, settingsInput } from '@workplace/domain/settings';
import { z } from 'zod';
import { prepared, query } from '../../db/query';
import { checked, type Api } from '../../platform/api';
import { changeSettings } from './service';

const siteRow = prepared(() => query.selectFrom('site').select('id'));

export function siteRoutes(api: Api, demo: boolean): void {
  const health = {
    summary: 'Whether the server is ready',
    answer: z.object({ ready: z.boolean(), demo: z.boolean() }),
  };
  api.open('GET', '/health', health, async () => {
    await api.services.store.read.first(siteRow({}));
    return { ready: true, demo };
  });

  const site = { summary: 'The settings that the app works by', answer: settingsFields };
  api.read('/site', 'signed-in', site, ({ settings }) => settings);
  api.read('/admin/settings', 'admin', site, ({ settings }) => settings);

  api.write(
    'PATCH',
    '/admin/settings',
    'admin',
    { summary: 'Change some of the settings', body: settingsFields.partial(), answer: settingsFields },
    ({ db }, { body }) => changeSettings(db, (current) => checked(settingsInput, { ...current, ...body })),
  );
}
