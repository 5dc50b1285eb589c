// expo-sharing's native module, after SharingModule.swift and SharingModule.kt, faults included.
import { existsSync } from 'node:fs';

import type { FakeDisk } from './fakeDisk';

export function sharingModule(disk: FakeDisk) {
  const module = {
    /** What the open sheet offers. */
    sheet: null as { path: string; mimeType?: string; close(how: 'shared' | 'backed-out'): void } | null,
    async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
      const path = disk.pathOf(uri);
      if (disk.os === 'ios' && !existsSync(path)) throw new Error("You don't have access to the provided file");
      if (disk.os === 'android' && module.sheet) throw new Error('Another share request is being processed now.');
      await new Promise<void>((resolve) => {
        const close = (how: string) => {
          module.sheet = null;
          // iOS answers only a finished share, or a sheet that is closed with no destination picked.
          if (how === 'shared' || disk.os === 'android') resolve();
        };
        module.sheet = { path, mimeType, close };
      });
    },
  };
  return module;
}
