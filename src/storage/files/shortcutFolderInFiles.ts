// iOS: the top level of Documents, which the Files app and Shortcuts show under the app's name.
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { ShortcutFolder, ShortcutFolderAccess } from '@/src/shortcuts/folder';

import { childUri, uriOf } from './phonePaths';
import { writing } from './phoneWrites';

const fileNamed = (name: string): File => new File(childUri(Paths.document.uri, name));

const folder: ShortcutFolder = {
  maxBytes: Infinity,
  list: () => readDirectoryAsync(Paths.document.uri),
  async find(name) {
    const file = fileNamed(name);
    // `exists` is false for a folder.
    return file.exists ? { uri: file.uri, name, size: file.size, disposable: false } : null;
  },
  put: (path, name) =>
    writing(() => {
      // A rename within the app's container, which fails rather than replace a file.
      new File(uriOf(path)).move(fileNamed(name));
      return name;
    }),
};

export const filesAppFolder: ShortcutFolderAccess = {
  open: async () => folder,
  describe: async () => `Files › ${Constants.expoConfig?.name}`,
  choose: null,
};
