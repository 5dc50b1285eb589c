import assert from 'node:assert/strict';
import { basename } from 'node:path';

import type { PresetId } from 'audio-engine';

import { exportOf } from '../support/exporting';
import { ffmpeg } from '../support/ffmpeg';

/** Exported as the app does it, once verification has found the source's content in it. */
export async function exported(file: string, preset: PresetId = 'auto'): Promise<string> {
  const { output, verification } = await exportOf(file, { preset });
  const content = verification.checks.find(({ id }) => id === 'content');
  assert.equal(content?.verdict, 'pass', `${basename(file)}: ${verification.summary}`);
  return output;
}

/** By ffmpeg, over the parts of a file that `spans` name in seconds. */
export async function lufsDuring(file: string, spans: readonly (readonly [number, number])[]): Promise<number> {
  const select = spans.map(([from, to]) => `between(t,${from},${to})`).join('+');
  const filters = `asetnsamples=256,aselect='${select}',ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-`;
  const readings = await ffmpeg('-i', file, '-af', filters, '-f', 'null', '-');
  return Number(readings.toString().split('=').at(-1));
}
