import path from 'node:path';
import { expect } from '@playwright/test';
import { SERVER_DIRECTORY } from './locations';
import type { Phone } from './phone';

export { CAPECITABINE_PRESCRIPTION, createSymptomPayload } from '../../server/test/symptoms';

export const GRADE_THREE_RASH_ANSWERS = [
  'None of these',
  'Much of my body',
  'It bothers me a lot',
  'The skin is dry and unbroken',
  'I can do everything as usual',
];

export async function openSymptomWizard(phone: Phone, symptom: string) {
  await phone.openTab('Symptoms');
  await phone.page.getByRole('button', { name: 'Report symptom' }).click();
  await phone.page.getByRole('button', { name: symptom, exact: true }).click();
}

export async function answerSymptomQuestions({ page }: Phone, answers: string[]) {
  for (const answer of answers) {
    await page.getByRole('radio', { name: answer }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
  }
}

export async function sendSymptomReport({ page }: Phone) {
  await page.getByRole('button', { name: 'Send and see what to do' }).click();
}

export async function attachFixtureFiles({ page }: Phone, fileNames: string[]) {
  await page.getByRole('button', { name: 'Add a photo or video' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  const filePaths = fileNames.map(fileName =>
    path.join(SERVER_DIRECTORY, 'test/fixtures', fileName),
  );
  await (await fileChooser).setFiles(filePaths);
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(fileNames.length);
}
