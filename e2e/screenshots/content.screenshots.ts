import { expect, test } from '../support/fixtures';
import { captureWeb } from '../support/screenshots';

test('content withdrawal', async ({ web, pharmacist }) => {
  const { page } = web;
  await web.signIn(pharmacist, '/protocols/symptoms/fatigue');
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureWeb(web, 'content-withdraw');

  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWeb(web, 'content-withdrawn');
});
