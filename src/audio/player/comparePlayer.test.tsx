import { phone } from '@/src/testing/slowExpoAv';
import { gainToDb } from 'audio-engine';

import { ComparePlayer, type PlayerState } from './comparePlayer';
import { openExpoSound } from './expoSound';
import { takesOf } from './matchedLevel';
import { measureSkew } from './measureSkew';

const mockHeld = new Set<object>();
jest.mock('expo-av', () => jest.requireActual('@/src/testing/slowExpoAv'));
jest.mock('@/src/storage/heldFiles', () => ({
  holdPlayable: async (uri: string) => {
    const file = { uri, release: () => mockHeld.delete(file) };
    mockHeld.add(file);
    return file;
  },
}));

let player: ComparePlayer;
let state: PlayerState;

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const heard = () =>
  phone
    .audible()
    .map(({ uri }) => uri)
    .join();
const heardMs = () => phone.audible()[0].positionMs;
const skewMs = () => Math.abs(phone.sound('before').positionMs - phone.sound('after').positionMs);
const give = (fileUri = 'after', matchGainDb = -6, gainDb = 0) =>
  player.setTakes(takesOf({ fileUri: 'before', gainDb }, { fileUri, matchGainDb }));

async function startPlaying(...takes: Parameters<typeof give>) {
  give(...takes);
  player.play();
  await pass(1500);
}

/** What is heard, every 5 ms. */
async function listen(ms: number) {
  const moments = [];
  for (let at = 0; at < ms; at += 5) {
    await pass(5);
    moments.push({ uri: heard(), positionMs: phone.audible()[0]?.positionMs });
  }
  return moments;
}

function expectUnbroken(moments: Awaited<ReturnType<typeof listen>>) {
  expect(moments.filter(({ uri }) => uri === '' || uri.includes(','))).toEqual([]);
  const jumpsMs = moments.slice(1).map(({ positionMs }, at) => Math.abs(positionMs - moments[at].positionMs - 5));
  expect(Math.max(...jumpsMs)).toBeLessThanOrEqual(30);
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
  phone.seekMs = { before: 40, after: 85 };
  state = { playing: false, problem: null };
  player = new ComparePlayer(openExpoSound, phone.durationMs, { onState: (next) => (state = next), onClock: () => {} });
  player.listen({ mode: 'after' });
});

afterEach(async () => {
  player.close();
  await pass(1000);
  expect([phone.sounds.length, mockHeld.size, jest.getTimerCount()]).toEqual([0, 0, 0]);
  jest.clearAllTimers();
});

test.each([
  { matchGainDb: -6, gainDb: 0, expected: [0, -6] },
  { matchGainDb: 4, gainDb: 0, expected: [-4, 0] },
  { matchGainDb: 10, gainDb: -6, expected: [-4, 0] },
  { matchGainDb: 3, gainDb: -6, expected: [0, -3] },
])('matches $matchGainDb dB by turning down, with a Before file at $gainDb dB', async (levels) => {
  await startPlaying('after', levels.matchGainDb, levels.gainDb);
  for (const [index, mode] of (['before', 'after'] as const).entries()) {
    player.listen({ mode });
    await pass(10);
    expect(heard()).toBe(mode);
    expect(gainToDb(phone.audible()[0].volume)).toBeCloseTo(levels.expected[index]);
  }
});

test('100 switches are each heard at once, with no gap or jump', async () => {
  await startPlaying();
  const moments = [];
  for (let turn = 0; turn < 100; turn++) {
    const mode = turn % 2 ? 'after' : 'before';
    player.listen({ mode });
    const next = await listen(100);
    expect(next[0].uri).toBe(mode);
    moments.push(...next);
  }
  expectUnbroken(moments);
});

test.each([3, 200])('corrects drift on the hidden side only, with answers %d ms late', async (answerMs) => {
  await startPlaying();
  phone.answerMs = answerMs;
  phone.sound('before').speed = 1.004;
  const { seeks } = phone.sound('after');
  await pass(20_000);
  expect(skewMs()).toBeLessThan(20);
  expect(phone.sound('after')).toMatchObject({ seeks, rate: 1 });
  expect(Math.abs(player.positionMs - heardMs())).toBeLessThan(10);
});

test('a side that starts far behind is sought into step, while the heard one keeps its level', async () => {
  phone.seekMs.before = 300;
  await startPlaying();
  player.seek(9000);
  for (let at = 0; at < 2000; at += 10) {
    await pass(10);
    expect(gainToDb(phone.sound('after').volume)).toBeCloseTo(-6);
  }
  expect(skewMs()).toBeLessThan(10);
});

