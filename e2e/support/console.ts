import { createHmac } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Login } from './server';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const TOTP_PERIOD_MS = 30_000;

/** RFC 6238, written apart from the server's library, as an authenticator app is. */
export function createTotpCode(base32Secret: string, timeMs: number) {
  const bits = [...base32Secret.replaceAll(' ', '')]
    .map(character => BASE32_ALPHABET.indexOf(character).toString(2).padStart(5, '0'))
    .join('');
  const key = Buffer.from(bits.match(/.{8}/g).map(byte => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(timeMs / TOTP_PERIOD_MS)));
  const digest = createHmac('sha1', key).update(counter).digest();
  const value = digest.readUInt32BE(digest[19] & 0xf) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, '0');
}

export async function submitSignIn(page: Page, { email, password }: Login) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function acceptInvitation(page: Page, code: string, { email, password }: Login) {
  await page.goto('/web/');
  await page.getByRole('link', { name: 'I have an invitation' }).click();
  await page.getByLabel('Invitation code').fill(code);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Returns the authenticator's secret. `timeMs` defaults to the real time. */
export async function confirmAuthenticator(page: Page, timeMs?: number) {
  const secret = await page.getByRole('group', { name: 'Setup key' }).innerText();
  await page.getByLabel('Authenticator code').fill(createTotpCode(secret, timeMs ?? Date.now()));
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('heading', { name: 'Save your backup codes' })).toBeVisible();
  return secret;
}

export async function saveBackupCodes(page: Page) {
  const backupCodes = await page
    .getByRole('list', { name: 'Backup codes' })
    .getByRole('listitem')
    .allInnerTexts();
  await page.getByLabel('I have saved them').check();
  await page.getByRole('button', { name: 'Continue' }).click();
  return backupCodes;
}

export async function fillNewPatient(
  page: Page,
  patient: { name: string; recordNumber: string; birthDate: string },
) {
  await page.getByRole('button', { name: 'New patient' }).click();
  const dialog = page.getByRole('dialog', { name: 'New patient' });
  await dialog.getByLabel('Full name').fill(patient.name);
  await dialog.getByLabel('Record number').fill(patient.recordNumber);
  await dialog.getByLabel('Date of birth').fill(patient.birthDate);
}

/** Reads the code that a dialog shows once, and closes the dialog. */
export async function readIssuedCode(page: Page) {
  const code = await page.getByRole('status', { name: 'Code' }).innerText();
  await page.getByRole('button', { name: 'Done' }).click();
  return code;
}

export async function inviteColleague(page: Page, name: string, role: string) {
  await page.getByRole('button', { name: 'Invite a colleague' }).click();
  await page.getByLabel('Full name').fill(name);
  await page.getByRole('radio', { name: role }).check();
  await page.getByRole('button', { name: 'Create invitation' }).click();
  return readIssuedCode(page);
}

export async function selectRowAction(page: Page, rowName: string, action: string) {
  await page
    .getByRole('button', { name: `Actions for ${rowName}` })
    .first()
    .click();
  await page.getByRole('menuitem', { name: action }).click();
}

export async function selectColleague(page: Page, fieldName: string, colleagueName: string) {
  await page.getByRole('combobox', { name: fieldName }).click();
  await page.getByRole('option', { name: colleagueName }).click();
}

/** Submits the current step of the first run and waits for the next. */
export async function continueSetup(page: Page, nextStepTitle: string) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: nextStepTitle })).toBeVisible();
}
