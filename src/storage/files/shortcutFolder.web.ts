// A browser has no folder that other apps can reach, so this one lies in the site's own storage.
import type { ShortcutFolder, ShortcutFolderAccess } from '@/src/shortcuts/folder';
import { fileAt } from 'audio-engine/worker/opfs';

import { deviceFiles } from './deviceFiles';

const FOLDER = 'data/shortcuts';

const folder: ShortcutFolder = {
  maxBytes: Infinity,
  list: () => deviceFiles.list(FOLDER),
  async find(name) {
    if (!(await folder.list()).includes(name)) return null;
    const file = await fileAt(`${FOLDER}/${name}`);
    return { uri: URL.createObjectURL(file), name, size: file.size, disposable: false };
  },
  async put(path, name) {
    await deviceFiles.move(path, `${FOLDER}/${name}`);
    return name;
  },
};

export const shortcutFolder: ShortcutFolderAccess = {
  open: async () => folder,
  describe: async () => 'Only in the phone and tablet app',
  choose: null,
};
