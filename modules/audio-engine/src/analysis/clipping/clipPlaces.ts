import { IN_TRACK } from './amplitudeHistogram';
import { SAME_LEVEL, type ClipBurst, type ClipLog } from './clipLog';
import { CLIP_LEVEL } from '../../dsp/clipping';
import { dbToGain } from '../../dsp/level';
import { median, sum } from '../../dsp/statistics';
import { severityOf } from '../../faults/rule';
import { SEVERITIES, type Severity } from '../../model/analysis';
import { grouped, highestOf, lengthOf, overlaps, spanOf, timed, type Span } from '../../model/span';
import type { Gathered } from '../detector';
import type { ClippingKind } from './schema';

export interface Place extends Span, Pick<ClipBurst, 'samples' | 'level' | 'low'> {
  kind: ClippingKind;
  severity: Severity;
  isRippled: boolean;
}

export const MERGE_GAP_MS = 1000;
/** Shares of the samples in the worst 100 ms. */
const FLAT_DENSITY = { medium: 0.003, high: 0.008 };
const OVER_DENSITY = { medium: 0.06, high: 0.1 };
/** A wave cut so hard that it jumps from top to top has no corners to be known by. A sine has a tenth. */
const SQUARED_DENSITY = 0.2;
/** Round crests that keep touching full scale at this share of their worst density are those of a steady tone. */
const STEADY = { share: 0.7, ms: 300 };
const FLAT_LENGTH_MS = { medium: 0.15, high: 0.2 };
/** Under full scale, a flat top counts once it has come back at the same level, or is too long for chance. */
const LEAST_SLICES = 4;
const SURE_LENGTH_MS = 0.5;
/** An MP3 encoder turns its input down by nearly half a dB. */
const RIPPLED_FULL_SCALE = dbToGain(-0.8);
/** Far under the track's peak, a histogram peak is one distorted instrument, or hum. */
const RIPPLED_UNDER_PEAK = dbToGain(-7);
/** One window's samples can gather by chance, as where a snare falls on a saturated kick. */
const CHANCE_PEAK_MS = 260;
/** Level tops that make up this share of a histogram peak explain it. The rest are too short to be seen as flat. */
const EXPLAINING_SHARE = 0.15;

export const isCutOff = ({ kind }: Place): boolean => kind === 'flat-tops' || kind === 'turned-down';
const samplesIn = (places: readonly Pick<Place, 'samples'>[]): number => sum(places.map(({ samples }) => samples));
const byDensity = (density: number): Severity => severityOf(density, FLAT_DENSITY.medium, FLAT_DENSITY.high);

function worse(a: Severity, b: Severity): Severity {
  return SEVERITIES.indexOf(a) > SEVERITIES.indexOf(b) ? a : b;
}

function inMs({ start, end }: { start: number; end: number }, { source }: Gathered): Span {
  return { startMs: (1000 * start) / source.sampleRate, endMs: (1000 * end) / source.sampleRate };
}

function levelTops({ flats, histograms }: ClipLog, gathered: Gathered): Place[] {
  const histogram = histograms.whole();
  const { isCoarse } = histogram;
  const longestMs = ({ longest }: ClipBurst): number => (1000 * longest) / gathered.source.sampleRate;
  const isAtPeak = ({ level }: ClipBurst): boolean => level * SAME_LEVEL > gathered.total.peak;
  const slicesAtPeak = sum(flats.bursts.filter(isAtPeak).map(({ slices }) => slices));
  const isSure = (burst: ClipBurst): boolean =>
    (isAtPeak(burst) ? slicesAtPeak : burst.slices) >= LEAST_SLICES ||
    longestMs(burst) >= SURE_LENGTH_MS ||
    (burst.level >= CLIP_LEVEL && burst.level <= 1 && burst.longest > 4);
  return flats.bursts
    .filter((burst) => isSure(burst) && (!isCoarse || histogram.standsOutAt(burst.level)))
    .map((burst) => ({
      ...burst,
      ...inMs(burst, gathered),
      kind: burst.level >= CLIP_LEVEL ? 'flat-tops' : 'turned-down',
      severity: worse(
        byDensity(burst.density),
        severityOf(longestMs(burst), FLAT_LENGTH_MS.medium, FLAT_LENGTH_MS.high),
      ),
      isRippled: false,
    }));
}

