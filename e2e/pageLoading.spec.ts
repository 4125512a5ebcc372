import { expect, test } from './support/fixtures';

test('a page whose script fails to load shows its error inside the console', async ({
  web,
  pharmacist,
}) => {
  const { page } = web;
  await web.signIn(pharmacist);
  await expect(page.getByText('No patients yet')).toBeVisible();
  await page.route('**/web/assets/*.js', route => route.abort());

  await page.getByRole('link', { name: 'Drugs' }).click();

  await expect(page.getByRole('main').getByText('This page could not be shown')).toBeVisible();
});
