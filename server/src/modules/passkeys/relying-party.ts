import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import type { Api } from '../../platform/api';
import { found } from '../../platform/errors';

/** Where people reach the site, and which phone apps may use its passkeys. */
export interface SiteAddress {
  /** Without it, passkeys work at localhost only. */
  publicUrl?: string;
  appleAppIds?: string[];
  android?: { packageName: string; fingerprints: string[] };
}

export interface RelyingParty {
  id: string;
  origins: string[];
}

export function relyingParty(app: FastifyInstance, { publicUrl, android }: SiteAddress): RelyingParty {
  const port = (app.server.address() as AddressInfo | null)?.port ?? 80;
  const { hostname, origin } = new URL(publicUrl ?? `http://localhost:${port}`);
  // An Android app names itself by its signing certificate; an iOS app by the host, with no port.
  const apps = (android?.fingerprints ?? []).map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return { id: hostname, origins: [origin, `https://${hostname}`, ...apps] };
}

/** The files by which iOS and Android learn that an app belongs to this site. */
export function associationRoutes(api: Api, { appleAppIds: apps, android }: SiteAddress): void {
  api.open(
    'GET',
    '/.well-known/apple-app-site-association',
    {
      summary: 'The iOS apps that may use this site’s passkeys',
      answer: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
    },
    () => ({
      webcredentials: { apps: found(apps) },
    }),
  );

  api.open(
    'GET',
    '/.well-known/assetlinks.json',
    { summary: 'The Android app that may use this site’s passkeys', answer: z.array(z.looseObject({})) },
    () => {
      const { packageName, fingerprints } = found(android);
      return [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: packageName,
            sha256_cert_fingerprints: fingerprints,
          },
        },
      ];
    },
  );
}
