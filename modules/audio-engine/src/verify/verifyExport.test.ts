import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { createEngine } from '../createEngine';
import { verifyExport } from './verifyExport';
import { seededRandom } from '../dsp/random';
import { resampled } from '../dsp/resampler';
import { planExport } from '../export/plan';
import { nodeAac } from '../formats/aac/nodeAac';
import { writeAudio } from '../formats/write/writeAudio';
import { MemoryFiles } from '../testing/memoryFiles';
import { concat, mix, sine, whiteNoise } from '../testing/signals';
import { collect, streamOf } from '../testing/streams';

const RATE = 44_100;
const TAGS = { title: '夜の歌 🎵', artist: 'Ana "Q" <b>', explicit: true, aiNote: 'Drums by a model' };
const at = (seconds) => Math.round(seconds * RATE);

/** Six seconds of plucked notes over a little noise. */
function tune(seed) {
  const random = seededRandom(seed);
  const notes = Array.from({ length: 24 }, () =>
    sine({ hz: 300 + 1200 * random(), db: -12, seconds: 0.25, sampleRate: RATE }).map(
      (sample, frame) => sample * Math.exp(-frame / 6000),
    ),
  );
  const melody = concat(notes);
  return [0, 1].map((side) => mix(melody, whiteNoise(melody.length, -40, 2 * seed + side)));
}

const SONG = tune(1);
const edited = (edit) => SONG.map((samples, channel) => edit(samples.slice(), channel));

/** Writes `audio` as an export of `source`, lets `damage` at its bytes, and verifies it. */
async function verify(audio, { source = SONG, spec = {}, damage = (bytes) => bytes, request = {} } = {}) {
  const files = new MemoryFiles();
  const engine = createEngine({ files, aac: nodeAac });
  const plain = { format: 'wav24', sampleRate: RATE, metadata: TAGS };
  await writeAudio(files, 'source', { ...plain, channels: source.length }, streamOf(source));
  await writeAudio(files, 'export', { ...plain, channels: audio.length, ...spec }, streamOf(audio));
  files.contents.set('export', damage(files.contents.get('export')));
  const info = await engine.probe('source', {});
  const plan = planExport(info, { format: request.format ?? 'wav24', rate: 'keep', stereo: false });
  const wanted = { ceilingDbtp: -1, targetLufs: null, metadata: TAGS, ...request };
  return verifyExport(engine, 'export', { sourceFile: 'source', source: info, plan, ...wanted });
}

/** Exactly these checks do not pass, and each of them offers a fix. */
function assertVerdict(verification, overall, ids, reason) {
  const flagged = verification.checks.filter(({ verdict }) => verdict !== 'pass');
  assert.deepEqual([verification.overall, flagged.map(({ id }) => id)], [overall, ids], verification.summary);
  assert.match(verification.summary, reason);
  assert.ok(flagged.every(({ fix, meaning }) => fix && meaning));
}

for (const format of ['wav16', 'wav24', 'm4a']) {
  test(`a faithful ${format} passes, and its tags read back`, async () => {
    const verification = await verify(SONG, { spec: { format }, request: { format } });
    assertVerdict(verification, 'pass', [], /passed every check/);
    assert.equal(verification.durationDeltaMs, 0);
    assert.deepEqual(verification.leftOut, []);
    assert.ok(Math.abs(verification.bitRateKbps / { wav16: 1411, wav24: 2117, m4a: 256 }[format] - 1) < 0.1);
  });
}

test('a truncated WAV fails', async () => {
  const verification = await verify(SONG, { damage: (bytes) => bytes.subarray(0, 44 + 6 * at(4)) });
  assertVerdict(verification, 'fail', ['duration', 'format', 'metadata'], /2.0 s shorter/);
  assert.deepEqual([verification.durationMatch, verification.durationDeltaMs], [false, -2000]);
});

test('a WAV that lost only its last 10 ms fails too', async () => {
  const verification = await verify(SONG, { damage: (bytes) => bytes.subarray(0, 44 + 6 * at(5.99)) });
  assertVerdict(verification, 'fail', ['format', 'metadata'], /ends before its own header/);
});

test('a file that cannot be decoded fails, and does not throw', async () => {
  for (const length of [0, 20, 50_000]) {
    const m4a = { spec: { format: 'm4a' }, request: { format: 'm4a' }, damage: (bytes) => bytes.subarray(0, length) };
    assertVerdict(await verify(SONG, m4a), 'fail', ['format'], /could not be read back/);
  }
});

test('the duration may differ by 50 ms and no more', async () => {
  const padded = (ms) => edited((samples) => concat([samples, new Float32Array(at(ms / 1000))]));
  assert.equal((await verify(padded(50))).overall, 'pass');
  assertVerdict(await verify(padded(52)), 'fail', ['duration'], /52 ms longer/);
});

test('added clipping fails', async () => {
  const verification = await verify(edited((samples) => samples.fill(1, at(2), at(2) + 3)));
  assertVerdict(verification, 'fail', ['truePeak', 'clipping'], /6 samples are clipped/);
});

