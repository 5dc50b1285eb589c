// Android: a folder that the user grants once, through the Storage Access Framework.
import { File, Paths } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';

import type { ShortcutFolder, ShortcutFolderAccess } from '@/src/shortcuts/folder';

import { childUri, uriOf } from './phonePaths';
import { deleteFile, writing } from './phoneWrites';

/** The only provider that expo-file-system lists, and the only one whose URIs end in the file's name. */
const DEVICE_STORAGE = 'content://com.android.externalstorage.documents/';
/** expo-file-system can neither copy nor append to a granted folder, so a result passes through memory whole. */
const MAX_WHOLE_FILE_BYTES = 120e6;

const grantRecord = (): File => new File(childUri(Paths.document.uri, 'shortcut-folder.txt'));

/** The URI ends in a document id such as "primary:Music/Take 1.wav". */
function pathOf(uri: string): string {
  const id = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  return id.slice(id.indexOf(':') + 1);
}

const nameOf = (uri: string): string => pathOf(uri).split('/').pop() ?? '';

function folderAt(folderUri: string): ShortcutFolder {
  const entries = (): Promise<string[]> => StorageAccessFramework.readDirectoryAsync(folderUri);
  return {
    maxBytes: MAX_WHOLE_FILE_BYTES,
    list: async () => (await entries()).map(nameOf),
    async find(name) {
      const uri = (await entries()).find((entry) => nameOf(entry).normalize() === name.normalize());
      if (uri === undefined) return null;
      const file = new File(uri);
      return file.exists ? { uri, name, size: file.size, disposable: false } : null;
    },
    put: (path, name, mimeType) =>
      writing(async () => {
        const bytes = await new File(uriOf(path)).bytes();
        // Where the name has been taken meanwhile, the system numbers it.
        const uri = await StorageAccessFramework.createFileAsync(folderUri, name, mimeType);
        try {
          new File(uri).write(bytes);
        } catch (error) {
          deleteFile(uri);
          throw error;
        }
        return nameOf(uri);
      }),
  };
}

async function grantedUri(): Promise<string | null> {
  if (!grantRecord().exists) return null;
  const uri = await grantRecord().text();
  // The folder can be deleted, or the grant withdrawn, at any time.
  return StorageAccessFramework.readDirectoryAsync(uri).then(
    () => uri,
    () => null,
  );
}

export const grantedFolder: ShortcutFolderAccess = {
  async open() {
    const uri = await grantedUri();
    return uri === null ? null : folderAt(uri);
  },
  async describe() {
    const uri = await grantedUri();
    return uri === null ? null : pathOf(uri) || 'Device storage';
  },
  async choose() {
    const answer = await StorageAccessFramework.requestDirectoryPermissionsAsync();
    if (!answer.granted) return;
    if (!answer.directoryUri.startsWith(DEVICE_STORAGE)) {
      throw new Error('Choose a folder under this device’s own storage or an SD card, not one of another app.');
    }
    await writing(() => grantRecord().write(answer.directoryUri));
  },
};
