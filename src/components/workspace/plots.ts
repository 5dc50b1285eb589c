// The geometry of the two charts.
import { roundStep } from '@/src/components/timeline/viewport';
import type { Size } from '@/src/hooks/useSize';
import { clamp, formatHz, formatLevel, formatTime, median, type Band, type Series, type Spectrum } from 'audio-engine';

const LOWEST_HZ = 25;
const HIGHEST_HZ = 20000;
const GRID_HZ = [100, 1000, 10000];
const RANGE_DB = 54;
const TOP_MARGIN_DB = 4;

/** At the left of the loudness curves, for the scale's figures. */
export const SCALE_WIDTH = 34;
const POINT_PITCH = 2;
const TIME_PITCH = 64;
/** A fade or a pause runs off the bottom this far under its track's usual level, and does not squeeze the rest. */
const DEPTH_LU = 26;

interface GridLine {
  at: number;
  text: string;
}

export interface Plot {
  /** An SVG path for each side. */
  curves: string[];
  columns: GridLine[];
  rows: GridLine[];
}

/** A `null` leaves a gap. A point with a gap on both sides becomes a dot. */
function pathThrough(points: ([x: number, y: number] | null)[]): string {
  return points
    .map((point, index) => {
      if (!point) return '';
      const place = `${point[0].toFixed(1)} ${point[1].toFixed(1)}`;
      return points[index - 1] ? `L${place}` : `M${place}h0`;
    })
    .join('');
}

function xOfHz(hz: number, width: number): number {
  return width * clamp(Math.log(hz / LOWEST_HZ) / Math.log(HIGHEST_HZ / LOWEST_HZ), 0, 1);
}

export function bandSpan({ centreHz, widthOctaves }: Band, width: number): { x: number; width: number } {
  const x = xOfHz(centreHz * 2 ** (-widthOctaves / 2), width);
  return { x, width: xOfHz(centreHz * 2 ** (widthOctaves / 2), width) - x };
}

export function withGain({ centresHz, levelsDb }: Spectrum, gainDb: number): Spectrum {
  return { centresHz, levelsDb: levelsDb.map((level) => level + gainDb) };
}

/** All the spectra on the scale of the highest. */
export function spectrumPlot(spectra: readonly Spectrum[], { width, height }: Size): Plot {
  const topDb = Math.max(...spectra.flatMap(({ levelsDb }) => levelsDb)) + TOP_MARGIN_DB;
  const yOf = (db: number): number => height * clamp((topDb - db) / RANGE_DB, 0, 1);
  return {
    curves: spectra.map(({ centresHz, levelsDb }) =>
      pathThrough(centresHz.map((hz, band) => (hz < LOWEST_HZ ? null : [xOfHz(hz, width), yOf(levelsDb[band])]))),
    ),
    columns: GRID_HZ.map((hz) => ({ at: xOfHz(hz, width), text: formatHz(hz) })),
    rows: [],
  };
}

const heardIn = (values: Series['values']): number[] => values.filter((lufs) => lufs !== null);

/** At most `count` readings, each the median of those that it stands for. */
function thinned({ stepMs, values }: Series, count: number): Series {
  const stride = Math.max(1, Math.ceil(values.length / count));
  return {
    stepMs: stepMs * stride,
    values: Array.from({ length: Math.ceil(values.length / stride) }, (_, at) => {
      const heard = heardIn(values.slice(at * stride, (at + 1) * stride));
      return heard.length > 0 ? median(heard) : null;
    }),
  };
}

/** Short-term loudness at its real level, so that the chart shows what matched playback hides. */
export function loudnessPlot(sides: readonly Series[], durationMs: number, { width, height }: Size): Plot {
  const curveWidth = Math.max(POINT_PITCH, width - SCALE_WIDTH);
  const drawn = sides.map((series) => thinned(series, curveWidth / POINT_PITCH));
  const heard = drawn.map(({ values }) => heardIn(values)).filter((values) => values.length > 0);
  if (heard.length === 0) return { curves: [], columns: [], rows: [] };

  const loudest = Math.max(...heard.flat());
  const quietest = Math.min(...heard.map((values) => Math.max(Math.min(...values), median(values) - DEPTH_LU)));
  const stepLu = 5 * Math.ceil((loudest - quietest + 2) / 15);
  const top = stepLu * Math.ceil((loudest + 1) / stepLu);
  const rowCount = Math.max(3, Math.ceil((top - quietest + 1) / stepLu));
  const xOf = (ms: number): number => SCALE_WIDTH + curveWidth * Math.min(1, ms / durationMs);
  const yOf = (lufs: number): number => height * Math.min(1, (top - lufs) / (rowCount * stepLu));

  const tickMs = roundStep(Math.max(1000, (durationMs * TIME_PITCH) / curveWidth));
  return {
    curves: drawn.map(({ stepMs, values }) =>
      pathThrough(values.map((lufs, at) => (lufs === null ? null : [xOf((at + 0.5) * stepMs), yOf(lufs)]))),
    ),
    columns: Array.from({ length: Math.ceil(durationMs / tickMs) }, (_, tick) => tick * tickMs)
      .map((ms) => ({ at: xOf(ms), text: formatTime(ms) }))
      .filter(({ at }) => at < width - TIME_PITCH / 4),
    rows: Array.from({ length: rowCount }, (_, row) => top - row * stepLu).map((lufs) => ({
      at: yOf(lufs),
      text: formatLevel(lufs, '', 0),
    })),
  };
}
