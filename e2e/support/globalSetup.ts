import { execFile } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { METRO_URL, PREVIEW_BUNDLE_PATH, ROOT_DIRECTORY, WEB_BUILD_DIRECTORY } from './locations';

/** A saved release-mode bundle runs faster than the development one and does not hot-reload. */
async function savePreviewBundle() {
  const response = await fetch(`${METRO_URL}/dev/index.bundle?platform=web&dev=false&minify=false`);
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`Metro could not bundle the preview: ${text.slice(0, 1500)}`);
  }
  await writeFile(PREVIEW_BUNDLE_PATH, text);
}

async function buildWebApp() {
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--workspace', 'web', '--', '--outDir', WEB_BUILD_DIRECTORY],
    { cwd: ROOT_DIRECTORY },
  );
}

export default async function buildClients() {
  const buildDirectory = path.dirname(PREVIEW_BUNDLE_PATH);
  await mkdir(buildDirectory, { recursive: true });
  await Promise.all([savePreviewBundle(), buildWebApp()]);
  return () => rm(buildDirectory, { recursive: true });
}
