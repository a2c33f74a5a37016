import { openMemorySqlConnection } from '@/testing/memorySqlConnection';
import { LocalDatabase } from './localDatabase';

const createTable = 'CREATE TABLE notes (text TEXT)';

it('applies only the migrations that are new', async () => {
  const database = new LocalDatabase(openMemorySqlConnection);
  await database.migrate('notes', [createTable]);

  await database.migrate('notes', [createTable, "INSERT INTO notes VALUES ('migrated')"]);

  expect(await database.readRows('SELECT text FROM notes')).toEqual([{ text: 'migrated' }]);
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = new LocalDatabase(openMemorySqlConnection);
  await database.migrate('notes', [createTable]);

  await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await connection.runAsync('INSERT INTO notes VALUES (?)', ['rolled back']);
      throw new Error('transaction failed');
    }),
    database.runStatement('INSERT INTO notes VALUES (?)', ['concurrent']),
  ]);

  expect(await database.readRows('SELECT text FROM notes')).toEqual([{ text: 'concurrent' }]);
});
