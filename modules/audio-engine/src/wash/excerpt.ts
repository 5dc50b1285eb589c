// A few seconds of a track for the player, made in a time that does not grow with the track.
import { beforeGainDb } from './findings';
import { predictSolution } from './loudness/montage';
import { goalOf } from './loudness/solve';
import { amplified, matchGainDb, playableOf, writePlayable } from './playable';
import { Premaster } from './premaster';
import { reported } from './reported';
import { passageSeries } from '../analysis/level/levels';
import { clamp, gainToDb, powerToDb } from '../dsp/level';
import { LoudnessMeter } from '../dsp/loudness';
import { CELL_FRAMES } from '../dsp/rack';
import { resampled } from '../dsp/resampler';
import { greatestCommonDivisor } from '../dsp/resamplerFilter';
import { dot, sum } from '../dsp/statistics';
import { TruePeakMeter } from '../dsp/truePeak';
import type { IndexRange } from '../formats/audioStream';
import { DecodedAudio } from '../formats/decodedAudio';
import { keepRanges } from '../formats/pieces';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import type { TrackProfile } from '../model/analysis';
import { CONTROL_IDS, isControlId } from '../model/controls';
import { PRESETS } from '../model/presets';
import type { StageId } from '../model/recipe';
import type { Excerpt, ExcerptRequest, KnownRender, MasterRequest } from '../model/render';
import { REPAIR_IDS } from '../model/repairs';
import type { Block, FilePorts } from '../ports';
import { ridden } from '../repairs/levelling';
import { repairedTrack } from '../repairs/repairedTrack';

/** The filters, the dynamic cuts and the limiter have forgotten what lies further back. */
const PRE_ROLL_MS = 1000;
/** On music, the compressor takes longer. */
const COMPRESSOR_PRE_ROLL_MS = 3000;

/** What was removed is written at this level, unweighted so that rumble is not raised without end, under this peak. */
const REMOVED_RMS_DB = -24;
const REMOVED_PEAK_DB = -6;
/** Whatever peaks this far under the track's loudness is rounding, not sound. */
const NOTHING_DB = 70;

type ExcerptAudio = Pick<Excerpt, 'gainDb' | 'matchGainDb' | 'isSilent'> & { blocks: AsyncIterable<Block> };

interface Work {
  source: Track;
  taps: Taps;
  request: MasterRequest;
  last: KnownRender | undefined;
  job: Job;
}

/** One span of a track, at the player's rate, as it is at any point of the chain. */
class Taps {
  constructor(
    private readonly source: Track,
    readonly sampleRate: number,
    private readonly range: IndexRange,
  ) {}

  get frames(): number {
    return this.range.end - this.range.start;
  }

  plain(track = this.source): AsyncIterable<Block> {
    const { channels, sampleRate } = track.info;
    return this.from(sampleRate === this.sampleRate ? 0 : PRE_ROLL_MS, (fromFrame) =>
      resampled(track.blocks(fromFrame), channels, sampleRate, this.sampleRate),
    );
  }

  mastered(repaired: Track, request: MasterRequest, gainDb = 0, limitDb = Infinity): AsyncIterable<Block> {
    const premaster = new Premaster(ridden(repaired, request), request, this.sampleRate);
    const isSlow = request.controls.compAmount > 0 && request.profile.content === 'music';
    const preRollMs = isSlow ? COMPRESSOR_PRE_ROLL_MS : PRE_ROLL_MS;
    return this.from(preRollMs, (fromFrame) => premaster.limited(gainDb, limitDb, { fromFrame }));
  }

  /** Starts `run` early, on a frame where the resampler and the cells fall as they do in a run of the whole track. */
  private from(preRollMs: number, run: (fromFrame: number) => AsyncIterable<Block>): AsyncIterable<Block> {
    const { sampleRate, range } = this;
    const sourceRate = this.source.info.sampleRate;
    const period = (CELL_FRAMES * sampleRate) / greatestCommonDivisor(sourceRate, sampleRate);
    const first = period * Math.max(0, Math.floor((range.start - (preRollMs * sampleRate) / 1000) / period));
    return keepRanges(run((first * sourceRate) / sampleRate), [range], first);
  }
}

