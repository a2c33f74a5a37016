import { openDatabaseAsync } from 'expo-sqlite';

export type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
}

export function openSqliteConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('camber.db');
}
