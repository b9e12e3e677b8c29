import { expect, getVisibleText, linkCamera, test } from '../support';
import { setPhoneLabel } from '../support/phone-label';
import { captureScreen } from './capture';
import { fulfillWithError } from './routes';

test('Linked phones', async ({
  page,
  context,
  camera,
  relay,
  database,
  allowConsoleError,
}) => {
  allowConsoleError(/net::ERR_|WebSocket connection|status of 503/);
  for (const phoneLabel of ['Pixel 8', 'Galaxy XCover 7 Enterprise Edition']) {
    const data = { code: camera.activationCode, name: 'Field', phoneLabel };
    await page.request.post(`${relay.url}/cameras/link`, { data });
  }
  await database.query(
    "UPDATE links SET linked_at = now() - interval '40 days', last_used_at = now() - interval '3 days' WHERE camera_id = $1",
    [camera.id],
  );
  await setPhoneLabel(page, 'iPhone 15');
  await linkCamera(page, camera);
  await page.goto('/linked-phones');
  await expect(getVisibleText(page, 'This phone')).toBeVisible();
  await captureScreen(page, 'linked-phones');

  await page.getByRole('button', { name: 'Revoke Pixel 8' }).click();
  await captureScreen(page, 'linked-phones-revoke');

  await page.route('**/links/*', (route) =>
    fulfillWithError(route, 503, 'service_unavailable'),
  );
  await page.getByRole('button', { name: 'Revoke phone' }).click();
  await expect(page.getByText('The phone may still have access')).toBeVisible();
  await captureScreen(page, 'linked-phones-revoke-failed');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await captureScreen(page, 'linked-phones-offline');
});
