import { PowerDetector } from '../../dsp/filter';
import { dbToGain } from '../../dsp/level';
import { lufsToPower } from '../../dsp/loudnessScale';
import { PeakDetector } from '../../dsp/peakDetector';
import { CELL_FRAMES, CHUNK_CELLS, type Lane, type Rack } from '../../dsp/rack';
import { resampledLength } from '../../dsp/resampledLength';
import { sum } from '../../dsp/statistics';
import type { Job } from '../../job';
import type { Premaster } from '../premaster';

/** What reaches the gain, reduced to the two numbers per stretch that decide loudness after limiting. */
export interface LevelEnvelope {
  sampleRate: number;
  frames: number;
  /** The length of one entry: a cell, or several on a long track. */
  entryFrames: number;
  /** True peaks. One too low for any target to limit may read as 0. */
  peaks: Float32Array;
  /** K-weighted power, summed over the channels. */
  powers: Float32Array;
  highestPeak: number;
}

/** 16 MB, which holds every cell of 23 minutes at 48 kHz. */
const MAX_ENTRIES = 2 ** 21;
/** The loudest target under the lowest ceiling leaves peaks 7 dB over the loudness, less what limiting takes. */
const LOWEST_LIMITED = dbToGain(4);

/** Makes an envelope of the chunks that go through it. */
class EnvelopeMeter {
  readonly envelope: LevelEnvelope;
  private readonly cells: number;
  private readonly pooling: number;
  private readonly sourcePower: number;
  private readonly peakDetector: PeakDetector;
  private readonly powerDetector: PowerDetector;
  private firstCell = 0;
  private powerSum = 0;

  constructor({ request, sampleRate }: Premaster, rack: Rack) {
    const { source, analysis } = request.profile;
    const frames = resampledLength(source.frames, source.sampleRate, sampleRate);
    this.cells = Math.ceil(frames / CELL_FRAMES);
    this.pooling = Math.max(0, Math.ceil(Math.log2(this.cells / MAX_ENTRIES)));
    this.sourcePower = lufsToPower(analysis.integratedLufs ?? 0);
    this.peakDetector = new PeakDetector(rack);
    this.powerDetector = PowerDetector.loudness(rack);
    const entries = (this.cells >> this.pooling) + 1;
    this.envelope = {
      sampleRate,
      frames,
      entryFrames: CELL_FRAMES << this.pooling,
      peaks: new Float32Array(entries),
      powers: new Float32Array(entries),
      highestPeak: 0,
    };
  }

  get fraction(): number {
    return Math.min(1, this.firstCell / this.cells);
  }

  push(lanes: readonly Lane[]): void {
    const cellPowers = this.powerDetector.read(lanes);
    this.powerSum += sum(cellPowers);
    // The chain can take most of the source's level away, so the floor also follows what has come through.
    const level = Math.sqrt(Math.min(this.sourcePower, this.powerSum / (this.firstCell + CHUNK_CELLS)));
    this.record(this.peakDetector.read(lanes, Math.min(this.envelope.highestPeak, level * LOWEST_LIMITED)), cellPowers);
    this.firstCell += CHUNK_CELLS;
  }

  private record(cellPeaks: Float32Array, cellPowers: Float32Array): void {
    const { firstCell, cells, pooling } = this;
    const { peaks, powers } = this.envelope;
    const weight = 2 ** -pooling;
    let highest = this.envelope.highestPeak;
    for (let cell = 0; cell < CHUNK_CELLS && firstCell + cell <= cells; cell++) {
      const peak = cellPeaks[cell];
      const peakEntry = Math.max(0, firstCell + cell - PeakDetector.DELAY_CELLS) >> pooling;
      if (peak > peaks[peakEntry]) peaks[peakEntry] = peak;
      if (peak > highest) highest = peak;
      powers[(firstCell + cell) >> pooling] += weight * cellPowers[cell];
    }
    this.envelope.highestPeak = highest;
  }
}

/** Runs the track through everything ahead of the gain. */
export async function measureEnvelope(premaster: Premaster, job: Job): Promise<LevelEnvelope> {
  const rack = premaster.newRack();
  const envelopeMeter = new EnvelopeMeter(premaster, rack);
  for await (const { lanes } of premaster.chunks(rack, 1, { keeps: true })) {
    await job.checkpoint({ stage: 'tuning', fraction: envelopeMeter.fraction, rounds: [] });
    envelopeMeter.push(lanes);
  }
  return envelopeMeter.envelope;
}

let latest: { key: string; envelope: LevelEnvelope } | null = null;

/** The latest envelope is kept, so that an export, or a new loudness or ceiling, needs no second one. */
export async function envelopeOf(premaster: Premaster, job: Job): Promise<LevelEnvelope> {
  const { key } = premaster;
  if (latest?.key === key) return latest.envelope;
  latest = null;
  const envelope = await measureEnvelope(premaster, job);
  latest = { key, envelope };
  return envelope;
}
