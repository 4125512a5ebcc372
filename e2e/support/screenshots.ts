import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from './locations';
import type { Phone } from './phone';
import { listAccessibilityViolations, type Web } from './web';

const MIN_TARGET_SIZE = 48;
const MAX_CAPTURE_ATTEMPTS = 5;
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const TABLET_VIEWPORT = { width: 820, height: 1100 };
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? 'light,dark,es,narrow,es-narrow').split(',');

interface CaptureTarget {
  page: Page;
  fileStem: string;
  isFullPage: boolean;
  narrowViewport: { width: number; height: number };
  setLanguage: (language: string) => Promise<unknown>;
  /** Runs after each capture, while its variant is still applied. */
  checkVariant?: (variant: string) => Promise<void>;
}

/** Captures until two consecutive images are equal, so that no layout change is in progress. */
async function saveScreenshot(page: Page, filePath: string, fullPage: boolean) {
  // A full-page capture of a scrolled page misplaces fixed elements.
  await page.evaluate(() => window.scrollTo(0, 0));
  let image = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled', fullPage });
    if (image.equals(previousImage)) {
      break;
    }
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, image);
}

async function saveVariants(target: CaptureTarget) {
  const { page, fileStem, isFullPage, narrowViewport, setLanguage, checkVariant } = target;
  const viewport = page.viewportSize();
  const variantSwitches = {
    light: async () => undefined,
    dark: isEnabled => page.emulateMedia({ colorScheme: isEnabled ? 'dark' : 'light' }),
    es: isEnabled => setLanguage(isEnabled ? 'es' : 'en'),
    narrow: isEnabled => page.setViewportSize(isEnabled ? narrowViewport : viewport),
    'es-narrow': async isEnabled => {
      await variantSwitches.es(isEnabled);
      await variantSwitches.narrow(isEnabled);
    },
  };
  for (const variant of VARIANTS) {
    await variantSwitches[variant](true);
    await saveScreenshot(
      page,
      path.join(ROOT_DIRECTORY, 'screenshots', `${fileStem}.${variant}.png`),
      isFullPage,
    );
    await checkVariant?.(variant);
    await variantSwitches[variant](false);
  }
}

/** Lists the visible controls that lack a role, a label or a full-size touch target. */
function listControlViolations(page: Page) {
  return page.locator('[tabindex="0"], button, input, textarea').evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .flatMap(element => {
          const { width, height } = element.getBoundingClientRect();
          const label = element.getAttribute('aria-label') || element.innerText.trim();
          const description = label || element.outerHTML.slice(0, 120);
          return [
            !element.matches('[role], button, input, textarea') && `no role: ${description}`,
            !label && `no label: ${description}`,
            Math.round(Math.min(width, height)) < minSize &&
              `target of ${width} x ${height}: ${description}`,
          ].filter(Boolean);
        }),
    MIN_TARGET_SIZE,
  );
}

/** Saves the phone's screen and checks its controls, in every variant. */
export async function capturePhone(phone: Phone, name: string) {
  await saveVariants({
    page: phone.page,
    fileStem: `phone/${name}`,
    isFullPage: false,
    narrowViewport: SMALL_PHONE_VIEWPORT,
    setLanguage: language => phone.runCommand('setLanguage', language),
    checkVariant: async variant =>
      expect.soft(await listControlViolations(phone.page), `${name}.${variant}`).toEqual([]),
  });
}

/** Saves the web page in every variant, and checks it with axe. */
export async function captureWeb({ page }: Web, name: string, narrowViewport = TABLET_VIEWPORT) {
  await saveVariants({
    page,
    fileStem: `web/${name}`,
    // A full-page capture misplaces a dialog's overlay.
    isFullPage: (await page.getByRole('dialog').count()) === 0,
    narrowViewport,
    // The web app follows a language chosen in another tab.
    setLanguage: language =>
      page.evaluate(newValue => {
        localStorage.setItem('senda.language', newValue);
        window.dispatchEvent(new StorageEvent('storage', { key: 'senda.language', newValue }));
      }, language),
  });
  expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
}
