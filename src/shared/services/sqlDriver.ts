export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement. Outside a transaction, it is on disk when the promise resolves. */
  run(sql: string, params?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** The app's one SQLite database file. */
export interface SqlDriver {
  /** Returns a random 256-bit key as hexadecimal digits. */
  generateKey(): Promise<string>;
  /** Opens one connection, creating the file if it is absent. */
  openDatabase(key: string): Promise<SqlExecutor>;
  /** Deletes the file if it exists. */
  deleteDatabase(): Promise<void>;
}
