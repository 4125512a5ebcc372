import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Agent } from 'supertest';

export function readFixture(fileName: string): Buffer {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

interface UploadOptions {
  id?: string;
  parentType?: string;
  parentId?: string;
  patientId?: string;
  fileName?: string;
  /** Default: the fixture named `fileName`. */
  content?: Buffer;
}

export function uploadAttachment(api: Agent, options: UploadOptions = {}) {
  const { fileName = 'photo-with-gps.jpg', content = readFixture(fileName), ...query } = options;
  return api
    .post('/attachments')
    .query({ id: randomUUID(), parentType: 'message', parentId: randomUUID(), ...query })
    .attach('file', content, fileName);
}

export async function downloadContent(api: Agent, url: string): Promise<Buffer> {
  return (await api.get(url).responseType('blob').expect(200)).body;
}

/** Lists every file and directory under `directory`. */
export async function listPaths(directory: string): Promise<string[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  return relativePaths.map(relativePath => path.join(directory, relativePath)).sort();
}
