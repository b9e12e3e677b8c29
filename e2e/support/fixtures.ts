import { writeFile } from 'node:fs/promises';

import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { Pool } from 'pg';

import { LOOPBACK_ADDRESS } from '../../dev/scripts/http-server';
import { startPreviewServer } from '../../dev/scripts/preview-server';
import type { RelayProcess } from '../../dev/scripts/relay-process';
import {
  startTemporaryBackend,
  type TemporaryBackend,
  type TemporaryCameraOptions,
} from '../../dev/scripts/temporary-backend';
import { ConsoleMonitor } from './console-monitor';
import { SecretMonitor } from './secret-monitor';
import { createTestCamera, type TestCamera } from './test-camera';

interface WorkerFixtures {
  previewUrl: string;
  /** Overridden by the deployment checks, which put nginx in front of the relay. */
  proxyUrl: string | undefined;
  backend: TemporaryBackend;
}

export interface TestOptions {
  /** The types of console message that fail a test. */
  forbiddenConsoleTypes: string[];
}

interface TestFixtures extends TestOptions {
  relay: RelayProcess;
  database: Pool;
  /** An online camera with no passages, not yet linked. */
  camera: TestCamera;
  createCamera: (options?: TemporaryCameraOptions) => Promise<TestCamera>;
  /** Opens a further phone, with storage of its own. `page` is the first. */
  createPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Any forbidden console message that matches no allowed pattern fails the test. */
  allowConsoleError: (pattern: RegExp) => void;
  consoleMonitor: ConsoleMonitor;
  secretMonitor: SecretMonitor;
  configurePhone: (context: BrowserContext) => Promise<void>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  proxyUrl: [undefined, { scope: 'worker' }],

  backend: [
    async ({ previewUrl, proxyUrl }, use) => {
      const backend = await startTemporaryBackend({
        proxyUrl,
        environment: {
          RUST_LOG: 'info,sunpost_relay=trace',
          SUNPOST_ALLOWED_ORIGINS: previewUrl,
          SUNPOST_TRUSTED_PROXIES: proxyUrl ? LOOPBACK_ADDRESS : '',
        },
      });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  relay: [
    async ({ backend, secretMonitor }, use, testInfo) => {
      const logOffset = backend.relay.log.length;
      await use(backend.relay);
      backend.simulator.removeCameras();
      const log = backend.relay.log.slice(logOffset);
      expect(
        secretMonitor.findLeaks(log),
        "secrets in the relay's log",
      ).toEqual([]);
      if (testInfo.status !== testInfo.expectedStatus) {
        const path = testInfo.outputPath('relay.log');
        await writeFile(path, log);
        await testInfo.attach('relay.log', { path });
      }
      if (!backend.relay.pid) await backend.relay.start();
    },
    { auto: true },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  database: ({ backend }, use) => use(backend.database),

  createCamera: ({ backend, secretMonitor }, use) =>
    use(async (options) => {
      const camera = await backend.createCamera(options);
      secretMonitor.secrets.add(camera.activationCode);
      return createTestCamera(backend.database, camera);
    }),

  camera: async ({ createCamera }, use) => use(await createCamera()),

  forbiddenConsoleTypes: [['error'], { option: true }],

  consoleMonitor: async ({ forbiddenConsoleTypes }, use) => {
    const monitor = new ConsoleMonitor(forbiddenConsoleTypes);
    await use(monitor);
    expect(monitor.getUnexpectedMessages(), 'console messages').toEqual([]);
  },

  secretMonitor: ({}, use) => use(new SecretMonitor()),

  allowConsoleError: ({ consoleMonitor }, use) =>
    use((pattern) => consoleMonitor.allow(pattern)),

  configurePhone: ({ backend, consoleMonitor, secretMonitor }, use) =>
    use(async (context) => {
      consoleMonitor.attach(context);
      secretMonitor.attach(context);
      await context.addInitScript((sunpostRelayUrl) => {
        Object.assign(globalThis, { sunpostRelayUrl });
      }, backend.publicUrl);
    }),

  context: async ({ context, configurePhone }, use) => {
    await configurePhone(context);
    await use(context);
  },

  createPhone: async ({ browser, configurePhone }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await configurePhone(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
