import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from '@playwright/test';
import { Server } from 'socket.io';

import { SimulatedCamera } from '../dev/camera/simulated-camera';
import { LOOPBACK_ADDRESS } from '../dev/scripts/http-server';

test('a state change during the handshake sends no second CONNECT', async ({}, testInfo) => {
  const httpServer = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const relay = new Server(httpServer, { path: '/cameras' });
  const pendingHandshakes: (() => void)[] = [];
  let reportCount = 0;
  relay
    .use((_socket, accept) => pendingHandshakes.push(accept))
    .on('connection', (socket) =>
      socket.on('status:report', () => (reportCount += 1)),
    );
  const camera = new SimulatedCamera(
    `http://${LOOPBACK_ADDRESS}:${port}`,
    testInfo.outputPath('talk'),
    {
      credentials: { cameraId: 'id', activationCode: '', cameraToken: '' },
      label: 'Test camera',
      site: 'north',
    },
  );

  try {
    await expect.poll(() => pendingHandshakes.length).toBe(1);
    camera.setState({ signal: 'weak' });
    pendingHandshakes[0]?.();

    // The report follows any second CONNECT on the same transport.
    await expect.poll(() => reportCount).toBe(1);
    expect(pendingHandshakes).toHaveLength(1);
  } finally {
    camera.setState({ isPoweredOn: false });
    await relay.close();
  }
});
