import type { LevelEnvelope } from './loudness/envelope';
import { stagesOf } from './stages';
import { dbToGain } from '../dsp/level';
import { Limiter } from '../dsp/limiter';
import { PeakDetector, replayedPeaks } from '../dsp/peakDetector';
import { CELL_FRAMES, CHUNK_FRAMES, Rack, type Lane } from '../dsp/rack';
import { Reblocker } from '../dsp/reblocker';
import { resampled } from '../dsp/resampler';
import { sum } from '../dsp/statistics';
import type { Track } from '../formats/track';
import type { MasterRequest } from '../model/render';
import type { Block } from '../ports';

interface PremasterChunk {
  lanes: readonly Lane[];
  /** How many of its frames are the track's. Silence follows them. */
  frames: number;
}

interface RunOptions {
  /** A song on a long chain is recorded, and later runs play it back. */
  keeps?: boolean;
  /** The frame of the track at which the stages start, knowing nothing of what came before. */
  fromFrame?: number;
  /** For a run of the whole track. Where it has every peak that the limiter needs, they are not looked for again. */
  envelope?: LevelEnvelope;
}

/** Five minutes of stereo at 44.1 kHz. */
const RECORDING_BYTES = 104 * 2 ** 20;
/** Fewer stages run again about as fast as their output is copied. */
const RECORDING_STAGES = 3;

/** A repaired track as it leaves everything ahead of the gain. It lives for one job. */
export class Premaster {
  private recording: PremasterChunk[] | null = null;

  constructor(
    private readonly track: Track,
    readonly request: MasterRequest,
    readonly sampleRate: number,
  ) {}

  /** Names its audio. */
  get key(): string {
    const { targetLufs, ceilingDbtp, ...ahead } = this.request.controls;
    const { content, analysis, detail, issues } = this.request.profile;
    const controls = Object.entries(ahead).sort();
    return JSON.stringify([this.track.key, this.sampleRate, controls, content, analysis, detail, issues]);
  }

  /** Each run needs its own. */
  newRack(): Rack {
    return new Rack(this.sampleRate, this.track.info.channels);
  }

  /** Whole chunks, and then `tailChunks` silent ones in which a delay can run out. */
  async *chunks(rack: Rack, tailChunks: number, options: RunOptions = {}): AsyncGenerator<PremasterChunk> {
    const lanes = rack.allocateLanes();
    if (this.recording && !options.fromFrame) {
      for (const chunk of this.recording) {
        lanes.forEach((lane, channel) => lane.set(chunk.lanes[channel]));
        yield { lanes, frames: chunk.frames };
      }
    } else {
      yield* this.processed(rack, lanes, options);
    }
    for (let chunk = 0; chunk < tailChunks; chunk++) yield { lanes: lanes.map((lane) => lane.fill(0)), frames: 0 };
  }

  /** The whole chain's output, with the limiter's delay taken out. */
  async *limited(gainDb: number, limitDb: number, options: RunOptions = {}): AsyncGenerator<Block> {
    const rack = this.newRack();
    const { envelope } = options;
    const knowsPeaks = envelope?.entryFrames === CELL_FRAMES && envelope.floor < dbToGain(limitDb - gainDb);
    const peaks = knowsPeaks ? replayedPeaks(envelope.peaks) : new PeakDetector(rack);
    const limiter = new Limiter(rack, peaks, dbToGain(gainDb), dbToGain(limitDb));
    let early = limiter.delayFrames;
    let owed = 0;
    for await (const { lanes, frames } of this.chunks(rack, Math.ceil(early / CHUNK_FRAMES), options)) {
      limiter.process(lanes);
      owed += frames;
      const skipped = Math.min(early, CHUNK_FRAMES);
      const count = Math.min(owed, CHUNK_FRAMES - skipped);
      if (count > 0) yield lanes.map((lane) => lane.subarray(skipped, skipped + count));
      owed -= count;
      early -= skipped;
    }
  }

  private async *processed(
    rack: Rack,
    lanes: Lane[],
    { keeps, fromFrame = 0 }: RunOptions,
  ): AsyncGenerator<PremasterChunk> {
    const { profile, repairs } = this.request;
    const stages = stagesOf(rack, this.request);
    const bytes = (profile.source.durationMs / 1000) * rack.sampleRate * rack.channels * 4;
    const isCostly = repairs.length > 0 || stages.length >= RECORDING_STAGES;
    const recording = keeps && isCostly && bytes <= RECORDING_BYTES ? ([] as PremasterChunk[]) : null;
    const delayChunks = sum(stages.map((stage) => stage.delayChunks ?? 0));
    const inside: number[] = [];
    for await (const framesIn of this.fill(lanes, fromFrame, delayChunks)) {
      for (const lane of lanes) lane.fill(0, framesIn);
      for (const stage of stages) stage.process(lanes);
      if (inside.push(framesIn) <= delayChunks) continue;
      const [frames] = inside.splice(0, 1);
      // The file ends here, so the filters' ringing must not count towards its peaks.
      for (const lane of lanes) lane.fill(0, frames);
      recording?.push({ lanes: lanes.map((lane) => lane.slice()), frames });
      yield { lanes, frames };
    }
    this.recording ??= recording;
  }

  /** Fills the lanes from the track again and again, and gives the frames in them each time. */
  private async *fill(lanes: Lane[], fromFrame: number, emptyChunks: number): AsyncGenerator<number> {
    const { channels, sampleRate } = this.track.info;
    const reblocker = new Reblocker(lanes);
    for await (const block of resampled(this.track.blocks(fromFrame), channels, sampleRate, this.sampleRate)) {
      for (const [lane] of reblocker.push(block)) yield lane.length;
    }
    yield reblocker.filled;
    for (let chunk = 0; chunk < emptyChunks; chunk++) yield 0;
  }
}