test('Split changes at the divider, round a loop, after a seek and when the divider crosses the playhead', async () => {
  await startPlaying();
  player.listen({ mode: 'split', dividerMs: 11_000, loop: { startMs: 10_000, endMs: 12_000 } });
  await pass(200);
  const moments = (await listen(7000)).filter(({ uri }) => uri !== '');
  const clear = moments.filter(({ positionMs }) => Math.abs(positionMs - 11_000) > 50);
  expect(clear.filter(({ uri, positionMs }) => uri !== (positionMs < 11_000 ? 'before' : 'after'))).toEqual([]);
  expect(moments.filter(({ positionMs }) => positionMs < 10_000 || positionMs > 12_050)).toEqual([]);
  expect(moments.filter(({ uri }, at) => uri === 'before' && moments[at + 1]?.uri === 'after').length).toBeGreaterThan(
    2,
  );

  player.listen({ loop: null });
  player.seek(20_000);
  await pass(1000);
  expect(heard()).toBe('after');
  player.listen({ dividerMs: 25_000 });
  await pass(10);
  expect(heard()).toBe('before');
});

test('a new render takes over in step and at its own level, and the old one is closed', async () => {
  await startPlaying();
  give('newer', 3);
  const moments = await listen(1500);
  expectUnbroken(moments);
  expect(moments.at(-1)!.uri).toBe('newer');
  expect(phone.sounds.map(({ uri }) => uri).sort()).toEqual(['before', 'newer']);
  player.listen({ mode: 'before' });
  await pass(10);
  expect(gainToDb(phone.sound('before').volume)).toBeCloseTo(-3);
});

test('the newest of a burst of renders wins', async () => {
  await startPlaying();
  const moments = [];
  for (const [index, waitMs] of [50, 150, 300, 1500].entries()) {
    give(`render ${index}`);
    moments.push(...(await listen(waitMs)));
  }
  expectUnbroken(moments);
  expect([heard(), phone.sounds.length]).toEqual(['render 3', 2]);
});

test.each(['before', 'after'])('an interruption of %s alone pauses both, until play is pressed', async (uri) => {
  await startPlaying();
  phone.sound(uri).interrupt();
  await pass(400);
  expect(state).toEqual({ playing: false, problem: null });
  phone.sounds.forEach((sound) => sound.endInterruption());
  player.listen({ mode: 'before' });
  await pass(500);
  expect(phone.sounds.filter(({ moving }) => moving)).toEqual([]);

  player.play();
  await pass(200);
  expect(heard()).toBe('before');
  expect(skewMs()).toBeLessThan(10);
});

test('a burst of seeks, with late news of each, does not stop playback', async () => {
  phone.statusMs = 600;
  await startPlaying();
  for (const positionMs of [5000, 25_000, 12_000]) {
    player.seek(positionMs);
    await pass(20);
  }
  await pass(2000);
  expect(state).toEqual({ playing: true, problem: null });
  expect(Math.abs(heardMs() - 13_950)).toBeLessThan(100);
});

test('a failed load is named, leaves the other side playable, and is tried again on play', async () => {
  phone.unloadable.add('after');
  await startPlaying();
  expect(state).toEqual({ playing: false, problem: expect.stringContaining('After could not be loaded') });
  player.listen({ mode: 'before' });
  player.play();
  await pass(1000);
  expect(heard()).toBe('before');

  phone.unloadable.clear();
  player.pause();
  player.listen({ mode: 'after' });
  player.play();
  await pass(1000);
  expect([heard(), state.problem]).toEqual(['after', null]);
});

test('an old render does not play on for a new one that failed to load', async () => {
  await startPlaying();
  phone.unloadable.add('newer');
  give('newer');
  await pass(500);
  expect([heard(), state.playing]).toEqual(['', false]);
});

test('a player that dies without an event is noticed', async () => {
  await startPlaying();
  phone.sound('after').fail();
  await pass(300);
  expect(state).toEqual({ playing: false, problem: expect.stringContaining('After') });
});

test('a start that the system refuses says so', async () => {
  phone.refusesToPlay = true;
  await startPlaying();
  expect(state).toEqual({ playing: false, problem: expect.stringContaining('could not start') });
});

test('the end of the track stops and rewinds, unless a loop ends there', async () => {
  await startPlaying();
  player.seek(29_000);
  await pass(2000);
  expect([state.playing, player.positionMs]).toEqual([false, 0]);
  player.listen({ loop: { startMs: 28_000, endMs: 30_000 } });
  player.play();
  await pass(7000);
  expect([state.playing, heard()]).toEqual([true, 'after']);
});

test('closing while files load leaves nothing open', async () => {
  give();
  await pass(20);
  player.close();
  await pass(500);
  expect(phone.sounds).toEqual([]);
});

test('the skew check plays silently and reports the corrected skew', async () => {
  const skew = measureSkew('check', phone.durationMs);
  expect((await listen(3500)).filter(({ uri }) => uri !== '')).toEqual([]);
  expect(await skew).toBeLessThan(10);
});
