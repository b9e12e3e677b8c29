import type { Page } from '@playwright/test';

/** Sets the label that the preview sends when it links a camera. Call it before the first navigation. */
export const setPhoneLabel = async (
  page: Page,
  label: string,
): Promise<void> => {
  await page.addInitScript(
    (value) => localStorage.setItem('dev.phoneLabel', value),
    label,
  );
};
