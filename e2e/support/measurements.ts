import type { Phone } from './phone';

export async function pressButton({ page }: Phone, name: string | RegExp) {
  await page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

/** Starts on the Self-control tab. */
export async function openMeasurementEntry(phone: Phone, typeName: string) {
  await pressButton(phone, 'Add reading');
  await phone.page.getByRole('dialog').getByRole('button', { name: typeName }).click();
}

export async function saveMeasurementValue(phone: Phone, fieldLabel: string, text: string) {
  await phone.page.getByRole('textbox', { name: fieldLabel }).fill(text);
  await pressButton(phone, 'Save');
}

export async function chooseAnswer(phone: Phone, name: string) {
  await phone.page.getByRole('radio', { name, exact: true }).click();
  await pressButton(phone, 'Continue');
}

/** The first press of plus gives 0. */
export async function choosePain(phone: Phone, value: number) {
  for (let pressCount = 0; pressCount <= value; pressCount += 1) {
    await pressButton(phone, /^Increase/);
  }
}
