import { expect, test } from '@playwright/test';
import express from 'express';

import { createPassage } from '../dev/camera/capture';
import { PassageQueue } from '../dev/camera/passage-queue';
import { startHttpServer } from '../dev/scripts/http-server';

interface FirstResponse {
  status: number;
  /** An object is sent as JSON, and a string as HTML. */
  body: object | string;
}

/** Counts the requests that one passage takes, when every response after the first is the relay's 201. */
const countUploadAttempts = async ({ status, body }: FirstResponse) => {
  const passage = createPassage('north', new Date(), { category: 'person' });
  let attemptCount = 0;
  const server = await startHttpServer(
    express().post(
      '/passages',
      express.raw({ type: 'multipart/form-data', limit: '1mb' }),
      (_request, response) => {
        attemptCount += 1;
        if (attemptCount === 1) response.status(status).send(body);
        else response.status(201).send({ id: passage.id });
      },
    ),
  );
  const queue = new PassageQueue(server.url, 'token');
  try {
    queue.enqueue([passage]);
    queue.resume();
    await expect.poll(() => queue.length).toBe(0);
    return attemptCount;
  } finally {
    queue.pause();
    await server.stop();
  }
};

test('drops a passage that the relay refuses as invalid', async () => {
  expect(
    await countUploadAttempts({
      status: 422,
      body: { code: 'invalid_passage' },
    }),
  ).toBe(1);
});

test("repeats an upload after a proxy's HTML 200", async () => {
  expect(
    await countUploadAttempts({ status: 200, body: '<h1>Top up</h1>' }),
  ).toBe(2);
});

test("repeats an upload after a proxy's JSON error that has an `id`", async () => {
  expect(
    await countUploadAttempts({
      status: 502,
      body: { id: crypto.randomUUID() },
    }),
  ).toBe(2);
});
