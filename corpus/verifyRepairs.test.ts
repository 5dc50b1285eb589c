// Repairs change a waveform far more than the controls do. The content check has to tell that from harm.
import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';

import { verifyExport } from 'audio-engine';

import { saved } from './formats/generated';
import { engine, exportOf } from './support/exporting';
import { ffmpeg } from './support/ffmpeg';
import { cleanRecordings, recording, recordings, sampleOf } from './support/recordings';

const REPORTED = [
  'quiet-click.flac',
  'faint.wav',
  'left.wav',
  'one-voice-a-side.flac',
  'guest-24dB.flac',
  'plosives.flac',
];
const BUZZ = '0.04*(mod(50.1*t,1)-0.5)';
/** As ffmpeg expressions of a voice, V, that peaks near full scale. */
const PLANTED = {
  hum: '0.7*V+0.012*(sin(377*t)+sin(1131*t)+sin(1885*t)+sin(2639*t))',
  buzz: `0.7*V+${BUZZ}`,
  'a guest 24 dB down': 'V*if(between(t,6,14),0.063,1)',
  'a guest 24 dB down, with buzz': `V*if(between(t,6,14),0.063,1)+0.5*${BUZZ}`,
  'a side with only hiss': 'V|0.002*(random(0)-0.5)',
  'an inverted side': 'V|-V',
  clipping: 'clip(6*V,-1,1)',
  clicks: '0.1*V+0.8*lt(mod(t+0.2,1.1),0.0002)',
  'a faint level': 'V/1000',
};
const LEVELLED = 'aresample=32000,aformat=flt:channel_layouts=mono,dynaudnorm=g=301:m=100:b=1';

const voices = cleanRecordings('speech');
const sources = [
  ...[...REPORTED.map((name) => recording(`faults/${name}`)), ...recordings('spoken')].map((file) => ({
    name: basename(file),
    inputs: ['-i', file],
  })),
  ...Object.entries(PLANTED).flatMap(([fault, expression], index) =>
    [voices[index], voices.at(-1 - index)].map((voice) => {
      const planted = `aeval='${expression.replaceAll('V', 'val(0)')}':c=${expression.includes('|') ? 'stereo' : 'mono'}`;
      return {
        name: `${basename(voice)} with ${fault}`,
        inputs: ['-i', voice, '-af', `${LEVELLED},adelay=1500,${planted}`],
      };
    }),
  ),
  ...recordings('noise').map((noise, index) => {
    const mixed = `[0]${LEVELLED}[voice];[1]${LEVELLED},volume=-12dB[noise];[voice][noise]amix=duration=first`;
    const inputs = ['-i', voices[2 * index], '-stream_loop', '3', '-i', noise, '-filter_complex', mixed];
    return { name: `${basename(voices[2 * index])} with ${basename(noise)}`, inputs };
  }),
];
const cases = sources.flatMap((source) => ['auto', 'voice-clean'].map((preset) => ({ ...source, preset })));
const alwaysRun = (['faults/quiet-dc.flac', 'spoken/home_twochannel_hum.wav'] as const).map((name) => ({
  name,
  inputs: ['-i', recording(name)],
  preset: 'auto',
}));

for (const [index, { name, inputs, preset }] of [...alwaysRun, ...sampleOf(cases, 3, 2)].entries()) {
  test(`${name}, ${preset}: the export passes, and fails once it is spoiled`, async () => {
    const source = saved(`source-${index}.wav`);
    await ffmpeg(...inputs, '-vn', '-t', '30', '-c:a', 'pcm_f32le', source);
    const { output, request, verification } = await exportOf(source, { preset, format: 'wav16' });
    assert.notEqual(verification.overall, 'fail', verification.summary);

    const { sampleRate, channels, frames } = request.plan;
    const lasting = (seconds: number) => channels * Math.round(seconds * sampleRate);
    const SPOILINGS = {
      'a gap': (samples, loudest) => samples.fill(0, loudest - lasting(0.05), loudest + lasting(0.05)),
      'a shift': (samples) => samples.copyWithin(lasting(0.023), 0),
      'other sound': (samples) => samples.reverse(),
    };
    for (const [harm, spoil] of Object.entries(SPOILINGS)) {
      const bytes = new Uint8Array(readFileSync(output));
      const samples = new Int16Array(bytes.buffer, 44, frames * channels);
      const inner = samples.subarray(lasting(0.1));
      spoil(samples, lasting(0.1) + inner.indexOf(inner.reduce((a, b) => Math.max(a, b))));
      const { checks } = await verifyExport(engine, saved('spoiled.wav', bytes), request);
      assert.equal(checks.find(({ id }) => id === 'content').verdict, 'fail', harm);
    }
    [source, output].forEach((file) => rmSync(file));
  });
}
