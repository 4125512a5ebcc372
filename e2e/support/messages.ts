import { expect } from '@playwright/test';
import type { Phone } from './phone';
import type { Web } from './web';

export function getPhoneMessages({ page }: Phone) {
  return page.getByTestId('message');
}

export function getWebMessages({ page }: Web) {
  return page.getByRole('log').getByRole('article');
}

/** Writes in the open thread of a phone or of the console. */
export async function writeMessage({ page }: Phone | Web, text: string) {
  const composer = page.getByRole('textbox', { name: /^(Message|Write to)/ });
  await composer.fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(composer).toHaveValue('');
}
