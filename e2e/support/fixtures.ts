import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { Pool } from 'pg';

import { startPreviewServer } from '../../dev/scripts/preview-server';
import type { RelayProcess } from '../../dev/scripts/relay-process';
import {
  startTemporaryBackend,
  type TemporaryBackend,
  type TemporaryCameraOptions,
} from '../../dev/scripts/temporary-backend';
import { ConsoleMonitor } from './console-monitor';
import { createTestCamera, type TestCamera } from './test-camera';

interface WorkerFixtures {
  previewUrl: string;
  backend: TemporaryBackend;
}

interface TestFixtures {
  relay: RelayProcess;
  database: Pool;
  /** An online camera with no passages, not yet linked. */
  camera: TestCamera;
  createCamera: (options?: TemporaryCameraOptions) => Promise<TestCamera>;
  /** Opens a further phone, with storage of its own. `page` is the first. */
  createPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Any console error that matches no allowed pattern fails the test. */
  allowConsoleError: (pattern: RegExp) => void;
  consoleMonitor: ConsoleMonitor;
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

  backend: [
    async ({ previewUrl }, use) => {
      const backend = await startTemporaryBackend({
        environment: { SUNPOST_ALLOWED_ORIGINS: previewUrl },
      });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  relay: [
    async ({ backend }, use, testInfo) => {
      const logOffset = backend.relay.log.length;
      await use(backend.relay);
      backend.simulator.removeCameras();
      if (testInfo.status !== testInfo.expectedStatus) {
        const body = backend.relay.log.slice(logOffset);
        await testInfo.attach('relay.log', { body });
      }
      if (!backend.relay.pid) await backend.relay.start();
    },
    { auto: true },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  database: ({ backend }, use) => use(backend.database),

  createCamera: ({ backend }, use) =>
    use((options) => createTestCamera(backend, options)),

  camera: async ({ createCamera }, use) => use(await createCamera()),

  consoleMonitor: async ({}, use) => {
    const monitor = new ConsoleMonitor();
    await use(monitor);
    expect(monitor.getUnexpectedMessages(), 'console errors').toEqual([]);
  },

  allowConsoleError: ({ consoleMonitor }, use) =>
    use((pattern) => consoleMonitor.allow(pattern)),

  configurePhone: ({ relay, consoleMonitor }, use) =>
    use(async (context) => {
      consoleMonitor.attach(context);
      await context.addInitScript((sunpostRelayUrl) => {
        Object.assign(globalThis, { sunpostRelayUrl });
      }, relay.url);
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
