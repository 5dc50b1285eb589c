import { LoudnessMeter } from 'audio-engine/dsp/loudness';
import type { TrackStore } from 'audio-engine/formats/trackStore';

/** What a file reads as, with every 101st sample so that a shift or a seam shows; or why it is refused. */
export function summarize(store: TrackStore, path: string) {
  return store
    .useFresh(path, async ({ info, blocks }) => {
      const loudness = new LoudnessMeter(info.sampleRate, info.channels);
      const samples: number[] = [];
      let at = 0;
      for await (const block of blocks()) {
        loudness.push(block);
        for (; at < block[0].length; at += 101) samples.push(block[0][at]);
        at -= block[0].length;
      }
      return { info, lufs: loudness.integratedLufs() ?? -70, samples, refusal: null };
    })
    .catch((error) => ({ info: null, lufs: -70, samples: [], refusal: error.message }));
}
