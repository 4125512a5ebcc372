import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

export async function fillBirthDate(page: Page, birthDate: string) {
  const [year, month, day] = birthDate.split('-');
  await page.getByRole('textbox', { name: 'Day' }).fill(day);
  await page.getByRole('textbox', { name: 'Month' }).fill(month);
  await page.getByRole('textbox', { name: 'Year' }).fill(year);
}

export async function submitAccessCode(
  page: Page,
  { code, birthDate }: { code: string; birthDate: string },
) {
  await page.getByRole('button', { name: 'Enter access code' }).click();
  await page.getByRole('textbox', { name: 'Access code' }).fill(code);
  await fillBirthDate(page, birthDate);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function createAccount(page: Page) {
  const login = { email: `${randomUUID()}@example.org`, password: 'green river morning' };
  await page.getByRole('textbox', { name: 'E-mail' }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Create account' }).click();
  return login;
}

export async function acceptConsent(page: Page) {
  await page.getByRole('checkbox', { name: 'I have read and accept these terms' }).click();
  await page.getByRole('button', { name: 'Accept and continue' }).click();
}
