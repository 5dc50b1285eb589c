// An excerpt cannot wait for the whole track to be measured, so its gain is solved on a montage: short cuts from all
// over the track, end to end.
import { measureEnvelope, type LevelEnvelope } from './envelope';
import { predictLoudness } from './prediction';
import { goalOf, solve, type Solution } from './solve';
import { passageLufs } from '../../analysis/passage';
import { lufsToPower } from '../../dsp/loudnessScale';
import { mean } from '../../dsp/statistics';
import type { IndexRange } from '../../formats/audioStream';
import { DecodedAudio } from '../../formats/decodedAudio';
import { keepRanges, partOf } from '../../formats/pieces';
import type { Track } from '../../formats/track';
import type { Job } from '../../job';
import type { TrackProfile } from '../../model/analysis';
import type { ChainControls } from '../../model/controls';
import { PRESETS } from '../../model/presets';
import type { KnownRender, MasterRequest } from '../../model/render';
import type { Block } from '../../ports';
import { ridden } from '../../repairs/levelling';
import { repairedTrack } from '../../repairs/repairedTrack';
import { playableOf } from '../playable';
import { Premaster } from '../premaster';

const CUTS = 30;
/** Long against the compressor's release. */
const CUT_MS = 1000;
const UNTOUCHED: ChainControls = { ...PRESETS.auto.base, ceilingDbtp: Infinity };

/**
 * The track's seconds are ranked by loudness and split into equal groups, and the most typical of each is cut. So
 * the montage has the track's own share of loud and quiet. A short track is taken whole.
 */
function cutsOf(profile: TrackProfile): IndexRange[] {
  const { frames, sampleRate } = profile.source;
  const length = (CUT_MS * sampleRate) / 1000;
  if (frames <= CUTS * length) return [{ start: 0, end: frames }];
  const ranked = Array.from({ length: Math.floor(frames / length) }, (_, at) => ({
    start: at * length,
    end: (at + 1) * length,
    power: lufsToPower(
      passageLufs(profile.detail.passageLufs, { startMs: at * CUT_MS, endMs: (at + 1) * CUT_MS }) ?? -Infinity,
    ),
  })).sort((a, b) => a.power - b.power);
  return Array.from({ length: CUTS }, (_, at) => {
    const group = ranked.slice((at * ranked.length) / CUTS, ((at + 1) * ranked.length) / CUTS);
    const typical = mean(group.map(({ power }) => power));
    return group.reduce((a, b) => (Math.abs(b.power - typical) < Math.abs(a.power - typical) ? b : a));
  }).sort((a, b) => a.start - b.start);
}

interface Montage {
  sourceKey: string;
  /** Of the source, or of a repair of it. */
  key: string;
  audio: DecodedAudio;
  /** Those of the latest prediction, by their premaster's key. The next mostly needs one of them again. */
  envelopes: Map<string, LevelEnvelope>;
}

let latest: Montage | null = null;

/** `track`, which is `source` or a repair of it, leaving its montage behind when it is first read through. */
export function leavingMontage(source: Track, track: Track, profile: TrackProfile): Track {
  async function* gathered(): AsyncGenerator<Block> {
    const [audio, cuts] = [new DecodedAudio(track.info.channels), cutsOf(profile)];
    let position = 0;
    for await (const block of track.blocks()) {
      for (const { start, end } of cuts) {
        if (end <= position || start >= position + block[0].length) continue;
        audio.append(partOf(block, Math.max(0, start - position), end - position));
      }
      position += block[0].length;
      yield block;
    }
    latest = { sourceKey: source.key, key: track.key, audio, envelopes: new Map() };
  }
  return { ...track, blocks: (from) => (from || latest?.key === track.key ? track.blocks(from) : gathered()) };
}

/**
 * With whichever repairs it was last read with. Read afresh, it is only levelled: the other repairs change the loudness
 * little, and would take too long to start for each cut.
 */
async function montageOf(source: Track, request: MasterRequest, breathe: () => Promise<void>): Promise<Montage> {
  if (latest?.sourceKey === source.key) return latest;
  const audio = new DecodedAudio(source.info.channels);
  const track = repairedTrack(source, { ...request, repairs: request.repairs.filter((id) => id === 'levelling') });
  for (const cut of cutsOf(request.profile)) {
    await breathe();
    for await (const block of keepRanges(track.blocks(cut.start), [cut], cut.start)) audio.append(block);
  }
  latest = { sourceKey: source.key, key: track.key, audio, envelopes: new Map() };
  return latest;
}

/** Compression's ride goes by the place in the track, so each cut is put back in its place for it. */
async function* riddenCuts(audio: DecodedAudio, request: MasterRequest): AsyncGenerator<Block> {
  const info = request.profile.source;
  for (const [at, cut] of cutsOf(request.profile).entries()) {
    async function* blocks(from = 0): AsyncGenerator<Block> {
      if (from < cut.start) yield Array.from({ length: info.channels }, () => new Float32Array(cut.start - from));
      yield* audio.blocks(at * (cut.end - cut.start));
    }
    yield* keepRanges(ridden({ key: `cut ${at}`, info, blocks }, request).blocks(cut.start), [cut], cut.start);
  }
}

/** What the solve of the whole track will find, in a time that does not grow with it. */
export async function predictSolution(
  source: Track,
  request: MasterRequest,
  last: KnownRender | undefined,
  job: Job,
): Promise<Solution> {
  const breathe = (): Promise<void> => job.checkpoint({ stage: 'tuning', fraction: 1, rounds: [] });
  const whole = request.profile.source;
  const montage = await montageOf(source, request, breathe);
  const info = { ...whole, frames: Math.min(whole.frames, (CUTS * CUT_MS * whole.sampleRate) / 1000) };
  const profile = { ...request.profile, source: info };

  const kept = montage.envelopes;
  montage.envelopes = new Map();
  async function envelopeUnder(controls: ChainControls): Promise<LevelEnvelope> {
    const { sampleRate } = controls === UNTOUCHED ? whole : playableOf(whole);
    const track: Track = { key: 'montage', info, blocks: () => riddenCuts(montage.audio, { ...request, controls }) };
    const premaster = new Premaster(track, { ...request, profile, controls }, sampleRate);
    const { key } = premaster;
    const envelope = montage.envelopes.get(key) ?? kept.get(key) ?? (await measureEnvelope(premaster, job));
    montage.envelopes.set(key, envelope);
    return envelope;
  }

  // The montage is off from the whole by about as much as it was for the last render, or else for the source.
  const goal = goalOf(request);
  const known = last ?? {
    controls: UNTOUCHED,
    gainDb: goal.targetLufs - (goal.sourceLufs ?? 0),
    lufs: goal.targetLufs,
  };
  const { limitDb } = goalOf({ profile, controls: known.controls });
  const { lufs } = predictLoudness(await envelopeUnder(known.controls), known.gainDb, limitDb);
  const biasLu = known.lufs === null || lufs === null || goal.sourceLufs === null ? 0 : known.lufs - lufs;
  return solve(await envelopeUnder(request.controls), { ...goal, biasLu }, breathe);
}
