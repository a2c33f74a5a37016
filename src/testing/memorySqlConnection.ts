import initSqlJs from 'sql.js';
import type { SqlConnection } from '@/services/device/sqlite';

export async function openMemorySqlConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))) as never;
    },
  };
}
