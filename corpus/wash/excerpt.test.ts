// Excerpts of real recordings, with their repairs on, against the whole render that takes over from them.
import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';

import { dbToGain, median, PRESETS, profileOf, recipeFor } from 'audio-engine';
import { differenceDb } from 'audio-engine/wash/testing/bench';

import { analyzed, engine, newFile } from './washing';
import { decode } from '../support/ffmpeg';
import { recording, recordings, sampleOf } from '../support/recordings';

async function spanOf(file, { startMs, endMs }, gainDb = 0) {
  const { channels } = await decode(file, `atrim=${startMs / 1000}:${endMs / 1000}`);
  return channels.map((samples) => samples.map((sample) => sample * dbToGain(gainDb)));
}

const changes = [];
for (const file of [...sampleOf(recordings('generated'), 1, 5), ...sampleOf(recordings('spoken'), 1, 5)]) {
  const profile = profileOf(await analyzed(file));
  const startMs = 1000 * Math.floor(profile.source.durationMs / 1700);
  const span = { startMs, endMs: startMs + 3000 };
  const preset = recipeFor(profile, profile.content === 'music' ? 'natural-master' : 'voice-clean');
  const recipes = {
    'Auto Wash': recipeFor(profile),
    'a preset': preset,
    'a slider': { ...preset, controls: { ...preset.controls, mudCutDb: 6 } },
  };
  let last;
  for (const [change, recipe] of Object.entries(recipes)) {
    const [early, whole, late] = [newFile(), newFile(), newFile()];
    const excerpt = await engine.renderExcerpt(file, { profile, span, recipe, last, output: early });
    const render = await engine.render(file, { profile, ...recipe, output: whole });
    last = { controls: recipe.controls, gainDb: render.gainDb, lufs: render.lufs };
    const { gainDb } = await engine.renderExcerpt(file, { profile, span, recipe, last, output: late });
    changes.push({
      change,
      name: `${basename(file)}, ${change}`,
      stepDb: Math.abs(render.gainDb + render.matchGainDb - excerpt.gainDb - excerpt.matchGainDb),
      differenceDb: differenceDb((await decode(late)).channels, await spanOf(whole, span, gainDb - render.gainDb)),
    });
  }
}

function worstOf(t, key, changes) {
  const [worst] = changes.toSorted((a, b) => b[key] - a[key]);
  const middle = median(changes.map((change) => change[key]));
  t.diagnostic(
    `${changes.length} changes: median ${middle.toFixed(2)}, worst ${worst[key].toFixed(2)} (${worst.name})`,
  );
}

test('at equal gain, an excerpt is within -50 dB of the whole render', (t) => {
  worstOf(t, 'differenceDb', changes);
  assert.deepEqual(
    changes.filter((change) => !(change.differenceDb < -50)),
    [],
  );
});

// The player glides over whatever is left.
for (const [kind, options] of [
  ['a slider', {}],
  ['a preset', {}],
  ['Auto Wash', { todo: 'Before the first render, what the repairs and the limiter cost is not known' }],
]) {
  test(`after ${kind}, the matched level is predicted within 0.3 dB`, options, (t) => {
    const own = changes.filter(({ change }) => change === kind);
    worstOf(t, 'stepDb', own);
    assert.deepEqual(
      own.filter(({ stepDb }) => !(stepDb <= 0.3)),
      [],
    );
  });
}

test('what each repair removed, added to the repaired track, gives back the source', async (t) => {
  const file = recording('spoken/speech_portuguese_hum50.mp3');
  const profile = profileOf(await analyzed(file));
  const recipe = { ...recipeFor(profile), controls: { ...PRESETS.auto.base, targetLufs: -23 } };
  assert.ok(recipe.repairs.length > 0);
  const span = { startMs: 5000, endMs: 8000 };
  const source = await spanOf(file, span);
  const total = source.map((samples) => new Float32Array(samples.length));
  for (const removedBy of [undefined, 'ceilingDbtp', ...recipe.repairs]) {
    const output = newFile();
    const { gainDb } = await engine.renderExcerpt(file, { profile, span, recipe, removedBy, output });
    const part = await spanOf(output, { startMs: 0, endMs: 3000 }, -gainDb);
    total.forEach((samples, channel) => part[channel].forEach((sample, at) => (samples[at] += sample)));
  }
  t.diagnostic(`${recipe.repairs.join(', ')}: ${differenceDb(total, source).toFixed(1)} dB`);
  assert.ok(differenceDb(total, source) < -60);
});
