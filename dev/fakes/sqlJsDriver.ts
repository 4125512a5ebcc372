import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDriver, SqlExecutor, SqlValue } from '../../src/shared/services/sqlDriver';

/** Where the committed database is retained when it must outlive the driver. */
export interface DatabaseFile {
  read(): Promise<Uint8Array | null>;
  write(bytes: Uint8Array | null): Promise<void>;
}

/** Runs the phone's own statements on SQLite compiled to WebAssembly. It does not encrypt. */
export class SqlJsDriver implements SqlDriver {
  isDiskFull = false;
  private database: Database | null = null;
  private isInTransaction = false;

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly file?: DatabaseFile,
  ) {}

  generateKey(): Promise<string> {
    return Promise.resolve('0'.repeat(64));
  }

  /** A second call is an app restart: it rolls back and ends the earlier connection. */
  async openDatabase(): Promise<SqlExecutor> {
    if (this.isInTransaction) {
      this.database?.run('ROLLBACK');
    }
    const bytes = this.database?.export() ?? (await this.file?.read());
    this.database?.close();
    const database = new this.sqlJs.Database(bytes);
    this.database = database;
    this.isInTransaction = false;
    return {
      run: (sql, params) => this.runStatement(database, sql, params),
      query: (sql, params) => Promise.resolve().then(() => this.queryRows(database, sql, params)),
    };
  }

  async deleteDatabase(): Promise<void> {
    this.database?.close();
    this.database = null;
    await this.file?.write(null);
  }

  private async runStatement(database: Database, sql: string, params?: SqlValue[]): Promise<void> {
    if (this.isDiskFull && /^(INSERT|REPLACE|UPDATE|CREATE)/.test(sql)) {
      throw new Error('database or disk is full');
    }
    database.run(sql, params);
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      this.isInTransaction = sql.startsWith('BEGIN');
    }
    // export() throws inside a transaction.
    if (!this.isInTransaction) {
      await this.file?.write(database.export());
    }
  }

  private queryRows<Row>(database: Database, sql: string, params?: SqlValue[]): Row[] {
    const statement = database.prepare(sql, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}
