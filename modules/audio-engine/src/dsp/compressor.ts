import { PowerDetector } from './filter';
import { bandPass } from './filterShape';
import { clamp } from './level';
import { lufsToPower } from './loudnessScale';
import { CELL_FRAMES, CHUNK_CELLS, settled, type Lane, type Rack, type Stage } from './rack';
import type { Content } from '../model/analysis';

export interface CompressorSettings {
  /** From 0 to 1. */
  amount: number;
  content: Content;
  /** The track's own loudness, which passes at unity gain. */
  trackLufs: number;
  /** The loudness of the pauses in speech; `null` where they are silent. */
  pauseLufs: number | null;
  /** What the limiter would take from the loudness of uncompressed speech. */
  limitingLu: number;
}

/** A drum needs its attack let through; the start of a word would only be left for the limiter. */
const TIMES_MS = {
  music: { lookAhead: 0, attack: 8, hold: 0, release: 350, enterPause: 500, leavePause: 30 },
  speech: { lookAhead: 3, attack: 1, hold: 8, release: 100, enterPause: 20, leavePause: 3 },
} satisfies Record<Content, object>;
const KNEE_DB = 8;
/** Levels in LU are against the track's loudness. A pause starts under one, and is whole `span` further down. */
const PAUSE_LU = { music: -30, overNoise: 14, lowest: -24, highest: -9, span: 7 };
const LOUD_WORD_LU = 9;
/** About what the limiter takes from loud words afterwards. */
const LIMITING_DB = 4;
/** An open vowel has much of its power in this band. An S, or a hummed M, has little. */
const VOWEL_BAND = { centreHz: 1300, widthOctaves: 1.65, openShare: 0.22, closedShare: 0.05 };
/** A closed sound is turned down as far as a vowel of this level, and by what the limiter will take from those. */
const USUAL_VOWEL_LU = 4;
/** `Math.exp` and `Math.log` take a fraction of the time of `dbToGain` and `powerToDb`, which counts once a cell. */
const NEPERS_PER_DB = Math.LN10 / 20;
const NO_POWER = 1e-19;

/** At full amount the threshold is 18 LU under the loudness, and the ratio 5 to 1. */
function reductionDb(levelLu: number, amount: number): number {
  const overDb = levelLu + 2 + 16 * amount;
  const intoKnee = Math.max(0, overDb + KNEE_DB / 2);
  return 0.8 * amount * (intoKnee < KNEE_DB ? intoKnee ** 2 / (2 * KNEE_DB) : overDb);
}

/** A pause is not raised with the soft sounds. In speech it gets the gain of loud words, so its noise comes no nearer. */
function pauseOf({ amount, content, trackLufs, pauseLufs }: CompressorSettings): { underLu: number; takenDb: number } {
  if (content === 'music') return { underLu: PAUSE_LU.music, takenDb: reductionDb(0, amount) };
  return {
    underLu: clamp((pauseLufs ?? -Infinity) - trackLufs + PAUSE_LU.overNoise, PAUSE_LU.lowest, PAUSE_LU.highest),
    takenDb: reductionDb(LOUD_WORD_LU, amount) + LIMITING_DB,
  };
}

/** Feed-forward, stereo-linked and soft-kneed. It listens K-weighted, so that bass does not make it pump. */
export class Compressor implements Stage {
  readonly delayChunks = 1;
  private readonly detector: PowerDetector;
  private readonly vowels: PowerDetector | null;
  private readonly delayed: Lane[];
  /** For the delayed chunk, and then for the latest. */
  private readonly gains: Lane;
  /** The least that is taken from each cell. */
  private readonly floorsDb = new Float32Array(CHUNK_CELLS);
  private power = 0;
  private heldPower = 0;
  private takenDb: number;
  /** From 0 in sound to 1 in a pause. */
  private paused = 1;
  private slowPower = 0;
  private vowelPower = 0;
  /** From 0 in an open vowel to 1 in a closed sound. */
  private closed = 0;

