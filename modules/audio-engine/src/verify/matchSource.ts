import { DropoutFinder } from './dropouts';
import { LineUp } from './lineUp';
import { BIN_SAMPLES, outlineSampleMs, outlinesOf, pairOutlines } from './outline';
import { resampled } from '../dsp/resampler';
import type { Track } from '../formats/track';
import type { SourceMatch } from '../model/export';

/** Bounds what is stored with a report. */
const MAX_STRETCHES = 100;

/** Reads all of `file`, with its source beside it, and compares them for as long as both last. */
export async function matchSource(file: Track, source: Track): Promise<SourceMatch> {
  const { sampleRate } = file.info;
  const { channels, sampleRate: sourceRate } = source.info;
  const sampleMs = outlineSampleMs(sampleRate);
  const lineUp = new LineUp(sampleMs);
  const dropoutFinder = new DropoutFinder(BIN_SAMPLES * sampleMs);
  const originals = outlinesOf(resampled(source.blocks(), channels, sourceRate, sampleRate), sampleRate, channels);
  let startMs = 0;
  try {
    for await (const outline of outlinesOf(file.blocks(), sampleRate, file.info.channels)) {
      const { value: original } = await originals.next();
      if (!original) continue;
      const pairs = pairOutlines(outline, original);
      const endMs = startMs + pairs[0].file.samples.length * sampleMs;
      lineUp.push(pairs, { startMs, endMs });
      dropoutFinder.push(pairs, startMs);
      startMs = endMs;
    }
  } finally {
    await originals.return();
  }
  const dropouts = dropoutFinder.finish(startMs).slice(0, MAX_STRETCHES);
  const { shiftMs, differences } = lineUp.finish(dropouts);
  return {
    linesUp: shiftMs === 0 && differences.length === 0,
    shiftMs,
    differences: differences.slice(0, MAX_STRETCHES),
    dropouts,
  };
}