test('a true peak over the ceiling fails, even where every sample is under it', async () => {
  const tone = (db) => {
    const samples = sine({ hz: RATE / 4, db, seconds: 1, sampleRate: RATE, phaseDegrees: 45 });
    return [samples.map((sample, frame) => sample * Math.min(1, frame / 999, (RATE - frame) / 999))];
  };
  assert.equal((await verify(tone(-0.95), { source: tone(-6) })).overall, 'pass');
  assertVerdict(await verify(tone(-0.8), { source: tone(-6) }), 'fail', ['truePeak'], /0.\d\d dB over the ceiling/);
});

test('the wrong rate, channel count or format fails for that reason alone', async () => {
  const at48 = await collect(resampled(streamOf(SONG), 2, RATE, 48_000));
  assertVerdict(await verify(at48, { spec: { sampleRate: 48_000 } }), 'fail', ['sampleRate'], /48 kHz, not 44.1 kHz/);
  assertVerdict(await verify([SONG[0]]), 'fail', ['channels'], /mono, not stereo/);
  assertVerdict(await verify(SONG, { spec: { format: 'wav16' } }), 'fail', ['format'], /WAV 16-bit inside/);
  assertVerdict(await verify(SONG, { spec: { format: 'm4a' } }), 'fail', ['format'], /M4A AAC inside/);
});

