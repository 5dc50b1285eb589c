import { drain } from '../drain';
import { matchSource } from './matchSource';
import { ClippingMeter } from '../dsp/clipping';
import { finiteOrNull, gainToDb } from '../dsp/level';
import { LoudnessMeter } from '../dsp/loudness';
import { TruePeakMeter } from '../dsp/truePeak';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { Measurement } from '../model/export';
import type { Block } from '../ports';
import { reported } from '../wash/reported';

/** Meters a file in one pass, and in the same pass compares it with `source` where one is given. */
export async function measureTrack(track: Track, source: Track | null, job: Job): Promise<Measurement> {
  const { sampleRate, channels, frames } = track.info;
  const loudness = new LoudnessMeter(sampleRate, channels);
  const truePeak = new TruePeakMeter(sampleRate, channels);
  const clipping = new ClippingMeter(channels);

  async function* blocks(): AsyncGenerator<Block> {
    for await (const block of reported(track.blocks(), frames, job, { stage: 'verifying' })) {
      for (const meter of [loudness, truePeak, clipping]) meter.push(block);
      yield block;
    }
  }

  const match = source && (await matchSource({ info: track.info, blocks }, source));
  if (!match) await drain(blocks());
  return {
    source: { ...track.info },
    integratedLufs: loudness.integratedLufs(),
    truePeakDbtp: finiteOrNull(gainToDb(truePeak.finish())),
    clippedSamples: clipping.clippedSamples,
    match,
  };
}
