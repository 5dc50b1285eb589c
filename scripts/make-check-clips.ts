// Makes the clips of "Check audio engine", which the app has no encoders for. Needs ffmpeg and espeak-ng.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_TONE, type Clip } from 'audio-engine/worker/protocol';

import { ffmpeg } from '../corpus/support/ffmpeg';
import { scratchFolder } from '../corpus/support/recordings';

const folder = scratchFolder();

async function encoded(name: string, input: string[], flags: string): Promise<string> {
  const file = join(folder, name);
  await ffmpeg(...input, ...flags.split(' '), '-bitexact', file);
  return readFileSync(file, 'base64');
}

function tone(sampleRate: number): string[] {
  const wave = `${TEST_TONE.amplitude}*sin(2*PI*${TEST_TONE.hz}*t)`;
  return ['-f', 'lavfi', '-i', `aevalsrc=${wave}|${wave}:s=${sampleRate}:d=${TEST_TONE.clipMs / 1000}`];
}

/** Two speakers, one far quieter, in one ear only, over hum and hiss. */
function poorRecording(): string[] {
  const turns = [
    [
      'en+m3',
      'This is a check of the audio engine. It takes about a minute. Nothing leaves this device. Shall we begin?',
    ],
    [
      'en+f3',
      'Yes, go ahead. I am sitting further away, so my voice is much lower. Can you still hear me? That is all.',
    ],
  ];
  const inputs = turns.flatMap(([voice, words], at) => {
    const file = join(folder, `turn${at}.wav`);
    execFileSync('espeak-ng', ['-v', voice, '-s', '140', '-w', file, words]);
    return ['-i', file];
  });
  const graph = [
    '[0]adelay=1000,apad=pad_dur=1,volume=-3dB[near]',
    '[1]apad=pad_dur=1,volume=-16dB[far]',
    '[near][far]concat=v=0:a=1,aresample=48000[talk]',
    'aevalsrc=0.006*sin(2*PI*50*t)+0.004*sin(2*PI*150*t)+0.003*sin(2*PI*250*t):s=48000[hum]',
    'anoisesrc=color=pink:amplitude=0.015:seed=1[hiss]',
    '[talk][hum][hiss]amix=3:duration=first:normalize=0,pan=stereo|c0=c0',
  ];
  return [...inputs, '-filter_complex', graph.join(';')];
}

const clips: Record<Clip, string> = {
  mp3: await encoded('tone.mp3', tone(44_100), '-q:a 4'),
  aac: await encoded('aac.m4a', tone(44_100), '-b:a 48k'),
  opus: await encoded('tone.opus', tone(48_000), '-b:a 32k'),
  flac: await encoded('tone.flac', tone(8000), '-sample_fmt s16 -metadata_header_padding 0'),
  alac: await encoded('alac.m4a', tone(8000), '-c:a alac -sample_fmt s16p'),
  voice: await encoded('voice.mp3', poorRecording(), '-ar 22050 -b:a 40k -joint_stereo 0'),
};
const target = join(import.meta.dirname, '../modules/audio-engine/src/worker/checkClips.json');
writeFileSync(target, `${JSON.stringify(clips, null, 2)}\n`);
