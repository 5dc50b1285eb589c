// The way that audio takes through the chain, shared by the survey and the final pass.
import { CHUNK_FRAMES, Rack, type Lane } from '../dsp/rack';
import { resampled } from '../dsp/resampler';
import { sum } from '../dsp/statistics';
import type { Track } from '../formats/track';
import type { MasterRequest } from '../model/render';
import { toneStages } from './tone';

export interface Chunk {
  lanes: readonly Lane[];
  /** How many of its frames are the track's. Silence follows them. */
  frames: number;
}

/** One run over a track, through everything ahead of the gain. */
export class TonePass {
  readonly rack: Rack;

  constructor(
    private readonly track: Track,
    private readonly request: MasterRequest,
    sampleRate: number,
  ) {
    this.rack = new Rack(sampleRate, track.info.channels);
  }

  /** Whole chunks, which go on for at least `tailFrames` after the track so that a delay can run out. */
  async *chunks(tailFrames: number): AsyncGenerator<Chunk> {
    const { rack, track } = this;
    const stages = toneStages(rack, this.request);
    const lanes = rack.allocateLanes();
    const delayChunks = sum(stages.map((stage) => stage.delayChunks ?? 0));
    const inside: number[] = [];
    function* shaped(framesIn: number): Generator<Chunk> {
      for (const lane of lanes) lane.fill(0, framesIn);
      for (const stage of stages) stage.process(lanes);
      if (inside.push(framesIn) <= delayChunks) return;
      const [frames] = inside.splice(0, 1);
      // The file ends here, so the filters' ringing must not count towards its peaks.
      for (const lane of lanes) lane.fill(0, frames);
      yield { lanes, frames };
    }

    let filled = 0;
    for await (const block of resampled(track.blocks(), rack.channels, track.info.sampleRate, rack.sampleRate)) {
      for (let at = 0; at < block[0].length;) {
        const frames = Math.min(block[0].length - at, CHUNK_FRAMES - filled);
        lanes.forEach((lane, channel) => lane.set(block[channel].subarray(at, at + frames), filled));
        at += frames;
        filled = (filled + frames) % CHUNK_FRAMES;
        if (filled === 0) yield* shaped(CHUNK_FRAMES);
      }
    }
    yield* shaped(filled);
    const silentChunks = delayChunks + (CHUNK_FRAMES - filled < tailFrames ? 1 : 0);
    for (let chunk = 0; chunk < silentChunks; chunk++) yield* shaped(0);
  }
}
