/**
 * Migration N is the list of statements at index N - 1; `PRAGMA user_version` holds the last one
 * applied. Append only: an installed app has already run the earlier entries.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
       type TEXT NOT NULL,
       id TEXT NOT NULL,
       group_key TEXT NOT NULL,
       sort_key TEXT NOT NULL,
       data TEXT NOT NULL,
       is_stale INTEGER NOT NULL DEFAULT 0,
       PRIMARY KEY (type, id)
     )`,
    'CREATE INDEX records_sort_index ON records (type, sort_key, id)',
    'CREATE INDEX records_group_index ON records (type, group_key, sort_key, id)',
    `CREATE TABLE content (
       kind TEXT NOT NULL,
       key TEXT NOT NULL,
       version INTEGER NOT NULL,
       data TEXT NOT NULL,
       is_stale INTEGER NOT NULL DEFAULT 0,
       PRIMARY KEY (kind, key, version)
     )`,
    'CREATE TABLE pull_state (id INTEGER PRIMARY KEY CHECK (id = 1), data TEXT NOT NULL)',
    `CREATE TABLE operations (
       sequence INTEGER PRIMARY KEY AUTOINCREMENT,
       id TEXT NOT NULL UNIQUE,
       user_id TEXT NOT NULL,
       status TEXT NOT NULL,
       data TEXT NOT NULL,
       error_code TEXT,
       settled_at TEXT
     )`,
    'CREATE INDEX operations_status_index ON operations (user_id, status, settled_at)',
    `CREATE TABLE stored_values (
       owner TEXT NOT NULL,
       key TEXT NOT NULL,
       data TEXT NOT NULL,
       PRIMARY KEY (owner, key)
     )`,
  ],
  [
    `CREATE TABLE uploads (
       id TEXT PRIMARY KEY,
       user_id TEXT NOT NULL,
       status TEXT NOT NULL,
       error_code TEXT,
       data TEXT NOT NULL
     )`,
  ],
];
