import type { Attachment } from '@senda/domain';
import type { Database } from '../sync/database';
import type { LocalFile } from './localFiles';

export type UploadParent = Pick<Attachment, 'parentType' | 'parentId'>;

export interface Upload {
  file: LocalFile;
  parent: UploadParent;
  /**
   * A `draft` belongs to a report or message that is still being written.
   * A `sent` row still describes the file until its attachment record has been pulled.
   */
  status: 'draft' | 'pending' | 'sent' | 'refused';
  errorCode: string | null;
}

type UploadRow = Pick<Upload, 'status' | 'errorCode'> & { data: string };

async function selectUploads(
  database: Database,
  condition: string,
  params: string[],
): Promise<Upload[]> {
  const rows = await database.query<UploadRow>(
    `SELECT data, status, error_code AS errorCode FROM uploads WHERE ${condition} ORDER BY rowid`,
    params,
  );
  return rows.map(({ data, ...state }) => ({
    ...(JSON.parse(data) as Pick<Upload, 'file' | 'parent'>),
    ...state,
  }));
}

export async function findUpload(database: Database, id: string): Promise<Upload | null> {
  const [upload] = await selectUploads(database, 'id = ?', [id]);
  return upload ?? null;
}

export function listUserUploads(
  database: Database,
  userId: string,
  status: Upload['status'],
): Promise<Upload[]> {
  return selectUploads(database, 'user_id = ? AND status = ?', [userId, status]);
}

/** Includes those of other users, which wait for their next sign-in. */
export function listAllUnsentUploads(database: Database): Promise<Upload[]> {
  return selectUploads(database, "status <> 'sent'", []);
}

/** Inserts a row or replaces a `draft`. A row in any other status is left unchanged. */
export async function saveUpload(
  database: Database,
  userId: string,
  { file, parent, status }: Omit<Upload, 'errorCode'>,
): Promise<void> {
  await database.run(
    `INSERT INTO uploads (id, user_id, status, data) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET status = excluded.status, data = excluded.data
     WHERE status = 'draft'`,
    [file.id, userId, status, JSON.stringify({ file, parent })],
  );
}

export async function deleteDraftUpload(database: Database, id: string): Promise<void> {
  await database.run("DELETE FROM uploads WHERE id = ? AND status = 'draft'", [id]);
}

export async function setUploadStatus(
  database: Database,
  id: string,
  status: Upload['status'],
  errorCode: string | null = null,
): Promise<void> {
  await database.run('UPDATE uploads SET status = ?, error_code = ? WHERE id = ?', [
    status,
    errorCode,
    id,
  ]);
}

export async function deleteUserUploads(
  database: Database,
  userId: string,
  keepsUnsent: boolean,
): Promise<void> {
  const condition = keepsUnsent ? "user_id = ? AND status = 'sent'" : 'user_id = ?';
  await database.run(`DELETE FROM uploads WHERE ${condition}`, [userId]);
}