test('a silenced stretch of 25 ms or more is found, in one channel or both', async () => {
  const gap = fc.record({
    startMs: fc.integer({ min: 30, max: 4000 }),
    ms: fc.integer({ min: 25, max: 1900 }),
    isOneSided: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(gap, async ({ startMs, ms, isOneSided }) => {
      const silence = (samples, channel) =>
        isOneSided && channel === 0 ? samples : samples.fill(0, at(startMs / 1000), at((startMs + ms) / 1000));
      const verification = await verify(edited(silence), { spec: { format: 'wav16' }, request: { format: 'wav16' } });
      assertVerdict(verification, 'fail', ['content'], /drops out at 0:0\d for [\d.]+ m?s\.$/);
    }),
    { seed: 4, numRuns: 12 },
  );
});

test('a DC offset that was taken out of a silent start and end is no dropout', async () => {
  const padded = edited((samples) => samples.fill(0, 0, at(1)).fill(0, at(5)));
  const source = padded.map((samples) => samples.map((sample) => sample + 0.2));
  assertVerdict(await verify(padded, { source }), 'pass', [], /passed/);
});

describe('a repaired export', () => {
  const scaled = (samples, db) => samples.map((sample) => sample * 10 ** (db / 20));
  /** A phrase, then digital silence, in every two seconds. */
  const phrases = (samples) => samples.map((sample, frame) => (frame % at(2) < at(1.25) ? sample : 0));
  const [voice, guest, stranger] = [SONG[0], tune(2)[0], tune(3)[0]].map(phrases);
  const buzz = mix(...[1, 3, 7, 9, 13, 21].map((n) => sine({ hz: 50 * n, db: -24, seconds: 6, sampleRate: RATE })));
  const hiss = whiteNoise(voice.length, -10, 7);
  const uneven = voice.map((sample, frame) => (frame < at(2) ? sample : sample / 16));
  const inRoom = mix(voice, scaled(hiss, -24));
  const both = mix(scaled(voice, -3), scaled(guest, -3));
  const REPAIRS = {
    'noise taken down': [[mix(voice, hiss)], [mix(voice, scaled(hiss, -50))]],
    'buzz taken out from under a quiet guest, who is raised by 24 dB': [[mix(uneven, buzz)], [voice]],
    'a click taken out of a pause': [[voice.slice().fill(0.9, at(1.6), at(1.6) + 20)], [voice]],
    'a side with only buzz filled in': [
      [inRoom, scaled(buzz, -12)],
      [inRoom, inRoom],
    ],
    'an inverted side turned back': [
      [voice, voice.map((sample) => -sample)],
      [voice, voice],
    ],
    'two voices centred and evened': [
      [voice, scaled(guest, -12)],
      [both, both],
    ],
    'clipped tops rebuilt': [[voice.map((sample) => Math.max(-0.03, Math.min(0.03, sample)))], [voice]],
    'a faint voice on a DC offset raised by 60 dB': [[scaled(voice, -60).map((sample) => sample + 0.05)], [voice]],
  };
  for (const [name, [source, repaired]] of Object.entries(REPAIRS)) {
    test(`passes with ${name}, and fails once it is spoiled`, async () => {
      const spoiled = (edit) =>
        verify(
          repaired.map((samples) => edit(samples.slice())),
          { source },
        );
      assertVerdict(await verify(repaired, { source }), 'pass', [], /passed/);
      assertVerdict(await spoiled((samples) => samples.fill(0, at(0.5), at(0.55))), 'fail', ['content'], /drops out/);
      assertVerdict(await spoiled(() => stranger), 'fail', ['content'], /does not line up/);
    });
  }
});

test('a quiet passage that is gone is a dropout, though quieter than the rest', async () => {
  const source = edited((samples) => samples.map((sample, frame) => (frame < at(2) ? sample / 10 : sample)));
  const verification = await verify(
    edited((samples) => samples.fill(0, 0, at(2))),
    { source },
  );
  assertVerdict(verification, 'fail', ['content'], /drops out at 0:00 for 2.0 s/);
});

test('a silent export of a silent recording warns', async () => {
  const silence = [new Float32Array(RATE)];
  assertVerdict(await verify(silence, { source: silence }), 'warn', ['loudness'], /has no sound/);
});

test('what Release Prep needs is measured on the export, not on its source', async () => {
  const padded = edited((samples) => samples.fill(0, 0, at(3)));
  const { sound, tags } = await verify([padded[0], padded[0].map((sample) => -sample)]);
  assert.deepEqual(new Set(sound.issues.map(({ type }) => type)), new Set(['stereo', 'silence']));
  assert.ok(sound.correlation < -0.99 && Math.abs(sound.silenceLeadMs - 3000) < 20);
  assert.deepEqual(tags, { ...TAGS, artwork: null });
});

test('a file of nothing but silence fails', async () => {
  assertVerdict(
    await verify(edited((samples) => samples.fill(0))),
    'fail',
    ['content', 'loudness'],
    /drops out at 0:00 for 6.0 s/,
  );
});

test('a shift fails, with its size and direction', async () => {
  for (const ms of [5, 23, 46]) {
    const frames = at(ms / 1000);
    const late = edited((samples) => samples.copyWithin(frames, 0).fill(0, 0, frames));
    assertVerdict(await verify(late), 'fail', ['content'], new RegExp(`runs ${ms} ms late`));
    assertVerdict(await verify(SONG, { source: late }), 'fail', ['content'], new RegExp(`runs ${ms} ms early`));
  }
});

test('a dying note whose attack was compressed is not taken for a shift', async () => {
  for (const hz of [440, 660, 1500]) {
    for (const decayPerSecond of [10, 20, 40]) {
      for (const most of [0.1, 0.2, 0.4]) {
        const note = (level) =>
          sine({ hz, db: -3, seconds: 0.28, sampleRate: RATE }).map(
            (sample, frame) => sample * level(Math.exp((-decayPerSecond * frame) / RATE)),
          );
        const squashed = note((level) => Math.min(most, level));
        const { overall, summary } = await verify([squashed], { source: [note((level) => level)] });
        assert.equal(overall, 'pass', `${hz} Hz, ${decayPerSecond}, ${most}: ${summary}`);
      }
    }
  }
});

test('other content fails, in the whole file or in one passage', async () => {
  const other = tune(2);
  assertVerdict(await verify(other), 'fail', ['content'], /does not line up/);
  const spliced = edited((samples, channel) => {
    samples.set(other[channel].subarray(at(3), at(4.5)), at(3));
    return samples;
  });
  assertVerdict(
    await verify(spliced),
    'fail',
    ['content'],
    /does not line up with your recording at 0:0[23] for 1.5 s/,
  );
});

test('stripped or altered tags are a warning', async () => {
  const stripped = await verify(SONG, { spec: { metadata: null } });
  assertVerdict(stripped, 'warn', ['metadata'], /title, artist, explicit flag and AI-use note did not read back/);
  assert.equal(stripped.metadataPresent, false);
  assert.deepEqual(stripped.leftOut, ['title', 'artist', 'comment', 'explicit flag']);
  assertVerdict(await verify(SONG, { spec: { metadata: { ...TAGS, artist: '???' } } }), 'warn', ['metadata'], /artist/);
  const untitled = { metadata: { ...TAGS, title: ' ' } };
  assertVerdict(await verify(SONG, { spec: untitled, request: untitled }), 'warn', ['metadata'], /no title/);
});

test('any text reads back from both kinds of file', async () => {
  const short = SONG.map((samples) => samples.subarray(0, 500));
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.constantFrom('a\0b', 'x\ud83c', 'a\nb', 'Ã©'),
  );
  const tags = fc.record({ title: text.map((rest) => `T${rest}`), artist: text, aiNote: text, explicit: fc.boolean() });
  for (const [format, numRuns] of [
    ['wav24', 100],
    ['m4a', 6],
  ]) {
    await fc.assert(
      fc.asyncProperty(tags, async (metadata) => {
        const options = { source: short, spec: { format, metadata }, request: { format, metadata } };
        assertVerdict(await verify(short, options), 'pass', [], /passed/);
      }),
      { seed: 9, numRuns },
    );
  }
});

test('loudness over 0.5 LU from the target is a warning', async () => {
  const { integratedLufs } = await verify(SONG);
  assert.equal((await verify(SONG, { request: { targetLufs: integratedLufs + 0.45 } })).overall, 'pass');
  const quiet = await verify(SONG, { request: { targetLufs: integratedLufs + 0.6 } });
  assertVerdict(quiet, 'warn', ['loudness'], /0.6 LU quieter/);
});

test('a failure that says nothing about the bytes gives no verdict', async () => {
  const engine = createEngine({ files: new MemoryFiles(), aac: nodeAac });
  await assert.rejects(verifyExport(engine, 'missing', { sourceFile: 'source' }), { code: 'read-failed' });
});
