import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { suggestedTags } from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { bytesOf, generate, saved } from './formats/generated';
import { ffmpeg } from './support/ffmpeg';
import { recording, recordings } from './support/recordings';

const engine = createNodeEngine();
const tagsOf = async (file: string) => (await engine.probe(file, {})).tags;
const picture = () => ffmpeg('-f', 'lavfi', '-i', 'color=s=16x16:d=0.04', '-c:v', 'png', '-f', 'image2pipe', '-');

function apeTag(items: [name: string, value: Buffer, flags: number][]): Buffer {
  const numbers = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const body = Buffer.concat(
    items.flatMap(([name, value, flags]) => [numbers(value.length, flags), Buffer.from(`${name}\0`), value]),
  );
  return Buffer.concat([body, Buffer.from('APETAGEX'), numbers(2000, body.length + 32, items.length, 0, 0, 0)]);
}

test('tags in any script read back', async () => {
  const tags = { title: '夜の歌 🎵 "../<b>"', artist: 'Zoë & Дима', comment: 'صُنع' };
  const metadata = Object.entries({ ...tags, album: 'A' }).flatMap(([key, text]) => ['-metadata', `${key}=${text}`]);
  const id3 = ['t.mp3', 'utf16.mp3 -id3v2_version 3', 't.aiff -write_id3v2 1', 't.aac -write_id3v2 1'];
  for (const packing of ['t.wav', 't.flac', 't.m4a', 't.opus', 't.3gp -c:a aac', 'ape.aac -write_apetag 1', ...id3]) {
    const expected = { ...tags, explicit: null, artwork: null, generatorNote: '', otherTags: ['album'] };
    assert.deepEqual(await tagsOf(await generate(packing, 0.3, ...metadata)), expected, packing);
  }
  const wav = await bytesOf('latin1.wav -metadata title=Cafe');
  wav[wav.indexOf('Cafe') + 3] = 0xe9;
  assert.equal((await tagsOf(saved('latin1.wav', wav))).title, 'Café');
});

test('3gp.m4a is Memo, by Band', async () => {
  const { title, artist, otherTags } = await tagsOf(recording('faults/3gp.m4a'));
  assert.deepEqual([title, artist, otherTags], ['Memo', 'Band', []]);
});

test('an APE tag gives its cover, and wins over the shorter ID3v1', async () => {
  const [cover, title] = [await picture(), 'A title of more than thirty characters'];
  const ape = apeTag([
    ['Title', Buffer.from(title), 0],
    ['Cover Art (Front)', Buffer.concat([Buffer.from('cover.png\0'), cover]), 2],
    ['Mood', Buffer.from('calm'), 0],
  ]);
  const id3v1 = Buffer.from(`TAG${title.slice(0, 30)}Band`.padEnd(127, '\0') + '\xff', 'latin1');
  const tags = await tagsOf(saved('ape.mp3', await bytesOf('bare.mp3'), ape, id3v1));
  assert.deepEqual(
    [tags.title, tags.artist, tags.artwork?.sizeBytes, tags.otherTags],
    [title, 'Band', cover.length, ['other tags']],
  );
});

test('40 MB of cover art costs no title, and is named as left out', async () => {
  const cover = saved('huge.png', await picture(), new Uint8Array(40e6));
  const attached = [
    '-f',
    'image2',
    '-i',
    cover,
    '-c:v',
    'copy',
    '-disposition:v',
    'attached_pic',
    '-map',
    '0',
    '-map',
    '1',
  ];
  for (const packing of ['huge.mp3', 'huge3.mp3 -id3v2_version 3', 'huge.m4a', 'huge.aiff -write_id3v2 1']) {
    const tags = await tagsOf(
      await generate(`${packing} -metadata artist=Band -metadata title=Kept`, 0.3, ...attached),
    );
    assert.deepEqual(
      [tags.title, tags.artist, tags.artwork, tags.otherTags],
      ['Kept', 'Band', null, ['artwork']],
      packing,
    );
  }
});

test('tags that cannot be read are named', async () => {
  const emptyPicture = Buffer.from('ID3\x03\0\0\0\0\0\x0bAPIC\0\0\0\x01\0\0\0');
  const { otherTags } = await tagsOf(saved('broken.mp3', emptyPicture, await bytesOf('bare.mp3')));
  assert.deepEqual(otherTags, ['tags that could not be read']);
});

test('a generator’s tag starts the AI-use note, and no other recording gets one', async () => {
  const noteOf = async (file: string) => suggestedTags(await tagsOf(file), '').aiNote;
  assert.match(await noteOf(recording('generated/suno_bossa_ipanema.m4a')), /^made with suno; created=.*; id=a508/);
  for (const file of recordings('generated').filter((each) => !each.endsWith('ace_ballad_chanda.mp3'))) {
    assert.match(await noteOf(file), new RegExp(`^made with ${basename(file).split('_')[0]}`, 'i'));
  }
  for (const file of (['music', 'speech', 'spoken', 'vocal'] as const).flatMap(recordings)) {
    assert.equal(await noteOf(file), '', file);
  }
  const namesakes = ['title=Suno', 'album=Suno', 'artist=Yue', 'comment=Produced by Yue Li, made in Thailand'];
  assert.equal(await noteOf(await generate('human.mp3', 0.3, ...namesakes.flatMap((tag) => ['-metadata', tag]))), '');
});
