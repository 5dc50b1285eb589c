// What the limiter and mono bass cost the sound. The limiter's peer is x42's dpl, which ffmpeg runs.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { PRESETS } from 'audio-engine';
import { LoudnessMeter } from 'audio-engine/dsp/loudness';
import { dot, median, percentile } from 'audio-engine/dsp/statistics';
import { mastered } from 'audio-engine/wash/testing/bench';

import { middleOf, saved } from './washing';
import { decode } from '../support/ffmpeg';
import { cleanRecordings, recording, recordings, sampleOf } from '../support/recordings';

/** A gain drawn straight between this many points a second moves slower than about 15 Hz. */
const KNOTS_PER_SECOND = 30;

function lufsOf({ sampleRate, channels }) {
  const meter = new LoudnessMeter(sampleRate, channels.length);
  meter.push(channels);
  return meter.integratedLufs();
}

/** The source through dpl at this loudness, with its delay taken out. */
async function throughDpl(source, lufs) {
  const file = saved(source);
  const plugin = `http\\\\://gareus.org/oss/lv2/dpl#${source.channels.length === 1 ? 'mono' : 'stereo'}`;
  let [gainDb, output, last] = [lufs - lufsOf(source), source, null];
  for (let round = 0; round < 8; round++) {
    output = await decode(file, `volume=${gainDb}dB,lv2=p=${plugin}:c=threshold=-1|truepeak=1|release=0.01`);
    const missLu = lufs - lufsOf(output);
    if (Math.abs(missLu) < 0.02) break;
    const slope = last ? (last.missLu - missLu) / (gainDb - last.gainDb) : 0.75;
    last = { gainDb, missLu };
    gainDb += missLu / Math.max(slope, 0.05);
  }
  const opening = source.channels[0].subarray(0, 2 * source.sampleRate);
  const matches = Array.from({ length: 150 }, (_, delay) => dot(opening, output.channels[0].subarray(delay)));
  return output.channels.map((samples) => samples.subarray(matches.indexOf(Math.max(...matches))));
}

/** Fits the best slow gain from source to output by least squares. What that leaves is distortion. */
function costOf({ sampleRate, channels }, output) {
  const step = Math.round(sampleRate / KNOTS_PER_SECOND);
  const knots = Math.floor(output[0].length / step) + 1;
  const [own, shared, matched] = [0, 1, 2].map(() => new Float64Array(knots));
  let energy = 0;
  channels.forEach((source, channel) => {
    for (let at = 0; at < (knots - 1) * step; at++) {
      const knot = Math.floor(at / step);
      const late = source[at] * (at / step - knot);
      const early = source[at] - late;
      own[knot] += early * early;
      own[knot + 1] += late * late;
      shared[knot] += early * late;
      matched[knot] += early * output[channel][at];
      matched[knot + 1] += late * output[channel][at];
      energy += output[channel][at] ** 2;
    }
  });
  const audible = 1e-3 * median(own);
  const [gains, pivots] = [matched.slice(), own.map((value) => value + 1e-12)];
  for (let knot = 1; knot < knots; knot++) {
    pivots[knot] -= shared[knot - 1] ** 2 / pivots[knot - 1];
    gains[knot] -= (shared[knot - 1] * gains[knot - 1]) / pivots[knot - 1];
  }
  for (let knot = knots - 1; knot >= 0; knot--) {
    gains[knot] = (gains[knot] - shared[knot] * (gains[knot + 1] ?? 0)) / pivots[knot];
  }
  const heard = gains.filter((_, knot) => own[knot] > audible);
  return {
    distortionDb: 10 * Math.log10(Math.max(1e-10, 1 - dot(gains, matched) / energy)),
    slowGainDb: 20 * Math.log10(percentile(heard, 0.99) / percentile(heard, 0.01)),
  };
}

async function compared(source, targetLufs) {
  const ours = await mastered(source, { targetLufs });
  return [ours.channels, await throughDpl(source, lufsOf(ours))].map((output) => costOf(source, output));
}

test('at -10 LUFS, songs are distorted 3 dB less than by dpl, for at most 1 dB more slow gain', async (t) => {
  const gaps = [];
  for (const file of sampleOf([...cleanRecordings('music'), ...recordings('generated')], 7, 4)) {
    const [ours, dpl] = await compared(await middleOf(file, 15), -10);
    // A song that is this loud already says nothing of a limiter.
    if (dpl.distortionDb < -60) continue;
    const [distortionDb, slowGainDb] = [ours.distortionDb - dpl.distortionDb, ours.slowGainDb - dpl.slowGainDb];
    gaps.push({ name: basename(file), distortionDb, slowGainDb });
  }
  const [distortionDb, slowGainDb] = ['distortionDb', 'slowGainDb'].map((key) => {
    const [worst] = gaps.toSorted((a, b) => b[key] - a[key]);
    const middle = median(gaps.map((gap) => gap[key]));
    t.diagnostic(
      `${key} on ${gaps.length}: median ${middle.toFixed(2)}, worst ${worst[key].toFixed(2)} (${worst.name})`,
    );
    return middle;
  });
  assert.ok(gaps.length >= 3 && distortionDb <= -3 && slowGainDb <= 1);
});

test('two bass notes driven for -9 LUFS are distorted by at most 2.9%', async (t) => {
  const costs = await compared(await decode(recording('faults/two-bass-notes.flac')), -9);
  const [ours, dpl] = costs.map(({ distortionDb }) => 100 * 10 ** (distortionDb / 20));
  t.diagnostic(`${ours.toFixed(2)}%; dpl at equal loudness ${dpl.toFixed(2)}%`);
  assert.ok(ours <= 2.9);
});

test('mono bass does not ring ahead of a panned kick', async (t) => {
  const source = await decode(recording('faults/kick-left.flac'));
  const { channels } = await mastered(source, PRESETS['natural-master'].base);
  const lead = 0.02 * source.sampleRate;
  const peakOf = (from, to) => Math.max(...channels.flatMap((samples) => [...samples.slice(from, to).map(Math.abs)]));
  const ringsDb = [];
  let lastSound = 0;
  source.channels[0].forEach((sample, at) => {
    if (Math.abs(sample) < 1e-3) return;
    if (at - lastSound > 5 * lead) ringsDb.push(20 * Math.log10(peakOf(at - lead, at) / peakOf(at, at + lead)));
    lastSound = at;
  });
  t.diagnostic(`${ringsDb.length} kicks; at worst ${Math.max(...ringsDb).toFixed(1)} dB in the 20 ms before`);
  assert.ok(ringsDb.length >= 3 && ringsDb.every((db) => db < -45));
});
