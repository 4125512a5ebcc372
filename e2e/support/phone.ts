import { expect, type Browser, type BrowserContextOptions } from '@playwright/test';
import { METRO_URL, PREVIEW_BUNDLE_PATH } from './locations';
import type { Login } from './server';

/** Creates a phone: the app's preview in a browser context with storage of its own. */
export async function createPhone(
  browser: Browser,
  serverUrl: string,
  options?: BrowserContextOptions,
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce',
    ...options,
  });
  await context.route('**/dev/index.bundle*', route =>
    route.fulfill({ path: PREVIEW_BUNDLE_PATH, contentType: 'text/javascript; charset=utf-8' }),
  );
  const page = await context.newPage();

  /** Calls one of the preview's simulation controls. */
  async function runCommand(name: string, ...parameters: unknown[]) {
    await page.waitForFunction(() => window.sendaPreview);
    return page.evaluate(command => window.sendaPreview[command.name](...command.parameters), {
      name,
      parameters,
    });
  }

  async function openApp() {
    await page.goto(`${METRO_URL}/preview.html?frame=none&api=${serverUrl}`);
    await page.waitForFunction(() => window.sendaPreview);
  }

  async function submitSignIn({ email, password }: Login) {
    await openApp();
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in' }).click();
  }

  async function signIn(login: Login) {
    await submitSignIn(login);
    await expect(page.getByRole('tab').first()).toBeVisible();
  }

  return {
    page,
    runCommand,
    openApp,
    submitSignIn,
    signIn,
    restartApp: openApp,
    pressButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    setFlightMode: (isEnabled: boolean) => runCommand('setFlightMode', isEnabled),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
