// New code runs at half its speed until the browser has compiled it. So while the user picks a file, a new worker washes
// a made-up track, and keeps nothing of it.
import { analyzeTrack } from '../analysis/analyzeTrack';
import { seededRandom } from '../dsp/random';
import { toSourceTags } from '../formats/tags/sourceTags';
import type { Track } from '../formats/track';
import type { Job } from '../job';
import { MAX_BLOCK_FRAMES, type FilePorts } from '../ports';
import { measureTrack } from '../verify/measureTrack';
import { recipeFor } from '../wash/plan';
import { renderTrack } from '../wash/render';

const SAMPLE_RATE = 48_000;
const BEATS = 360;

/** Beats of dull noise, which now and then pass full scale. */
function madeUpTrack(): Track {
  const random = seededRandom(1);
  let dull = 0;
  const beat = (): Float32Array =>
    new Float32Array(MAX_BLOCK_FRAMES).map((_, at) => (dull = 0.9 * dull + 0.5 * (random() - 0.5)) / (1 + at / 2000));
  const bar = Array.from({ length: 7 }, () => [beat(), beat()]);
  const frames = BEATS * MAX_BLOCK_FRAMES;
  const sizes = { frames, durationMs: (1000 * frames) / SAMPLE_RATE, sizeBytes: 8 * frames, audioBytes: 8 * frames };
  const kind = { format: 'wav', codec: 'pcm-f32', sampleRate: SAMPLE_RATE, channels: 2 } as const;
  return {
    key: 'rehearsal',
    info: { ...kind, ...sizes, notices: [], playsAsIs: true, tags: toSourceTags([]) },
    async *blocks() {
      for (let at = 0; at < BEATS; at++) yield bar[at % bar.length];
    },
  };
}

export async function rehearse(files: FilePorts, job: Job): Promise<void> {
  const track = madeUpTrack();
  const profile = await analyzeTrack(track, {}, job);
  await renderTrack(track, { profile, ...recipeFor(profile, 'deep-clean'), repairs: [], output: null }, files, job);
  await measureTrack(track, track, job);
}
