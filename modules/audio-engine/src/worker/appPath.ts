export type StorageArea = 'data' | 'cache';

export interface ParsedPath {
  area: StorageArea;
  /** The folders below the area, then the file. */
  names: string[];
}

/** Every host resolves paths through this, so that none can lead out of app storage. */
export function parseAppPath(path: string): ParsedPath {
  const [area, ...names] = path.split('/').filter((name) => name !== '');
  if ((area !== 'data' && area !== 'cache') || names.some((name) => name === '.' || name === '..'))
    throw new RangeError('The path is not in app storage.');
  return { area, names };
}
