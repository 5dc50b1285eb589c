import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import { EngineError } from 'audio-engine';

import { databaseDirectory } from './files/deviceFiles';
import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'library.db';

/** Runs one statement, and gives its rows as arrays. */
export async function execute(
  sqlite: SQLiteDatabase,
  sql: string,
  params: SQLiteBindValue[] = [],
): Promise<unknown[][]> {
  const statement = await sqlite.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
    return await result.getAllAsync();
  } finally {
    // Finalizing a failed statement fails too, and on the web its error hides the cause.
    await statement.finalizeAsync().catch(() => {});
  }
}

/** SQLite rolls back by itself on a full disk, and expo-sqlite's own helper then reports only its failed ROLLBACK. */
export async function inTransaction<T>(sqlite: SQLiteDatabase, work: () => Promise<T>): Promise<T> {
  await sqlite.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sqlite.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await sqlite.isInTransactionAsync()) await sqlite.execAsync('ROLLBACK');
    throw error;
  }
}

async function migrate(sqlite: SQLiteDatabase): Promise<void> {
  const [[version]] = (await execute(sqlite, 'PRAGMA user_version')) as number[][];
  if (version > MIGRATIONS.length) {
    throw new EngineError(
      'read-failed',
      'Your projects were saved by a newer version of this app. Update the app to open them. Nothing has been changed.',
    );
  }
  // Only a database without tables takes this setting, which lets deleting a project give its space back.
  if (version === 0) await sqlite.execAsync('PRAGMA auto_vacuum = FULL');
  for (let from = version; from < MIGRATIONS.length; from++) {
    await inTransaction(sqlite, () => sqlite.execAsync(`${MIGRATIONS[from]} PRAGMA user_version = ${from + 1};`));
  }
}

/** Opens the database and brings it up to date. */
export async function connect(): Promise<SQLiteDatabase> {
  const sqlite = await openDatabaseAsync(DATABASE_NAME, {}, databaseDirectory);
  try {
    await migrate(sqlite);
    // After migrating, so that a migration can rebuild a table without its rows' children being deleted.
    await sqlite.execAsync('PRAGMA foreign_keys = ON');
    return sqlite;
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
}
