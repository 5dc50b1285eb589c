// The async part of expo-sqlite that the app uses, over a real SQLite.
import { device } from './device';

const gate = device.gate();

const operationOf = (sql: string) =>
  /^(select|pragma|rollback)/i.test(sql) ? undefined : `sql ${sql.trim().slice(0, 40)}`;

const database = {
  async execAsync(sql: string) {
    await gate(operationOf(sql));
    device.sqlite.exec(sql);
  },
  async prepareAsync(sql: string) {
    return {
      async executeForRawResultAsync(params: unknown[]) {
        await gate(operationOf(sql));
        const statement = device.sqlite.prepare(sql);
        if (!statement.reader) statement.run(params);
        const rows = statement.reader ? statement.raw().all(params) : [];
        return { getAllAsync: async () => [...rows] };
      },
      finalizeAsync: async () => {},
    };
  },
  isInTransactionAsync: async () => device.sqlite.inTransaction,
  closeAsync: async () => {},
};

export async function openDatabaseAsync() {
  // better-sqlite3 turns these on by itself, and a phone's SQLite does not.
  device.sqlite.pragma('foreign_keys = OFF');
  return database;
}
