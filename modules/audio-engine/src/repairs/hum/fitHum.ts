// Weighted least squares for the hum's frequency, and each harmonic's amplitude and phase, over a few seconds. A frame
// counts by how still it is around that harmonic, so the hum is learnt wherever the voice is not.
import { PARTS, powerOf, type HarmonicMeter, type Harmonics } from './harmonicMeter';
import { sum } from '../../dsp/statistics';

/** How far the mains usually is from the frequency that analysis found, and how fast it moves. */
const USUAL = { offHz: 0.1, hzPerSecond: 0.01 };
const SEARCH = { offHz: 0.4, stepHz: 0.08, lines: 3 };
/** Each round of Newton's method settles the course well enough for the harmonics of the next. */
const ROUNDS = [4, 7, 12, 24];
/** How many times its own error a harmonic's power must be: one that analysis saw, and any other. */
const CLEAR = { known: 1, other: 16 };
/** No hum is steadier than this share of its power. So one very quiet pause cannot outweigh all the rest. */
const STEADIEST = 3e-3;
/** Two hums beat. Up to this much over its usual power a frame counts alike, or the troughs would decide the fit. */
const BEAT = 4;
const NO_CHANGE = 1e-18;

/** Against the meter's frequency, the fundamental is ahead by `turn * t + bend * t * t` radians, t frames from the middle. */
export interface Course {
  turn: number;
  bend: number;
}

export interface HumFit extends Course {
  /** As the meter reads them, at the middle frame. */
  harmonics: Harmonics;
}

export interface HumPrior {
  /** The harmonics that analysis saw, rising. */
  known: number[];
  /** By harmonic: the power that analysis saw. */
  powers: number[];
  /** By harmonic: the greatest power that can still be hum. */
  limits: number[];
}

/** One harmonic's weighted mean along a course, and what it says of that course. */
interface Line {
  harmonic: number;
  amplitude: number[];
  /** Its power over the error of that mean. */
  clarity: number;
  /** The slope of the fit by turn and by bend, then its curvature by turn, by both, and by bend. */
  terms: number[];
}

/** By harmonic and then by frame: one over the power of what disturbs it, tapered towards both ends. */
function weightsOf(frames: (Harmonics | null)[], usualPowers: number[]): Float32Array {
  const { length } = frames;
  const highest = usualPowers.length - 1;
  const changes = new Float32Array((highest + 2) * length).fill(Infinity);
  const weights = new Float32Array(changes.length);
  for (let frame = 1; frame < length; frame++) {
    const earlier = frames[frame - 1];
    const later = frames[frame];
    if (!earlier || !later) continue;
    for (let harmonic = 0, at = 0; harmonic <= highest + 1; harmonic++) {
      let change = NO_CHANGE;
      for (const end = at + PARTS; at < end; at++) change += (later[at] - earlier[at]) * (later[at] - earlier[at]);
      changes[harmonic * length + frame] = change;
    }
    const taper = 1 - ((2 * (frame - 1)) / (length - 1) - 1) ** 2;
    for (let harmonic = 1, at = length + frame - 1; harmonic <= highest; harmonic++, at += length) {
      const beside = changes[at - length] + changes[at - length + 1] + changes[at + length] + changes[at + length + 1];
      const power = powerOf(earlier, harmonic);
      const steadiest = STEADIEST * (power < BEAT * usualPowers[harmonic] ? usualPowers[harmonic] : power);
      weights[at] = taper / ((changes[at] + changes[at + 1] + beside / 4) / 6 + steadiest);
    }
  }
  return weights;
}

/** One channel's weighted sums of a harmonic along a course: real and imaginary, times t to the power of 0, 1 and 2. */
function momentsOf(
  frames: (Harmonics | null)[],
  weights: Float32Array,
  harmonic: number,
  channel: number,
  { turn, bend }: Course,
): number[] {
  const middle = (frames.length - 1) / 2;
  const part = PARTS * harmonic + 2 * channel;
  // The phase is undone by a phasor whose step itself turns, which spares a sine for every frame.
  const start = harmonic * (turn - bend * middle) * middle;
  const step = -harmonic * (turn + bend * (1 - 2 * middle));
  const bendCos = Math.cos(2 * harmonic * bend);
  const bendSin = -Math.sin(2 * harmonic * bend);
  let [cos, sin, stepCos, stepSin] = [Math.cos(start), Math.sin(start), Math.cos(step), Math.sin(step)];
  let [re0, im0, re1, im1, re2, im2] = [0, 0, 0, 0, 0, 0];
  for (let at = 0; at < frames.length; at++) {
    const frame = frames[at];
    if (frame) {
      const time = at - middle;
      const re = weights[at] * (frame[part] * cos - frame[part + 1] * sin);
      const im = weights[at] * (frame[part] * sin + frame[part + 1] * cos);
      re0 += re;
      im0 += im;
      re1 += re * time;
      im1 += im * time;
      re2 += re * time * time;
      im2 += im * time * time;
    }
    const nextCos = cos * stepCos - sin * stepSin;
    sin = cos * stepSin + sin * stepCos;
    cos = nextCos;
    const nextStepCos = stepCos * bendCos - stepSin * bendSin;
    stepSin = stepCos * bendSin + stepSin * bendCos;
    stepCos = nextStepCos;
  }
  return [re0, im0, re1, im1, re2, im2];
}

