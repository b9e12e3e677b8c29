import dayjs from 'dayjs';

import { expect, getNotifications, linkCamera, test } from './support';

test('the control page emits a passage that reaches the phone', async ({
  page,
  camera,
  createPhone,
  backend,
}) => {
  await linkCamera(page, camera);
  const controlPage = await createPhone();
  await controlPage.goto(backend.simulator.url);

  await controlPage.getByRole('button', { name: 'Vehicle' }).click();

  await expect(getNotifications(page)).toContainText(/pickup|tractor/);
});

test('the control page lists the activation code', async ({
  page,
  camera,
  backend,
}) => {
  await page.goto(backend.simulator.url);

  const code = await page.getByRole('code').innerText();

  expect(code.replaceAll('-', '')).toBe(camera.activationCode);
});

test('the control page powers a camera off', async ({
  page,
  camera,
  backend,
}) => {
  await page.goto(backend.simulator.url);

  await page.getByRole('switch', { name: 'Power' }).click();

  await expect
    .poll(() => camera.getSnapshot())
    .toMatchObject({ isConnected: false });
});

test('a repeated history upload adds no passage', async ({ camera }) => {
  const end = new Date();
  const passages = await camera.uploadHistory(3, end);

  await camera.uploadHistory(3, end);

  expect(await camera.countPassages()).toBe(passages.length);
});

test('restamps only the queued passages that follow a clock reset', async ({
  camera,
  database,
}) => {
  await camera.setState({ hasNetwork: false });
  const beforeReset = await camera.emitPassage({ category: 'animal' });
  await camera.setClock(dayjs().subtract(1, 'hour').toDate());
  await camera.emitPassage({ category: 'person' });

  await camera.setState({ hasNetwork: true });

  const { rows } = await database.query<{ at: Date }>(
    'SELECT at FROM passages WHERE camera_id = $1 ORDER BY sequence',
    [camera.id],
  );
  expect(rows).toHaveLength(2);
  expect(rows[0]?.at).toEqual(new Date(beforeReset.at));
  expect(dayjs(rows[1]?.at).diff(beforeReset.at, 'minute')).toBe(0);
});

test('the control API answers a malformed body in JSON', async ({
  camera,
  backend,
}) => {
  const response = await fetch(
    `${backend.simulator.url}/api/cameras/${camera.id}`,
    {
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      body: '{',
    },
  );

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    message: expect.stringContaining('Malformed JSON'),
  });
});

test("reports the card's recordings, with one day of exactly 08:00 to 12:00", async ({
  camera,
  database,
}) => {
  const day = dayjs().subtract(3, 'day').startOf('day');

  await camera.uploadHistory(4);

  const { rows } = await database.query(
    'SELECT start_at, end_at FROM recording_segments WHERE camera_id = $1 ORDER BY start_at',
    [camera.id],
  );
  expect(rows[0]).toEqual({
    start_at: day.hour(8).toDate(),
    end_at: day.hour(12).toDate(),
  });
});
