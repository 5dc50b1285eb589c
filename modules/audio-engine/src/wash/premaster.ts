import { stagesOf } from './stages';
import { dbToGain } from '../dsp/level';
import { Limiter } from '../dsp/limiter';
import { CHUNK_FRAMES, Rack, type Lane } from '../dsp/rack';
import { Reblocker } from '../dsp/reblocker';
import { resampled } from '../dsp/resampler';
import { sum } from '../dsp/statistics';
import type { Track } from '../formats/track';
import type { MasterRequest } from '../model/render';
import type { Block } from '../ports';

export interface PremasterChunk {
  lanes: readonly Lane[];
  /** How many of its frames are the track's. Silence follows them. */
  frames: number;
}

/** Five minutes of stereo at 44.1 kHz. */
const RECORDING_BYTES = 104 * 2 ** 20;
/** Fewer stages run again about as fast as their output is copied. */
const RECORDING_STAGES = 3;

/** A track as it leaves everything ahead of the gain. It lives for one job. */
export class Premaster {
  private recording: PremasterChunk[] | null = null;

  constructor(
    private readonly track: Track,
    readonly request: MasterRequest,
    readonly sampleRate: number,
  ) {}

  /** Each run needs its own. */
  newRack(): Rack {
    return new Rack(this.sampleRate, this.track.info.channels);
  }

  /**
   * Whole chunks, ending with a silent one in which a delay can run out. With `keeps`, a song on a long chain is
   * recorded, and later runs play it back.
   */
  async *chunks(rack: Rack, { keeps = false } = {}): AsyncGenerator<PremasterChunk> {
    const lanes = rack.allocateLanes();
    if (this.recording) {
      for (const chunk of this.recording) {
        lanes.forEach((lane, channel) => lane.set(chunk.lanes[channel]));
        yield { lanes, frames: chunk.frames };
      }
      return;
    }
    const stages = stagesOf(rack, this.request);
    const bytes = (this.request.profile.source.durationMs / 1000) * rack.sampleRate * rack.channels * 4;
    const recording =
      keeps && stages.length >= RECORDING_STAGES && bytes <= RECORDING_BYTES ? ([] as PremasterChunk[]) : null;
    const delayChunks = sum(stages.map((stage) => stage.delayChunks ?? 0));
    const inside: number[] = [];
    for await (const framesIn of this.fill(lanes, delayChunks + 1)) {
      for (const lane of lanes) lane.fill(0, framesIn);
      for (const stage of stages) stage.process(lanes);
      if (inside.push(framesIn) <= delayChunks) continue;
      const [frames] = inside.splice(0, 1);
      // The file ends here, so the filters' ringing must not count towards its peaks.
      for (const lane of lanes) lane.fill(0, frames);
      recording?.push({ lanes: lanes.map((lane) => lane.slice()), frames });
      yield { lanes, frames };
    }
    this.recording = recording;
  }

  /** Fills the lanes from the track again and again, and gives the frames in them each time. */
  private async *fill(lanes: Lane[], emptyChunks: number): AsyncGenerator<number> {
    const { info } = this.track;
    const reblocker = new Reblocker(lanes);
    for await (const block of resampled(this.track.blocks(), info.channels, info.sampleRate, this.sampleRate)) {
      for (const [lane] of reblocker.push(block)) yield lane.length;
    }
    yield reblocker.filled;
    for (let chunk = 0; chunk < emptyChunks; chunk++) yield 0;
  }
}

/** The whole chain's output, with the limiter's delay taken out. Mono goes on both sides where `channels` is 2. */
export async function* limited(
  rack: Rack,
  chunks: AsyncIterable<PremasterChunk>,
  gainDb: number,
  ceilingDb: number,
  channels: number,
): AsyncGenerator<Block> {
  const limiter = new Limiter(rack, dbToGain(gainDb), dbToGain(ceilingDb));
  let early = limiter.delayFrames;
  let owed = 0;
  const silence = rack.allocateLanes();
  async function* flushed(): AsyncGenerator<PremasterChunk> {
    yield* chunks;
    while (owed > 0) yield { lanes: silence.map((lane) => lane.fill(0)), frames: 0 };
  }
  for await (const { lanes, frames } of flushed()) {
    limiter.process(lanes);
    owed += frames;
    const skipped = Math.min(early, CHUNK_FRAMES);
    const count = Math.min(owed, CHUNK_FRAMES - skipped);
    const block = lanes.map((lane) => lane.subarray(skipped, skipped + count));
    if (count > 0) yield block.length < channels ? [block[0], block[0]] : block;
    owed -= count;
    early -= skipped;
  }
}
