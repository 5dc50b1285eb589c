import { grantedFolder } from './shortcutFolderGranted';
import { filesAppFolder } from './shortcutFolderInFiles';

const DOCUMENTS = 'file:///Documents';
const TREE = 'content://com.android.externalstorage.documents/tree/primary%3AMusic%2FDrop';
const RESULT = 'file:///Caches/.audio-cleanup/cache/work/result.wav';

/** Contents by URI; `null` is a folder. The failures are those of expo-file-system's native code. */
const mockDisk = new Map();
const mockSystem = { picked: TREE, isGranted: true, isFull: false };
const mockInTree = (name) => `${TREE}/document/${encodeURIComponent(`primary:Music/Drop/${name}`)}`;

jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///Documents/' }, cache: { uri: 'file:///Caches/' }, availableDiskSpace: 1e9 },
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return typeof mockDisk.get(this.uri) === 'string';
    }
    get size() {
      return mockDisk.get(this.uri).length;
    }
    text = async () => mockDisk.get(this.uri);
    bytes = this.text;
    delete = () => mockDisk.delete(this.uri);
    write(content) {
      if (mockSystem.isFull) throw new Error(`ENOSPC ${this.uri}`);
      mockDisk.set(this.uri, content);
    }
    move({ uri }) {
      if (mockDisk.has(uri)) throw new Error(`${uri} exists`);
      mockDisk.set(uri, mockDisk.get(this.uri));
      this.delete();
    }
  },
}));
jest.mock('expo-file-system/legacy', () => ({
  StorageAccessFramework: {
    requestDirectoryPermissionsAsync: async () => ({ granted: true, directoryUri: mockSystem.picked }),
    async readDirectoryAsync(uri) {
      if (!mockSystem.isGranted) throw new Error(`Location '${uri}' isn't readable.`);
      return [...mockDisk.keys()].filter((key) => key.startsWith(uri));
    },
    async createFileAsync(_folder, name) {
      const uri = mockInTree(mockDisk.has(mockInTree(name)) ? name.replace('.', ' (1).') : name);
      mockDisk.set(uri, '');
      return uri;
    },
  },
}));

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set(RESULT, 'new');
  Object.assign(mockSystem, { picked: TREE, isGranted: true, isFull: false });
});

describe('the Files folder of iOS', () => {
  test('gives a file only to be read, and never a folder', async () => {
    const uri = `${DOCUMENTS}/%252E%252E%20%231.wav`;
    mockDisk.set(uri, 'take').set(`${DOCUMENTS}/Inbox`, null);
    const folder = await filesAppFolder.open();
    expect(await folder.find('%2E%2E #1.wav')).toEqual({ uri, name: '%2E%2E #1.wav', size: 4, disposable: false });
    expect(await folder.find('Inbox')).toBeNull();
  });

  test('replaces nothing', async () => {
    mockDisk.set(`${DOCUMENTS}/a.wav`, 'old');
    const folder = await filesAppFolder.open();
    await expect(folder.put('cache/work/result.wav', 'a.wav', 'audio/wav')).rejects.toMatchObject({
      code: 'write-failed',
    });
    await folder.put('cache/work/result.wav', 'b.wav', 'audio/wav');
    expect([...mockDisk.values()]).toEqual(['old', 'new']);
  });
});

describe('the granted folder of Android', () => {
  test('is there only between a grant on the device’s storage and its withdrawal', async () => {
    mockSystem.picked = 'content://com.example.cloud/tree/7';
    await expect(grantedFolder.choose()).rejects.toThrow('own storage');
    expect(await grantedFolder.open()).toBeNull();
    mockSystem.picked = TREE;
    await grantedFolder.choose();
    expect(await grantedFolder.describe()).toBe('Music/Drop');
    mockSystem.isGranted = false;
    expect(await grantedFolder.open()).toBeNull();
  });

  test('finds a file by name, and tells the name that a result really got', async () => {
    mockDisk.set(mockInTree('Café 50%.wav'.normalize('NFD')), 'take').set(mockInTree('a.wav'), 'old');
    await grantedFolder.choose();
    const folder = await grantedFolder.open();
    expect(await folder.find('Café 50%.wav')).toMatchObject({ size: 4, disposable: false });
    expect(await folder.put('cache/work/result.wav', 'a.wav', 'audio/wav')).toBe('a (1).wav');
    expect([mockDisk.get(mockInTree('a.wav')), mockDisk.get(mockInTree('a (1).wav'))]).toEqual(['old', 'new']);
  });

  test('keeps no part of a result that could not be written', async () => {
    await grantedFolder.choose();
    const folder = await grantedFolder.open();
    mockSystem.isFull = true;
    await expect(folder.put('cache/work/result.wav', 'a.wav', 'audio/wav')).rejects.toMatchObject({
      code: 'write-failed',
    });
    expect(await folder.list()).toEqual([]);
  });
});
