import { createSerialQueue } from '@/utils/serialQueue';
import type { SqlConnection, SqlParameters } from '../device/sqlite';

/** The one SQLite connection that the location task and the screens share. Operations run in call order. */
export class LocalDatabase {
  private connection: SqlConnection | null = null;
  private readonly enqueue = createSerialQueue();

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  readRows<Row>(sql: string, parameters: SqlParameters = []): Promise<Row[]> {
    return this.enqueue(async () => (await this.getConnection()).getAllAsync<Row>(sql, parameters));
  }

  async runStatement(sql: string, parameters: SqlParameters = []): Promise<void> {
    await this.enqueue(async () => (await this.getConnection()).runAsync(sql, parameters));
  }

  /** operation must use only the connection it is given: a call to this object from inside it never resolves. */
  runTransaction<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const connection = await this.getConnection();
      await connection.execAsync('BEGIN');
      try {
        const result = await operation(connection);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    });
  }

  /** Applies those of a module's migrations that this phone lacks. Released migrations are append-only. */
  migrate(moduleName: string, migrations: readonly string[]): Promise<void> {
    return this.runTransaction(async (connection) => {
      const [row] = await connection.getAllAsync<{ version: number }>(
        'SELECT version FROM schema_versions WHERE module_name = ?',
        [moduleName],
      );
      for (let index = row?.version ?? 0; index < migrations.length; index++) {
        await connection.execAsync(migrations[index]);
        await connection.runAsync('REPLACE INTO schema_versions VALUES (?, ?)', [moduleName, index + 1]);
      }
    });
  }

  private async getConnection(): Promise<SqlConnection> {
    if (this.connection) return this.connection;
    const connection = await this.openConnection();
    await connection.execAsync(`
      PRAGMA journal_mode = WAL;
      PRAGMA foreign_keys = ON;
      PRAGMA busy_timeout = 5000;
      CREATE TABLE IF NOT EXISTS schema_versions (module_name TEXT PRIMARY KEY, version INTEGER NOT NULL);
    `);
    this.connection = connection;
    return connection;
  }
}
