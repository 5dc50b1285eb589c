import assert from 'node:assert/strict';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, test } from 'node:test';

import { loadPhoneApp } from '@/src/testing/phone/loadPhoneApp';

const AWKWARD = 'Song [final] #1 100% a|b ^?夜🎧.wav';

function phone(context, os) {
  const app = loadPhoneApp(os);
  context.after(() => app.disk.erase());
  function place(path, content = 'audio') {
    const file = join(app.disk.root, path);
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
    return app.childUri(app.disk.uriOf(app.disk.root), ...path.split('/'));
  }
  const incoming = (path, content?) => ({ uri: place(path, content), name: 'a.wav', size: 5, disposable: false });
  return { ...app, files: app.deviceFiles, place, incoming };
}

for (const os of ['ios', 'android'] as const) {
  describe(os, () => {
    test('kept files and the database lie in a dot-folder, under any name', async (context) => {
      const { files, disk, incoming, databaseDirectory } = phone(context, os);
      await files.adopt(incoming('other/a.wav'), 'cache/new/a.wav');
      await files.move('cache/new/a.wav', `data/one/${AWKWARD}`);
      assert.deepEqual(disk.files(), [`Documents/.audio-cleanup/data/one/${AWKWARD}`, 'other/a.wav']);
      assert.match(databaseDirectory, /Documents\/\.audio-cleanup\/database$/);
      assert.deepEqual(await files.list('data/one'), [AWKWARD]);
      assert.equal(await files.sizeOf('data'), 5);
      assert.equal(fs.readFileSync(disk.pathOf((await files.playable(`data/one/${AWKWARD}`)).uri), 'utf8'), 'audio');

      await files.remove('data/one');
      await files.remove('data/one');
      assert.deepEqual(
        await Promise.all([files.exists('data/one'), files.list('data/one'), files.sizeOf('data/one')]),
        [false, [], 0],
      );
      await assert.rejects(files.remove('data/../database'));
    });

    test('a taken name, a full disk and a vanished file each say so, and change nothing', async (context) => {
      const { files, disk, incoming, uriOf } = phone(context, os);
      await files.adopt(incoming('other/a.wav', 'first'), 'data/a');
      const second = incoming('other/b.wav', 'second');
      const before = disk.files();
      await assert.rejects(files.adopt(second, 'data/a'), /exists already/);
      await assert.rejects(files.adopt({ ...second, uri: `${second.uri}.gone` }, 'data/b'), { code: 'read-failed' });
      disk.freeBytes = 3;
      await assert.rejects(files.adopt(second, 'data/b'), { code: 'no-space' });
      assert.deepEqual(disk.files(), before);
      assert.equal(fs.readFileSync(disk.pathOf(uriOf('data/a')), 'utf8'), 'first');
    });

    test('another app cannot hand over a file of app storage', async (context) => {
      const { files, disk, place } = phone(context, os);
      const own = place('Documents/.audio-cleanup/data/a.wav');
      const provided = 'content://app.audiocleanup.mastering.SharingFileProvider/expo_files/.audio-cleanup/data/a.wav';
      disk.provided.set(provided, disk.pathOf(own));
      const dotted = place('Documents/a.wav').replace('a.wav', 'Inbox/../a.wav');
      for (const uri of [own, own.replace('/.audio', '/%2Eaudio'), provided, dotted, 'not a uri'])
        await assert.rejects(files.describe(uri), { code: 'read-failed' }, uri);
    });

    test('the share sheet gets the file under its name, and backing out does not hold the app', async (context) => {
      const { files, disk, natives, place } = phone(context, os);
      const uri = place(`Documents/.audio-cleanup/data/${AWKWARD}`);
      const sharing = files.share(`data/${AWKWARD}`, 'audio/wav');
      const { path, mimeType, close } = natives.ExpoSharing.sheet;
      assert.deepEqual([path, mimeType], [disk.pathOf(uri), 'audio/wav']);
      close('backed-out');
      await sharing;
    });

    test("the page's store reads beyond 2 GiB, and an abandoned draft leaves nothing", async (context) => {
      const { createPageStore, disk, place } = phone(context, os);
      const file = disk.pathOf(place('Documents/.audio-cleanup/data/long.wav'));
      fs.truncateSync(file, 2 ** 31 + 10);
      fs.appendFileSync(file, 'end');
      const store = createPageStore();
      assert.equal(atob((await store.read('data/long.wav', 2 ** 31 + 10, 3)).body), 'end');

      const draft = await store.begin('data/next.wav');
      await Promise.all([store.write(draft, 0, { body: btoa('half') }), store.abandon()]);
      await assert.rejects(store.commit(draft));
      assert.equal(disk.files().length, 1);
    });
  });
}

test('iOS: copies from the picker and the Inbox are moved or deleted, and a file in Files is only read', async (context) => {
  const { files, disk, natives, place } = phone(context, 'ios');
  assert.equal(await files.pickAudio(), null);
  const assets = [{ uri: place('tmp/Inbox/picked.wav'), name: 'picked.wav', size: 5 }];
  natives.ExpoDocumentPicker.getDocumentAsync = async () => ({ canceled: false, assets });
  await files.decline(await files.pickAudio());

  const opened = await files.describe(place(`Documents/Inbox/${AWKWARD}`));
  assert.deepEqual([opened.name, opened.size], [AWKWARD, 5]);
  await files.sweepScratch();
  await files.adopt(opened, 'data/a');
  await files.decline(await files.describe(place('Documents/mine.wav')));
  place('Documents/Inbox/forgotten.wav');
  fs.utimesSync(join(disk.documents, 'Inbox'), 0, 0);
  await files.sweepScratch();
  assert.deepEqual(disk.files(), ['Documents/.audio-cleanup/data/a', 'Documents/mine.wav']);
});

test('Android: a content URI is copied, and its original stays', async (context) => {
  const { files, disk, place } = phone(context, 'android');
  const uri = 'content://com.android.externalstorage.documents/document/primary%3AMusic%2FMy%20song.wav';
  disk.provided.set(uri, disk.pathOf(place('other/a.wav')));
  const incoming = await files.describe(uri);
  assert.deepEqual(incoming, { uri, name: 'My song.wav', size: 5, disposable: false });
  await files.adopt(incoming, 'data/a');
  assert.deepEqual(disk.files(), ['Documents/.audio-cleanup/data/a', 'other/a.wav']);
});

test('Android: a second share sheet is refused, and says that the file is safe', async (context) => {
  const { files, natives, place } = phone(context, 'android');
  place('Documents/.audio-cleanup/data/a.wav');
  const first = files.share('data/a.wav', 'audio/wav');
  await assert.rejects(files.share('data/a.wav', 'audio/wav'), /still in the app/);
  natives.ExpoSharing.sheet.close('shared');
  await first;
});