  constructor(
    private readonly rack: Rack,
    private readonly settings: CompressorSettings,
  ) {
    this.detector = PowerDetector.loudness(rack);
    this.vowels =
      settings.content === 'speech' ? new PowerDetector(rack, [bandPass(VOWEL_BAND, rack.sampleRate)]) : null;
    this.delayed = rack.allocateLanes();
    this.gains = rack.allocate(2 * CHUNK_CELLS + 1).fill(1);
    this.takenDb = reductionDb(0, settings.amount);
  }

  process(channels: readonly Lane[]): void {
    const { rack, gains, delayed } = this;
    const cellsAhead = Math.round((TIMES_MS[this.settings.content].lookAhead * rack.sampleRate) / (1000 * CELL_FRAMES));
    gains.copyWithin(0, CHUNK_CELLS);
    const powers = this.detector.read(channels);
    if (this.vowels) this.holdClosedSounds(powers, this.vowels.read(channels));
    this.follow(powers, gains.subarray(CHUNK_CELLS + 1));
    channels.forEach((lane, channel) => {
      rack.mixRamped(delayed[channel], gains.subarray(cellsAhead), rack.scratch, 'replace');
      delayed[channel].set(lane);
      lane.set(rack.scratch);
    });
  }

  /** Open vowels are the loud sounds of speech. If only they were turned down, the voice would hiss and boom. */
  private holdClosedSounds(powers: Lane, vowelPowers: Lane): void {
    const { floorsDb, settings } = this;
    const { openShare, closedShare } = VOWEL_BAND;
    const step = this.rack.smoothingCoefficient(TIMES_MS.speech.hold);
    const closedDb = reductionDb(USUAL_VOWEL_LU, settings.amount) + (1 - settings.amount) * settings.limitingLu;
    let { slowPower, vowelPower, closed } = this;
    for (let cell = 0; cell < floorsDb.length; cell++) {
      slowPower += step * (powers[cell] + NO_POWER - slowPower);
      vowelPower += step * (vowelPowers[cell] + NO_POWER - vowelPower);
      closed += step * (clamp((openShare - vowelPower / slowPower) / (openShare - closedShare), 0, 1) - closed);
      floorsDb[cell] = closed * closedDb;
    }
    this.slowPower = slowPower;
    this.vowelPower = vowelPower;
    this.closed = settled(closed);
  }

  private follow(powers: Lane, gains: Lane): void {
    const { amount, content, trackLufs } = this.settings;
    const ms = TIMES_MS[content];
    const times = [2 * ms.attack, ms.attack, ms.hold, ms.release, ms.enterPause, ms.leavePause];
    const [window, attack, decay, release, enter, leave] = times.map((time) => this.rack.smoothingCoefficient(time));
    const trackPower = lufsToPower(trackLufs);
    const makeupDb = reductionDb(0, amount);
    const pause = pauseOf(this.settings);
    let { power, heldPower, takenDb, paused } = this;
    for (let cell = 0; cell < CHUNK_CELLS; cell++) {
      power += window * (powers[cell] - power);
      heldPower = Math.max(power, (1 - decay) * heldPower);
      const levelLu = Math.log(heldPower / trackPower) / (2 * NEPERS_PER_DB);
      const wantedDb = reductionDb(levelLu, amount);
      takenDb += (wantedDb > takenDb ? attack : release) * (wantedDb - takenDb);
      const depth = clamp((pause.underLu - levelLu) / PAUSE_LU.span, 0, 1);
      paused += (depth > paused ? enter : leave) * (depth - paused);
      const soundDb = Math.max(takenDb, this.floorsDb[cell]);
      gains[cell] = Math.exp((makeupDb - soundDb - paused * Math.max(0, pause.takenDb - soundDb)) * NEPERS_PER_DB);
    }
    this.power = settled(power);
    this.heldPower = settled(heldPower);
    this.takenDb = settled(takenDb);
    this.paused = settled(paused);
  }
}
