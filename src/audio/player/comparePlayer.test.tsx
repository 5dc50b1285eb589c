import { phone } from '@/src/testing/slowExpoAv';
import { EngineError, gainToDb } from 'audio-engine';

import { ComparePlayer, type PlayerState } from './comparePlayer';
import { openExpoSound } from './expoSound';
import { levelOffset } from './matchedLevel';
import { measurePlayer } from './measurePlayer';
import { plainTake } from './take';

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
  player.setSources([plainTake('before', 'before', gainDb), { ...plainTake('after', fileUri), matchGainDb }]);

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

test('nothing is opened before Play, and the audio mode is set only at the first', async () => {
  give();
  await pass(500);
  expect([phone.sounds.length, phone.modesSet]).toEqual([0, 0]);
  await startPlaying('newer');
  player.pause();
  give('newest');
  await pass(500);
  expect(phone.sounds.map(({ uri }) => uri)).toEqual(['before']);
  await startPlaying('newest');
  expect(phone.modesSet).toBe(1);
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

test('a correction does not overshoot behind the buffers of Android and Bluetooth', async () => {
  phone.bufferMs = 1000;
  await startPlaying();
  player.seek(5000);
  const skewsMs = [];
  for (let at = 0; at < 60; at++) {
    await pass(100);
    skewsMs.push(phone.sound('before').positionMs - phone.sound('after').positionMs);
  }
  expect(skewsMs[2]).toBeGreaterThan(40);
  expect(Math.min(...skewsMs)).toBeGreaterThan(-7);
  expect(skewMs()).toBeLessThan(7);
});

test('the check of the player is silent, and reports the corrected drift and the time of a switch', async () => {
  const timing = measurePlayer('check', phone.durationMs);
  expect((await listen(7000)).filter(({ uri }) => uri !== '')).toEqual([]);
  const { worstDriftMs, switchMs } = await timing;
  expect(worstDriftMs).toBeLessThan(10);
  expect(switchMs).toBe(6);
});

test('a loop is matched by its own loudness, and the real level is the true difference', async () => {
  const series = (first: number, second: number) => ({ stepMs: 15_000, values: [first, second] });
  const source = series(-20, -32);
  player.setSources([
    plainTake('before', 'before'),
    { ...plainTake('after', 'after'), matchGainDb: -4, passageLufs: series(-16, -16) },
  ]);
  player.play();
  const levelsDb = [];
  for (const match of [
    { loop: null },
    { loop: { startMs: 16_000, endMs: 20_000 } },
    { loop: null, isMatched: false },
  ]) {
    player.setLevels(levelOffset({ source, isMatched: true, ...match }));
    await pass(1000);
    levelsDb.push(Math.round(gainToDb(phone.audible()[0].volume)));
  }
  expect(levelsDb).toEqual([-4, -16, 0]);
});

describe('excerpts', () => {
  const files = new Map();
  let made = 0;
  const excerpts = (side, id, { renderMs = 50, failure = null } = {}) => ({
    side,
    id,
    async make(span) {
      await new Promise((resolve) => setTimeout(resolve, renderMs));
      if (failure) throw failure;
      const path = `${id} ${++made}`;
      files.set(path, span);
      starts[path] = span.startMs;
      phone.lengthsMs[path] = span.endMs - span.startMs;
      return { ...plainTake(side, path), span, matchGainDb: side === 'after' ? -6 : 0, master: { id, gainDb: 6 } };
    },
    discard: ({ path }) => files.delete(path),
  });
  const starts = {};
  const inTrack = (moments) =>
    moments.map(({ uri, positionMs }) => ({ uri, positionMs: positionMs + (starts[uri] ?? 0) }));
  const soundsOf = (moments) => [...new Set(moments.map(({ uri }) => uri.split(' ')[0]))];
  const change = (...maker) => player.setSources([plainTake('before', 'before'), excerpts('after', ...maker)]);

  beforeEach(() => {
    made = 0;
    phone.durationMs = 2_400_000;
    player = new ComparePlayer(openExpoSound, phone.durationMs, { onState: (next) => (state = next) });
    player.listen({ mode: 'after' });
  });
  afterEach(async () => {
    player.close();
    await pass(10_000);
    expect(files.size).toBe(0);
  });

  test('a change is heard at once and unbroken, until the whole render takes over without a step', async () => {
    await startPlaying();
    change('new');
    const moments = await listen(700);
    expect(soundsOf(moments)).toEqual(['after', 'new']);
    moments.push(...(await listen(30_000)));
    expect([made, files.size]).toEqual([3, 1]);

    const whole = { ...plainTake('after', 'whole'), matchGainDb: -6, master: { id: 'new', gainDb: 7.5 } };
    player.setSources([plainTake('before', 'before'), whole]);
    const levelsDb = [];
    for (let at = 0; at < 500; at++) {
      moments.push(...(await listen(5)));
      levelsDb.push(gainToDb(phone.audible()[0].volume) + (heard() === 'whole' ? 7.5 : 6));
    }
    expectUnbroken(inTrack(moments));
    expect(soundsOf(moments)).toEqual(['after', 'new', 'whole']);
    expect(Math.max(...levelsDb.slice(1).map((db, at) => Math.abs(db - levelsDb[at])))).toBeLessThan(0.3);
    expect(levelsDb.at(-1)).toBeCloseTo(1.5);
  });

  test('an excerpt at full volume is eased down to a quieter whole render', async () => {
    player.setLevels(() => 0);
    change('new');
    player.play();
    await pass(1500);
    player.setSources([
      plainTake('before', 'before'),
      { ...plainTake('after', 'whole'), master: { id: 'new', gainDb: 4.5 } },
    ]);
    const [moments, levelsDb] = [[], []];
    for (let at = 0; at < 500; at++) {
      moments.push(...(await listen(5)));
      levelsDb.push(gainToDb(phone.audible()[0].volume) + (heard() === 'whole' ? 4.5 : 6));
    }
    expectUnbroken(inTrack(moments));
    expect([soundsOf(moments), levelsDb[0], levelsDb.at(-1)]).toEqual([['new', 'whole'], 6, 4.5]);
    expect(Math.max(...levelsDb.slice(1).map((db, at) => Math.abs(db - levelsDb[at])))).toBeLessThan(0.3);
  });

  test('none is made until Play, and a seek is served by a new one on both sides', async () => {
    player.setSources([excerpts('before', 'source'), excerpts('after', 'new')]);
    await pass(1000);
    expect(made).toBe(0);
    player.play();
    await pass(1500);
    player.seek(1_000_000);
    await pass(1500);
    expect(Math.abs(inTrack(await listen(5))[0].positionMs - 1_001_250)).toBeLessThan(150);
    player.listen({ mode: 'before' });
    expect(soundsOf(await listen(10))).toEqual(['source']);
  });

  test.each([5000, 40_000])('a loop of %d ms goes round with no more excerpts once one holds it', async (lengthMs) => {
    await startPlaying();
    player.listen({ loop: { startMs: 60_000, endMs: 60_000 + lengthMs } });
    await pass(2000);
    change('new');
    await pass(2000);
    const madeSoFar = made;
    await pass(3 * lengthMs);
    expect([made, state.playing, heard()]).toEqual([madeSoFar, true, `new ${made}`]);
  });

  test('playback waits for an engine that falls behind, and goes on from the same place', async () => {
    change('slow', { renderMs: 7000 });
    player.play();
    const moments = inTrack(await listen(20_000)).filter(({ uri }) => uri !== '');
    expect([state.playing, moments.at(-1).uri]).toEqual([true, 'slow 2']);
    const resumed = moments.findIndex(({ uri }) => uri === 'slow 2');
    expect(Math.abs(moments[resumed].positionMs - moments[resumed - 1].positionMs)).toBeLessThan(130);
  });

  test('the end of the track stops and rewinds', async () => {
    change('new');
    player.seek(phone.durationMs - 2000);
    player.play();
    await pass(3000);
    expect([state, player.positionMs]).toEqual([{ playing: false, problem: null }, 0]);
  });

  test('a failure leaves the last render playing, and is named where there is nothing else to play', async () => {
    const failure = new EngineError('no-space', 'There is no space left.');
    await startPlaying();
    change('new', { failure });
    await pass(1000);
    expect([heard(), state.problem]).toEqual(['after', null]);
    player.close();
    change('new', { failure });
    player.play();
    await pass(1000);
    expect(state).toEqual({ playing: false, problem: 'After could not be loaded. There is no space left.' });
  });
});
