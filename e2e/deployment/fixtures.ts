import getPort from 'get-port';

import { LOOPBACK_ADDRESS } from '../../dev/scripts/http-server';
import { test as base } from '../support';
import { type Nginx, startNginx } from './nginx';

/** Phones and cameras reach the relay only through nginx, over TLS. */
export const test = base.extend<object, { nginx: Nginx }>({
  proxyUrl: [
    async ({}, use) => use(`https://${LOOPBACK_ADDRESS}:${await getPort()}`),
    { scope: 'worker' },
  ],

  nginx: [
    async ({ backend }, use) => {
      const nginx = await startNginx(backend.publicUrl, backend.relay.url);
      await use(nginx);
      await nginx.stop();
    },
    { scope: 'worker', auto: true },
  ],
});
