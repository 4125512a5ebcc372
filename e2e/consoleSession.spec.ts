import { gzipSync } from 'node:zlib';
import {
  confirmAuthenticator,
  createTotpCode,
  saveBackupCodes,
  submitSignIn,
} from './support/console';
import { expect, START_TIME, test } from './support/fixtures';
import { createSymptomPayload } from './support/symptoms';

const MAX_FIRST_PAGE_SCRIPT_BYTES = 300_000;

test('signing in returns to the requested page, and a reload keeps the session', async ({
  web,
  pharmacist,
}) => {
  const { page } = web;
  await web.openPath('/access-codes');

  await submitSignIn(page, pharmacist);
  await expect(page.getByRole('heading', { name: 'Access codes' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Access codes' })).toBeVisible();
  // Every JSON Web Token starts with "eyJ".
  expect(
    await page.evaluate(() => JSON.stringify([document.cookie, localStorage, sessionStorage])),
  ).not.toContain('eyJ');
});

test('a centre that requires authenticators asks for a code at each sign-in', async ({
  web,
  pharmacist,
  setClock,
}) => {
  const { page } = web;
  const laterTime = '2027-01-12T08:05:00+01:00';
  await web.signIn(pharmacist, '/centre/settings/security');
  await page.getByRole('switch', { name: 'authenticator code' }).press('Space');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
  const secret = await confirmAuthenticator(page, Date.parse(START_TIME));
  await saveBackupCodes(page);
  await page.getByRole('button', { name: pharmacist.name }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await page.waitForEvent('load');
  await setClock(laterTime);

  await submitSignIn(page, pharmacist);
  await page.getByLabel('Authenticator code').fill(createTotpCode(secret, Date.parse(laterTime)));
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Patients' })).toBeVisible();
});

test('the console locks after 30 idle minutes and keeps what was being typed', async ({
  web,
  patient,
  pharmacist,
}) => {
  const { page } = web;
  await page.clock.install();
  await web.signIn(pharmacist, `/patients/${patient.id}/care-team`);
  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByLabel('Allergies').fill('Penicillin');

  await page.clock.fastForward('30:10');
  await expect(page.getByRole('heading', { name: 'Senda is locked' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await page.locator('body').innerText()).not.toContain(patient.name);

  await page.getByLabel('Password').fill(pharmacist.password);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByRole('textbox', { name: 'Allergies' })).toHaveValue('Penicillin');
});

test('a locked console stays locked after a reload and sounds for a red alert', async ({
  web,
  patient,
  pharmacist,
}) => {
  const { page } = web;
  await page.addInitScript(() => {
    const startOscillator = OscillatorNode.prototype.start;
    OscillatorNode.prototype.start = function (startTime) {
      startOscillator.call(this, startTime);
      document.body.setAttribute('data-has-sounded', 'true');
    };
  });
  await web.signIn(pharmacist);
  await page.getByRole('button', { name: pharmacist.name }).click();
  await page.getByRole('menuitem', { name: 'Lock now' }).click();
  await page.reload();
  await page.getByRole('heading', { name: 'Senda is locked' }).click();

  await patient.api.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));

  await expect(page.getByRole('alert').filter({ hasText: '1 red alert' })).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-has-sounded', 'true');
  expect(await page.locator('body').innerText()).not.toContain(patient.name);
});

test('the Patient List loads at most 300 kB of gzipped script', async ({
  web,
  patient,
  pharmacist,
}) => {
  const scripts: Promise<Buffer>[] = [];
  web.page.on(
    'response',
    response => response.url().endsWith('.js') && scripts.push(response.body()),
  );

  await web.signIn(pharmacist);
  await expect(web.page.getByRole('link', { name: patient.name })).toBeVisible();

  const byteCount = (await Promise.all(scripts)).reduce(
    (total, script) => total + gzipSync(script).length,
    0,
  );
  console.log(`Patient List: ${byteCount} bytes of gzipped script`);
  expect(scripts.length).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_FIRST_PAGE_SCRIPT_BYTES);
});
