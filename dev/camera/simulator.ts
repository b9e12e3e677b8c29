import path from 'node:path';

import express from 'express';

import { colors } from '../../src/helpers/theme';
import { startHttpServer } from '../scripts/http-server';
import { PROJECT_DIRECTORY } from '../scripts/paths';
import { CameraController } from './camera-controller';
import { createControlApi } from './control-api';
import { SCENE_DIRECTORY } from './scenes';
import { type CameraOptions, SimulatedCamera } from './simulated-camera';

interface SimulatorOptions {
  relayUrl: string;
  /** Receives a WAV file per push-to-talk utterance. */
  talkDirectory: string;
  /** Default: an ephemeral port. */
  port?: number;
  /** Handles `POST /api/reset`. Default: removes every camera. */
  onReset?: () => Promise<void>;
}

export interface Simulator {
  url: string;
  addCamera: (options: CameraOptions) => Promise<CameraController>;
  removeCameras: () => void;
  stop: () => Promise<void>;
}

const STATIC_DIRECTORIES = {
  '/': path.join(__dirname, 'control-page'),
  '/scenes': SCENE_DIRECTORY,
  '/brand': path.join(PROJECT_DIRECTORY, 'assets/brand'),
  '/fonts': path.join(
    PROJECT_DIRECTORY,
    'node_modules/@expo-google-fonts/inter',
  ),
};

const THEME_STYLESHEET = `:root { ${Object.entries(colors)
  .map(([name, value]) => `--${name}: ${value};`)
  .join(' ')} }`;

/** Serves the control page and its API on loopback. */
export const startSimulator = async ({
  relayUrl,
  talkDirectory,
  port,
  onReset,
}: SimulatorOptions): Promise<Simulator> => {
  const cameras = new Map<string, SimulatedCamera>();

  const removeCameras = () => {
    cameras.forEach((camera) => camera.setState({ isPoweredOn: false }));
    cameras.clear();
  };

  const app = express();
  for (const [urlPath, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(urlPath, express.static(directory));
  }
  app.use('/talk', express.static(talkDirectory));
  app.get('/theme.css', (_request, response) => {
    response.type('css').send(THEME_STYLESHEET);
  });
  app.use('/api/cameras', createControlApi(cameras));
  app.post('/api/reset', async (_request, response) => {
    removeCameras();
    await onReset?.();
    response.sendStatus(204);
  });
  const server = await startHttpServer(app, port);

  return {
    url: server.url,
    removeCameras,
    addCamera: async (options) => {
      const { credentials } = options;
      cameras.set(
        credentials.cameraId,
        new SimulatedCamera(relayUrl, talkDirectory, options),
      );
      const controller = new CameraController(server.url, credentials);
      await controller.waitUntilSynchronized();
      return controller;
    },
    stop: () => {
      removeCameras();
      return server.stop();
    },
  };
};
