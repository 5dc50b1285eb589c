import { analyzed } from './analyzed';
import { collect } from './streams';
import { RATE } from './synthetic';
import type { Content, TrackReport } from '../model/analysis';
import { PRESETS } from '../model/presets';
import { repairsFor } from '../model/repairs';
import type { Repair } from '../repairs/repair';
import { trackOf } from '../wash/testing/bench';

/** What analysis finds in audio at the synthetic tracks' rate, and what one repair then makes of it. */
export async function repairedBy(
  repair: Repair,
  content: Content,
  channels: Float32Array[],
  compAmount = 0,
): Promise<{ report: TrackReport; output: Float32Array[] }> {
  const audio = { sampleRate: RATE, channels };
  const report = analyzed(audio, { content });
  const controls = { ...PRESETS.auto.base, compAmount };
  const track = repair(trackOf(audio), { profile: report, presetId: 'auto', controls, repairs: repairsFor(report) });
  return { report, output: await collect(track.blocks()) };
}