/** The weighted sums of t to the power of 0 to 4. */
function timeMomentsOf(weights: Float32Array): number[] {
  let [t0, t1, t2, t3, t4] = [0, 0, 0, 0, 0];
  for (let at = 0, time = (1 - weights.length) / 2; at < weights.length; at++, time++) {
    const squared = weights[at] * time * time;
    t0 += weights[at];
    t1 += weights[at] * time;
    t2 += squared;
    t3 += squared * time;
    t4 += squared * time * time;
  }
  return [t0, t1, t2, t3, t4];
}

function lineOf(frames: (Harmonics | null)[], weights: Float32Array, harmonic: number, course: Course): Line {
  const own = weights.subarray(harmonic * frames.length, (harmonic + 1) * frames.length);
  const left = momentsOf(frames, own, harmonic, 0, course);
  const right = momentsOf(frames, own, harmonic, 1, course);
  const times = timeMomentsOf(own);
  const total = times[0] + NO_CHANGE;
  const amplitude = [left[0] / total, left[1] / total, right[0] / total, right[1] / total];
  const [a, b, c, d] = amplitude;
  const square = a * a + b * b + c * c + d * d;
  const slope = (at: number): number =>
    harmonic * (a * left[at + 1] - b * left[at] + c * right[at + 1] - d * right[at]);
  const curvature = (one: number, other: number): number =>
    harmonic ** 2 * square * (times[one + other] - (times[one] * times[other]) / total);
  return {
    harmonic,
    amplitude,
    clarity: square * total,
    terms: [slope(2), slope(4), curvature(1, 1), curvature(1, 2), curvature(2, 2)],
  };
}

/** One step of Newton's method. Where the lines say little, the course stays within what is `usual`. */
function refined({ turn, bend }: Course, lines: Line[], usual: Course): Course {
  const [turnHold, bendHold] = [0.5 / usual.turn ** 2, 0.5 / usual.bend ** 2];
  const [byTurn, byBend, turns, both, bends] = lines.reduce<number[]>(
    (totals, { terms }) => totals.map((total, at) => total + terms[at]),
    [-turnHold * turn, -bendHold * bend, turnHold, 0, bendHold],
  );
  const determinant = turns * bends - both * both;
  return {
    turn: turn + (byTurn * bends - byBend * both) / determinant,
    bend: bend + (byBend * turns - byTurn * both) / determinant,
  };
}

/** A frame that has no hum is `null`. */
export function fitHum(
  frames: (Harmonics | null)[],
  meter: HarmonicMeter,
  { known, powers, limits }: HumPrior,
): HumFit {
  const weights = weightsOf(frames, powers);
  const hopSeconds = meter.hop / meter.sampleRate;
  const turnPerHz = 2 * Math.PI * hopSeconds;
  const usual = { turn: USUAL.offHz * turnPerHz, bend: (USUAL.hzPerSecond * hopSeconds * turnPerHz) / 2 };
  const linesOn = (course: Course, harmonics: number[]): Line[] =>
    harmonics.map((harmonic) => lineOf(frames, weights, harmonic, course));
  /** From 0 for a harmonic that is lost in its error, to 1 for a clear one. */
  const trustIn = ({ harmonic, clarity }: Line): number =>
    Math.max(0, 1 - (CLEAR[known.includes(harmonic) ? 'known' : 'other'] / clarity) ** 2);

  function courseOf(harmonics: number[]): Course {
    const lowest = harmonics.slice(0, SEARCH.lines);
    let course = { turn: 0, bend: 0 };
    for (let offHz = -SEARCH.offHz, best = 0; offHz <= SEARCH.offHz; offHz += SEARCH.stepHz / Math.max(...lowest)) {
      const tried = { turn: offHz * turnPerHz, bend: 0 };
      const fit = sum(linesOn(tried, lowest).map(({ clarity }) => clarity)) - 0.5 * (offHz / USUAL.offHz) ** 2;
      if (fit > best) [course, best] = [tried, fit];
    }
    for (const highest of ROUNDS) {
      const settled = harmonics.filter((harmonic) => harmonic <= Math.max(highest, ...lowest));
      course = refined(course, linesOn(course, settled), usual);
    }
    return course;
  }

  // A second hum or a rumble can lead the lowest line astray, and the rest with it. So they also try without it.
  const agreement = (tried: Course): number => sum(linesOn(tried, known).map(({ clarity }) => Math.log1p(clarity)));
  const courses = (known.length > SEARCH.lines ? [known, known.slice(1)] : [known]).map(courseOf);
  let course = courses.reduce((best, other) => (agreement(other) > agreement(best) ? other : best));
  const allowed = limits.flatMap((limit, harmonic) => (limit > 0 ? [harmonic] : []));
  const clear = linesOn(course, allowed).filter((line) => trustIn(line) > 0);
  course = refined(course, clear, usual);

  const taken = clear.map(({ harmonic }) => harmonic);
  const harmonics = new Float32Array(PARTS * (Math.max(0, ...taken) + 1));
  for (const line of linesOn(course, taken)) {
    const { harmonic, amplitude } = line;
    const scale = trustIn(line) / Math.max(0.5, meter.response(harmonic, meter.hz + course.turn / turnPerHz));
    amplitude.forEach((part, at) => (harmonics[PARTS * harmonic + at] = scale * part));
    if (powerOf(harmonics, harmonic) > limits[harmonic]) harmonics.fill(0, PARTS * harmonic, PARTS * (harmonic + 1));
  }
  return { ...course, harmonics };
}
