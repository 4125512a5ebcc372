import AxeBuilder from '@axe-core/playwright';
import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Login } from './server';

/** Creates a desktop browser for the web app. */
export async function createWeb(
  browser: Browser,
  serverUrl: string,
  options?: BrowserContextOptions,
) {
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width: 1280, height: 860 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce',
    ...options,
  });
  const page = await context.newPage();

  async function openPath(path: string) {
    await page.goto(`/web${path}`);
  }

  /** Gets the refresh cookie from the API; the sign-in form has a test of its own. */
  async function signIn({ email, password }: Login, path = '/') {
    await expect(
      await context.request.post('/auth/login', { data: { email, password, client: 'web' } }),
    ).toBeOK();
    await openPath(path);
  }

  return { page, openPath, signIn };
}

export type Web = Awaited<ReturnType<typeof createWeb>>;

export async function listAccessibilityViolations(page: Page) {
  // Injecting axe takes longer than running it, so a document gets its source only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? '/* loaded */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}
