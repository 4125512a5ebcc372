import type { Locator, Page, Request } from '@playwright/test';
import { expect } from './fixtures';
import { captureWeb } from './screenshots';
import type { Web } from './web';

export const PHONE_VIEWPORT = { width: 360, height: 740 };

/** Not a 5xx status, which a query would retry for 3 s before it shows the error. */
const ERROR_RESPONSE = { status: 400, json: { code: 'simulated_error', message: 'Simulated' } };

type RequestFilter = (pathname: string, request: Request) => boolean;

/** Leaves the matching API requests pending, until `failRequests` answers them with an error. */
export async function interceptRequests(page: Page, isMatch: RequestFilter) {
  let failRequests: () => void;
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route(
    url => !url.pathname.startsWith('/web'),
    async (route, request) => {
      if (!isMatch(new URL(request.url()).pathname, request)) {
        return route.fallback();
      }
      await failure;
      return route.fulfill(ERROR_RESPONSE);
    },
  );
  return { failRequests, stopIntercepting: () => page.unrouteAll({ behavior: 'wait' }) };
}

/** Finds a button, link or menu item by its exact name. */
export function getControl(page: Page, name: string) {
  const options = { name, exact: true };
  return page
    .getByRole('button', options)
    .or(page.getByRole('link', options))
    .or(page.getByRole('menuitem', options));
}

export async function clickControls(page: Page, names: string[] = []) {
  for (const name of names) {
    await getControl(page, name).first().click();
  }
}

export async function waitForSkeleton(page: Page) {
  await expect(page.locator('.mantine-Skeleton-root').last()).toBeVisible();
}

export async function waitForContent(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeAttached();
  await expect(page.locator('[aria-busy="true"], [data-loading]')).toHaveCount(0);
}

interface QueryCapture {
  isMatch: RequestFilter;
  startQuery: () => Promise<unknown>;
  narrowViewport?: typeof PHONE_VIEWPORT;
}

/** Captures `name` loading and failed, then checks that "Try again" loads it. */
export async function captureQueryStates(web: Web, name: string, options: QueryCapture) {
  const { page } = web;
  const { failRequests, stopIntercepting } = await interceptRequests(page, options.isMatch);
  await options.startQuery();
  await waitForSkeleton(page);
  await captureWeb(web, `states/${name}-loading`, options.narrowViewport);

  failRequests();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton.last()).toBeVisible();
  await captureWeb(web, `states/${name}-error`, options.narrowViewport);

  await stopIntercepting();
  await retryButton.last().click();
  await expect(retryButton).toHaveCount(0);
  await waitForContent(page);
}

/** Submits a filled form, and captures `name` saving and failed. */
export async function captureSaveStates(
  web: Web,
  name: string,
  submitButton: Locator,
  narrowViewport?: typeof PHONE_VIEWPORT,
) {
  const { page } = web;
  const { failRequests, stopIntercepting } = await interceptRequests(
    page,
    (_pathname, request) => request.method() !== 'GET',
  );
  const pendingRequest = page.waitForRequest(request => request.method() !== 'GET');
  await submitButton.click();
  await pendingRequest;
  await captureWeb(web, `states/${name}-saving`, narrowViewport);

  failRequests();
  // On a slow machine the request times out during the capture.
  await expect(page.getByText(/went wrong|did not answer in time/).first()).toBeVisible();
  await captureWeb(web, `states/${name}-save-failed`, narrowViewport);
  await stopIntercepting();
}

export async function captureSuccessToast(web: Web, name: string, text: string) {
  const toast = web.page.locator('.mantine-Notification-root', { hasText: text });
  // A hovered toast does not close, so every variant has it.
  await toast.dispatchEvent('mouseover');
  await captureWeb(web, `states/${name}-saved`);
  await toast.getByRole('button').click();
  await expect(toast).toBeHidden();
}
