import path from 'node:path';
import type { Locator } from '@playwright/test';
import { SERVER_DIRECTORY } from './locations';

/** Presses a button that opens a file chooser, and chooses files of server/test/fixtures. */
export async function chooseFixtures(button: Locator, ...fileNames: string[]) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (
    await fileChooser
  ).setFiles(fileNames.map(fileName => path.join(SERVER_DIRECTORY, 'test/fixtures', fileName)));
}
