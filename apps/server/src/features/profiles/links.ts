import { notFound } from '@car-meet-map/contract/errors';
import {
  getAndroidAssociation,
  getAppleAssociation,
  getDriverPage,
} from '@car-meet-map/contract/links';
import { isNotSuspended } from '../../policy/drivers.ts';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { sharePage } from '../share-page.ts';

const SHARE_PATHS = ['/u/*', '/m/*', '/r/*', '/c/*'];

/** The builds of the app that may open this server's links. */
export interface PhoneApps {
  appleAppId?: string;
  androidPackage: string;
  androidFingerprints?: string[];
}

/** Where a QR code leads: into the app if it is installed, and otherwise to a page. */
export function linksFeature({ db, publicUrl }: Context, apps: PhoneApps): Feature {
  return {
    endpoints: [
      handle(getDriverPage, async ({ params: { userId } }) => {
        const user = await db
          .selectFrom('users')
          .select('username')
          .where('id', '=', userId)
          .where(isNotSuspended())
          .executeTakeFirst();
        return sharePage(publicUrl, {
          path: `/u/${userId}`,
          found: Boolean(user?.username),
          indexed: false,
          title: user?.username ?? 'A driver',
          description: 'Open the app to add this driver as a friend.',
        });
      }),

      handle(getAppleAssociation, () => {
        if (!apps.appleAppId) throw notFound('file');
        const components = SHARE_PATHS.map((path) => ({ '/': path }));
        const details = [{ appIDs: [apps.appleAppId], components }];
        return { body: JSON.stringify({ applinks: { details } }) };
      }),

      handle(getAndroidAssociation, () => {
        if (!apps.androidFingerprints) throw notFound('file');
        const target = {
          namespace: 'android_app',
          package_name: apps.androidPackage,
          sha256_cert_fingerprints: apps.androidFingerprints,
        };
        const relation = ['delegate_permission/common.handle_all_urls'];
        return { body: JSON.stringify([{ relation, target }]) };
      }),
    ],
  };
}