function rippled(place: Omit<Place, 'kind' | 'isRippled'>): Place {
  return { ...place, kind: place.level >= RIPPLED_FULL_SCALE ? 'flat-tops' : 'turned-down', isRippled: true };
}

/** Heavy clipping under ripple, which shows within a quarter of a second. */
function rippledPassages({ histograms }: ClipLog, gathered: Gathered): Place[] {
  const peaks = histograms.peaks
    .filter(({ level }) => level >= RIPPLED_UNDER_PEAK * gathered.total.peak)
    .map((peak) => ({ ...peak, ...inMs(peak, gathered) }))
    .sort((a, b) => a.startMs - b.startMs);
  return grouped(peaks, MERGE_GAP_MS)
    .filter((group) => lengthOf(spanOf(group)) > CHANCE_PEAK_MS)
    .map((group) =>
      rippled({
        ...spanOf(group),
        level: median(group.map(({ level }) => level)),
        low: median(group.map(({ low }) => low)),
        samples: samplesIn(group),
        severity: 'high',
      }),
    );
}

/** Lighter clipping under ripple shows only in the whole track. It is placed wherever the sound reaches its level. */
function rippledCeiling({ histograms }: ClipLog, tops: Place[], passages: Place[], gathered: Gathered): Place[] {
  const histogram = histograms.whole();
  const peak = histogram.isCoarse ? null : histogram.peak(IN_TRACK);
  if (!peak || !(peak.followsFall || passages.length > 0)) return [];
  const { level, low } = peak;
  const isLevel = samplesIn(tops.filter((top) => top.level >= low)) >= EXPLAINING_SHARE * peak.samples;
  if (isLevel || !histograms.looksCutAt(peak)) return [];
  const hits = timed(gathered.levels.steps, gathered.stepMs, (step) => step.peak >= low);
  const perStep = peak.samples / hits.length;
  const severity = byDensity(perStep / (gathered.source.channels * highestOf(hits, ({ item }) => item.frames)));
  return grouped(hits, MERGE_GAP_MS).map((group) =>
    rippled({ ...spanOf(group), level, low, samples: perStep * group.length, severity }),
  );
}

/** Runs at full scale in which no flat top was seen. */
function oversOf({ overs }: ClipLog, gathered: Gathered): Place[] {
  return overs.bursts.flatMap((burst): Place | [] => {
    const { start, end, samples, level, density } = burst;
    const place = { ...burst, ...inMs(burst, gathered), isRippled: false };
    if (level > 1)
      return { ...place, kind: 'overs', severity: severityOf(density, OVER_DENSITY.medium, OVER_DENSITY.high) };
    if (density >= SQUARED_DENSITY) return { ...place, kind: 'flat-tops', severity: 'high' };
    const isEven = samples >= STEADY.share * density * (end - start) * gathered.source.channels;
    return isEven && lengthOf(place) >= STEADY.ms ? [] : { ...place, kind: 'overs', severity: 'low' };
  });
}

/** Where a track is clipped, in time order. Each way of finding it fills in only where those before it found none. */
export function placesOf(log: ClipLog, gathered: Gathered): Place[] {
  const tops = levelTops(log, gathered);
  const passages = rippledPassages(log, gathered);
  const isSlight = ({ severity }: Place): boolean => severity === 'low';
  const places = [
    rippledCeiling(log, tops, passages, gathered),
    tops.filter((top) => !isSlight(top)),
    passages,
    tops.filter(isSlight),
    oversOf(log, gathered),
  ]
    .reduce((found, more) => [...found, ...more.filter((place) => !found.some((other) => overlaps(other, place)))])
    .sort((a, b) => a.startMs - b.startMs);
  const isHeard = !places.filter(isCutOff).every(isSlight);
  return places.map((place) => (isHeard || !isCutOff(place) ? place : { ...place, kind: 'slight-clipping' }));
}
