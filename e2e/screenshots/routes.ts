import type { Page, Route } from '@playwright/test';

/** Answers a request with one of the relay's errors. */
export const fulfillWithError = (
  route: Route,
  status: number,
  code: string,
): Promise<void> => route.fulfill({ status, json: { code, message: code } });

/** Leaves the requests that match `url` unanswered. The returned function fails them, and all later ones. */
export const holdRequests = async (
  page: Page,
  url: RegExp,
): Promise<() => void> => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route(url, async (route) => {
    await failure;
    await fulfillWithError(route, 500, 'internal_error');
  });
  return failRequests;
};