/** What goes into one stage, and what comes out of it. */
async function endsOf(stage: StageId, { source, taps, request, last, job }: Work): Promise<AsyncIterable<Block>[]> {
  if (!isControlId(stage)) {
    return [0, 1].map((past) => {
      const upToHere = REPAIR_IDS.slice(0, REPAIR_IDS.indexOf(stage) + past);
      const repairs = request.repairs.filter((id) => upToHere.includes(id));
      return taps.plain(repairedTrack(source, { ...request, repairs }));
    });
  }
  const repaired = repairedTrack(source, request);
  if (stage === 'targetLufs' || stage === 'ceilingDbtp') {
    const { gainDb } = await predictSolution(source, request, last, job);
    return [Infinity, goalOf(request).limitDb - gainDb].map((limitDb) => taps.mastered(repaired, request, 0, limitDb));
  }
  return [0, 1].map((past) => {
    const controls = { ...PRESETS.auto.base };
    for (const id of CONTROL_IDS.slice(0, CONTROL_IDS.indexOf(stage) + past)) controls[id] = request.controls[id];
    return taps.mastered(repaired, { ...request, controls });
  });
}

async function removedAudio(stage: StageId, work: Work): Promise<ExcerptAudio> {
  const { taps, request, job } = work;
  const { source, analysis } = request.profile;
  const removed = Array.from({ length: source.channels }, () => new Float32Array(taps.frames));
  for (const [end, blocks] of (await endsOf(stage, work)).entries()) {
    const sign = end === 0 ? 1 : -1;
    let start = 0;
    for await (const block of reported(blocks, taps.frames, job, { stage: 'rendering' })) {
      removed.forEach((samples, channel) =>
        block[channel].forEach((sample, at) => (samples[start + at] += sign * sample)),
      );
      start += block[0].length;
    }
  }
  const meter = new TruePeakMeter(taps.sampleRate, source.channels);
  meter.push(removed);
  const peakDb = gainToDb(meter.finish());
  const rmsDb = powerToDb(sum(removed.map((samples) => dot(samples, samples))) / taps.frames);
  const sourceLufs = analysis.integratedLufs ?? 0;
  const isSilent = peakDb < sourceLufs - NOTHING_DB;
  // Someone who has turned the volume up for a quiet source must not be blasted.
  const levelDb = Math.min(REMOVED_RMS_DB, sourceLufs + beforeGainDb(request.profile));
  const gainDb = isSilent ? 0 : Math.min(levelDb - rmsDb, REMOVED_PEAK_DB - peakDb);
  const audio = new DecodedAudio(source.channels);
  audio.append(removed);
  return { blocks: amplified(audio.blocks(0), gainDb), gainDb, matchGainDb: 0 - gainDb, isSilent };
}

async function afterAudio({ source, taps, request, last, job }: Work): Promise<ExcerptAudio> {
  const { gainDb, lufs } = await predictSolution(source, request, last, job);
  const blocks = taps.mastered(repairedTrack(source, request), request, gainDb, goalOf(request).limitDb);
  return { blocks, gainDb, matchGainDb: matchGainDb(request.profile, lufs), isSilent: false };
}

function beforeAudio(taps: Taps, profile: TrackProfile): ExcerptAudio {
  const gainDb = beforeGainDb(profile);
  return { blocks: amplified(taps.plain(), gainDb), gainDb, matchGainDb: 0 - gainDb, isSilent: false };
}

export async function renderExcerpt(
  source: Track,
  { profile, span, output, recipe, last, removedBy }: ExcerptRequest,
  files: FilePorts,
  job: Job,
): Promise<Excerpt> {
  const playable = playableOf(profile.source);
  const { sampleRate, channels, frames } = playable;
  const start = clamp(Math.round((span.startMs * sampleRate) / 1000), 0, frames - 1);
  const end = clamp(Math.round((span.endMs * sampleRate) / 1000), start + 1, frames);
  const taps = new Taps(source, sampleRate, { start, end });
  const work = recipe && { source, taps, request: { ...recipe, profile }, last, job };
  const { blocks, ...levels } = work
    ? await (removedBy ? removedAudio(removedBy, work) : afterAudio(work))
    : beforeAudio(taps, profile);

  const meter = new LoudnessMeter(sampleRate, channels);
  async function* metered(): AsyncGenerator<Block> {
    for await (const block of blocks) {
      meter.push(block);
      yield block;
    }
  }
  await writePlayable(
    {
      output,
      playable: { ...playable, frames: taps.frames },
      // A removed click can stand 50 dB over the rest of what went.
      format: removedBy ? 'wav24' : 'wav16',
      blocks: metered(),
      progress: { stage: 'rendering' },
    },
    files,
    job,
  );
  const msOf = (frame: number): number => (1000 * frame) / sampleRate;
  return {
    ...levels,
    span: { startMs: msOf(start), endMs: msOf(end) },
    passageLufs: passageSeries(meter.stepPowers, msOf(meter.stepFrames)),
  };
}
