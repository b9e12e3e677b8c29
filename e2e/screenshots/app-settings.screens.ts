import { expect, linkCamera, test } from '../support';
import { captureScreen } from './capture';

test('App Settings', async ({ page, camera, createCamera }) => {
  const riverCamera = await createCamera({ site: 'river' });
  await camera.emitPassage({ category: 'animal' });
  await riverCamera.emitPassage({ category: 'animal' });
  await linkCamera(page, camera, 'North field');
  await linkCamera(page, riverCamera, 'River');
  await page.evaluate(() =>
    localStorage.setItem('dev.permission.microphone', 'granted'),
  );

  await page.getByRole('button', { name: 'App Settings' }).click();

  await expect(page.getByText('Cameras · 2 of 10')).toBeVisible();
  await captureScreen(page, 'app-settings');
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown');

  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('rendering error', async ({ page, camera, allowConsoleError }) => {
  allowConsoleError(/injected rendering error/);
  await linkCamera(page, camera, 'North field');
  // Date formatting runs during the render of every screen with a camera.
  await page.evaluate(() => {
    Object.assign(Date.prototype, {
      getHours: () => {
        throw new Error('injected rendering error');
      },
    });
  });

  await camera.emitPassage({ category: 'person' });

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
