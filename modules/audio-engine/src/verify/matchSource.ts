import { Alignment } from './alignment';
import { BIN_SAMPLES, decimatedSampleMs, decimatedWindows, pairChannels } from './decimated';
import { DropoutFinder } from './dropouts';
import { resampled } from '../dsp/resampler';
import type { Track } from '../formats/track';
import type { SourceMatch } from '../model/export';
import { MAX_STRETCHES } from '../model/stretches';

/** Reads all of `file`, with its source beside it, and compares them for as long as both last. */
export async function matchSource(file: Track, source: Track): Promise<SourceMatch> {
  const { sampleRate } = file.info;
  const { channels, sampleRate: sourceRate } = source.info;
  const sampleMs = decimatedSampleMs(sampleRate);
  const alignment = new Alignment(sampleMs);
  const dropoutFinder = new DropoutFinder(BIN_SAMPLES * sampleMs);
  const originals = decimatedWindows(
    resampled(source.blocks(), channels, sourceRate, sampleRate),
    sampleRate,
    channels,
  );
  let startMs = 0;
  try {
    for await (const window of decimatedWindows(file.blocks(), sampleRate, file.info.channels)) {
      const { value: original } = await originals.next();
      if (!original) continue;
      const pairs = pairChannels(window, original);
      const endMs = startMs + pairs[0].file.samples.length * sampleMs;
      alignment.push(pairs, { startMs, endMs });
      dropoutFinder.push(pairs);
      startMs = endMs;
    }
  } finally {
    await originals.return();
  }
  const dropouts = dropoutFinder.finish().slice(0, MAX_STRETCHES);
  const { shiftMs, differences } = alignment.finish(dropouts);
  return {
    linesUp: shiftMs === 0 && differences.length === 0,
    shiftMs,
    differences: differences.slice(0, MAX_STRETCHES),
    dropouts,
  };
}
