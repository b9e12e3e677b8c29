import type { CDPSession, Page } from '@playwright/test';

/** The insets of the phones that have these displays: with a notch and a home bar, and with a status bar only. */
const INSETS_BY_VIEWPORT: Record<string, object> = {
  '390x844': { top: 47, bottom: 34 },
  '844x390': { left: 47, right: 47, bottom: 21 },
  '320x568': { top: 20 },
};

// An override lasts as long as the session that set it.
const sessions = new WeakMap<Page, CDPSession>();

/** Gives `page` the safe area of a phone whose display has the size of its viewport. */
export const applySafeArea = async (page: Page): Promise<void> => {
  const { width, height } = page.viewportSize()!;
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: INSETS_BY_VIEWPORT[`${width}x${height}`] ?? {},
  });
};
