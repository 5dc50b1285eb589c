import { PRESET_IDS, PRESETS, sameControls } from 'audio-engine';

import { read, write, type Database } from './database';
import { DEFAULT_SETTINGS, type Settings } from './records';
import { presets, settings } from './schema';

async function storedSettings(db: Database): Promise<Settings> {
  const [row] = await db.select().from(settings);
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...stored } = row;
  return stored;
}

export function readSettings(): Promise<Settings> {
  return read(storedSettings);
}

export function writeSettings(patch: Partial<Settings>): Promise<Settings> {
  return write(async (db) => {
    const next = { ...(await storedSettings(db)), ...patch };
    await db
      .insert(settings)
      .values({ id: 1, ...next })
      .onConflictDoUpdate({ target: settings.id, set: next });
    return next;
  });
}

/** Keeps the stored presets equal to this release's. An ordinary start writes nothing, so it works on a full disk. */
export async function refreshPresets(): Promise<void> {
  const stored = await read((db) => db.select().from(presets));
  const stale = PRESET_IDS.filter(
    (id) =>
      !stored.some(
        (row) => row.id === id && row.name === PRESETS[id].name && row.base && sameControls(row.base, PRESETS[id].base),
      ),
  );
  if (stale.length === 0) return;
  await write(async (db) => {
    for (const id of stale) {
      const { name, base } = PRESETS[id];
      await db
        .insert(presets)
        .values({ id, name, base, builtIn: true })
        .onConflictDoUpdate({ target: presets.id, set: { name, base } });
    }
  });
}
