import { peakCode, type Waveform } from '../model/waveform';

/** An hour then has buckets of 40 ms. */
const MAX_BUCKETS = 2 ** 17;
const COARSEST_BUCKETS = 64;

function halved(peaks: Float32Array): Float32Array {
  const coarser = new Float32Array(Math.ceil(peaks.length / 2));
  for (let at = 0; at < peaks.length; at++) coarser[at >> 1] = Math.max(coarser[at >> 1], peaks[at]);
  return coarser;
}

/** Peaks in a fixed number of buckets, which double in length whenever they run out. */
export class WaveformLog {
  private readonly peaks = new Float32Array(MAX_BUCKETS);
  private slices = 0;
  private slicesPerBucket = 1;

  add(peak: number): void {
    if (this.slices === MAX_BUCKETS * this.slicesPerBucket) {
      this.peaks.set(halved(this.peaks));
      this.peaks.fill(0, MAX_BUCKETS / 2);
      this.slicesPerBucket *= 2;
    }
    const bucket = Math.floor(this.slices++ / this.slicesPerBucket);
    this.peaks[bucket] = Math.max(this.peaks[bucket], peak);
  }

  finish(sliceMs: number, peak: number): Waveform {
    const levels: string[] = [];
    const decoder = new TextDecoder();
    let peaks: Float32Array = this.peaks.subarray(0, Math.ceil(this.slices / this.slicesPerBucket));
    for (; levels.length === 0 || peaks.length >= COARSEST_BUCKETS; peaks = halved(peaks)) {
      const codes = new Uint8Array(peaks.length);
      for (let at = 0; at < codes.length; at++) codes[at] = peakCode(peak > 0 ? peaks[at] / peak : 0);
      levels.push(decoder.decode(codes));
    }
    return { peak, bucketMs: sliceMs * this.slicesPerBucket, levels };
  }
}
