import { clamp, type Band, type Spectrum } from 'audio-engine';

const LOWEST_HZ = 25;
const HIGHEST_HZ = 20000;
const RANGE_DB = 54;
const TOP_MARGIN_DB = 4;

export interface PlotSize {
  width: number;
  height: number;
}

export function xOfHz(hz: number, width: number): number {
  return width * clamp(Math.log(hz / LOWEST_HZ) / Math.log(HIGHEST_HZ / LOWEST_HZ), 0, 1);
}

export function bandSpan({ centreHz, widthOctaves }: Band, width: number): { x: number; width: number } {
  const x = xOfHz(centreHz * 2 ** (-widthOctaves / 2), width);
  return { x, width: xOfHz(centreHz * 2 ** (widthOctaves / 2), width) - x };
}

export function withGain({ centresHz, levelsDb }: Spectrum, gainDb: number): Spectrum {
  return { centresHz, levelsDb: levelsDb.map((level) => level + gainDb) };
}

/** One SVG path for each spectrum, all on the scale of the highest. */
export function spectrumPaths(spectra: readonly Spectrum[], { width, height }: PlotSize): string[] {
  const topDb = Math.max(...spectra.flatMap(({ levelsDb }) => levelsDb)) + TOP_MARGIN_DB;
  return spectra.map(({ centresHz, levelsDb }) =>
    centresHz
      .map((hz, band) => {
        const y = height * clamp((topDb - levelsDb[band]) / RANGE_DB, 0, 1);
        return `${band === 0 ? 'M' : 'L'}${xOfHz(hz, width).toFixed(1)} ${y.toFixed(1)}`;
      })
      .join(''),
  );
}
