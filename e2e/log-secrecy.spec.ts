import { expect, linkCamera, openLiveView, test } from './support';

// The `relay` fixture searches the log after every test. This one shows that the search works.
test('the relay logs a live session without its code or tokens', async ({
  page,
  camera,
  relay,
  secretMonitor,
}) => {
  await linkCamera(page, camera);
  const linkSecretCount = secretMonitor.secrets.size;

  await openLiveView(page);

  expect(relay.log).toContain('/live/{streamToken}/index.m3u8');
  expect(secretMonitor.findLeaks(relay.log)).toEqual([]);
  expect(
    secretMonitor.secrets.size,
    'secrets with the stream token',
  ).toBeGreaterThan(linkSecretCount);
  expect(
    secretMonitor.findLeaks(`${camera.activationCode} ${camera.cameraToken}`),
  ).toHaveLength(2);
});
