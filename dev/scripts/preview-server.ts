import { execFileSync } from 'node:child_process';
import path from 'node:path';

import express from 'express';

import { type HttpServer, startHttpServer } from './http-server';
import { PROJECT_DIRECTORY } from './paths';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

/** Exports the dev entry, unless `SUNPOST_REUSE_PREVIEW` selects the last export. */
export const buildPreview = (): void => {
  if (process.env.SUNPOST_REUSE_PREVIEW) return;
  execFileSync('npm', ['run', 'build:preview'], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
};

/** Serves the export, with `index.html` for every route of the app. */
export const startPreviewServer = (): Promise<HttpServer> =>
  startHttpServer(
    express()
      .use(express.static(PREVIEW_DIRECTORY, { dotfiles: 'allow' }))
      .use((_request, response) =>
        response.sendFile('index.html', { root: PREVIEW_DIRECTORY }),
      ),
  );
