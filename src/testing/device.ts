// The phone that tests run on: its files and its database, which outlive the app, and a way to break any write.
import Sqlite from 'better-sqlite3';

import type { IncomingFile } from '@/src/storage/files/appFiles';

class Device {
  /** Sizes by app path. */
  files = new Map<string, number>();
  sqlite = new Sqlite(':memory:');
  freeBytes = 64e9;
  /** What the picker gives; `null` is a cancelled pick. */
  picked: IncomingFile | null = null;
  shared: string[] = [];
  declined: string[] = [];
  /** Runs ahead of each write and engine call. It may throw, wait, or kill the app. */
  intercept: (operation: string) => void | Promise<void> = () => {};
  private run = 0;

  /** For a stand-in to await before it acts. Once this run of the app is killed, that never ends. */
  gate() {
    const { run } = this;
    return async (operation?: string) => {
      if (operation && run === this.run) await this.intercept(operation);
      if (run !== this.run) await new Promise(() => {});
    };
  }

  /** An open transaction is lost, as SQLite's journal would have it. */
  kill() {
    this.run++;
    this.intercept = () => {};
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
  }

  /** Kills the app and wipes the device, which may then hold a database file. */
  reset(database?: Buffer) {
    this.kill();
    this.sqlite.close();
    const fresh = new Device();
    Object.assign(this, fresh, { run: this.run }, database && { sqlite: new Sqlite(database) });
  }
}

// On the global object, so that it is the same device after jest.resetModules().
const scope = globalThis as { testDevice?: Device };
export const device = (scope.testDevice ??= new Device());

export function incomingFile(name = 'Song.wav', size: number | null = 5_292_044): IncomingFile {
  return { uri: `file:///picked/${encodeURIComponent(name)}`, name, size, disposable: false };
}
