import type { Attachment } from '@senda/domain';
import type { Database } from '../sync/database';
import type { LocalFile } from './localFiles';

export type UploadParent = Pick<Attachment, 'parentType' | 'parentId'>;

export interface Upload {
  file: LocalFile;
  parent: UploadParent;
  /** A `sent` row still describes the file until its attachment record has been pulled. */
  status: 'pending' | 'sent' | 'refused';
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

export function listPendingUploads(database: Database, userId: string): Promise<Upload[]> {
  return selectUploads(database, "user_id = ? AND status = 'pending'", [userId]);
}

/** Includes those of other users, which wait for their next sign-in. */
export function listAllUnsentUploads(database: Database): Promise<Upload[]> {
  return selectUploads(database, "status <> 'sent'", []);
}

export async function insertUpload(
  database: Database,
  userId: string,
  file: LocalFile,
  parent: UploadParent,
): Promise<void> {
  await database.run(
    "INSERT OR IGNORE INTO uploads (id, user_id, status, data) VALUES (?, ?, 'pending', ?)",
    [file.id, userId, JSON.stringify({ file, parent })],
  );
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
