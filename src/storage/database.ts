import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteDatabase } from 'expo-sqlite';

import { EngineError } from 'audio-engine';

import { connect, execute, inTransaction } from './connection';

export type Database = SqliteRemoteDatabase;

// One connection, so a query outside the queue would run inside someone else's transaction.
const queue = new Mutex();
let connection: SQLiteDatabase | undefined;

const READ_FAILED = 'Your projects could not be read. Close the app and open it again.';
const WRITE_FAILED = 'The change could not be saved. Your earlier work is safe.';
const CAUSES = [
  {
    sign: /disk is full|QuotaExceeded/i,
    code: 'no-space',
    message: 'There is no free space to save your work. Free some space, then try again.',
  },
  {
    // All that SQLite learns when a browser refuses it more room.
    sign: /code 10: disk I\/O error/i,
    code: 'no-space',
    message: 'The change could not be saved, most likely for lack of space. Free some space, then try again.',
  },
  {
    sign: /access handle/i,
    code: 'read-failed',
    message: 'The app is open in another tab. Close that tab, then reload this one.',
  },
  {
    // Once expo-sqlite has failed to start in a browser, this is all that it says until the page is loaded again.
    sign: /Invalid VFS state/,
    code: 'read-failed',
    message: 'Free some space, or close the app’s other tab if it has one. Then reload this page.',
  },
] as const;

function explain(error: unknown, otherwise: EngineError): EngineError {
  // Drizzle's wrapper quotes the query's values, which are the user's.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof EngineError) return cause;
  const { code, message } = CAUSES.find(({ sign }) => sign.test(String(cause))) ?? otherwise;
  return new EngineError(code, message, { cause });
}

function enqueue<T>(work: (sqlite: SQLiteDatabase) => Promise<T>, otherwise: EngineError): Promise<T> {
  return queue
    .runExclusive(async () => work((connection ??= await connect())))
    .catch((error: unknown) => Promise.reject(explain(error, otherwise)));
}

// Queries end in `.all()` or are awaited as they are; drizzle's `.get()` expects another shape of row.
const queriesOn = (sqlite: SQLiteDatabase): Database =>
  drizzle(async (sql, params) => ({ rows: await execute(sqlite, sql, params) }));

/** Sees every write queued before it, and none that is half done. `work` must not queue anything itself. */
export function read<T>(work: (db: Database) => Promise<T>): Promise<T> {
  return enqueue((sqlite) => work(queriesOn(sqlite)), new EngineError('read-failed', READ_FAILED));
}

/** One transaction, in its turn. `work` must not queue anything itself. */
export function write<T>(work: (db: Database) => Promise<T>): Promise<T> {
  return enqueue(
    (sqlite) => inTransaction(sqlite, () => work(queriesOn(sqlite))),
    new EngineError('write-failed', WRITE_FAILED),
  );
}
