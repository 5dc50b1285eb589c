// Cuts speech into turns, each at a level of its own, and those into phrases. Positions count steps of 100 ms.
import { gatedLufs, powerToLufs } from '../../dsp/loudnessScale';

/** A syllable stands this far over the dips on both sides of it, which steady noise never does. */
const SYLLABLE = { overDipsDb: 5, reach: 12 };
/** The levels that a voice can have, against the track's loudness. */
const VOICE_LU = { lowest: -36, highest: 16 };
/**
 * What a step costs a voice, as a negative log likelihood. Syllables reach a little over the voice's loudness and far
 * under it. The caps keep one bang, or one rustle, from being a voice.
 */
const COST = { usualLu: 1, overLu: 3.5, mostOver: 12, underLu: 6, mostUnder: 3, inPause: 5, inSpeech: 10 };
/** A turn is surely a voice with this many steps of syllables, in phrases this long, making up this share of it. */
const VOICE = { steps: 12, phraseSteps: 5, share: 0.4 };
/** A word or two this near to a voice's level are that voice's. */
const SAME_VOICE_LU = 3;
/** Against its turn's loudness: a syllable is part of a phrase from the first, and any sound from the second. */
const IN_PHRASE_LU = { syllable: -18, sound: -8 };
const PHRASE_STEPS = { pause: 3, shortest: 10, longest: 40 };
const SILENT_LUFS = -150;

export interface Stretch {
  start: number;
  end: number;
  lufs: number;
}

export interface Turn extends Stretch {
  phrases: Stretch[];
  /** It is made of syllables, as music and noises are not. */
  isSpoken: boolean;
  /** It is spoken, and more than a word or two. */
  isVoice: boolean;
}

export class SpeechLevels {
  private readonly levels: Float64Array;
  private readonly isSyllable: boolean[];

  /** `isVowel` is false where a step sounds like a breath, a clatter or a thump. */
  constructor(
    private readonly powers: readonly number[],
    isVowel: (step: number) => boolean,
  ) {
    const levels = Float64Array.from(powers, (power) => powerToLufs(power) ?? SILENT_LUFS);
    const dips = (at: number, direction: number): boolean => {
      for (let away = 1; away <= SYLLABLE.reach; away++) {
        if ((levels[at + direction * away] ?? SILENT_LUFS) < levels[at] - SYLLABLE.overDipsDb) return true;
      }
      return false;
    };
    this.levels = levels;
    this.isSyllable = powers.map((_, at) => isVowel(at) && dips(at, -1) && dips(at, 1));
  }

  /** A sound that is no voice counts as a pause, so that it is not raised, unless it is louder than the voices around. */
  turns(trackLufs: number): Turn[] {
    const starts = this.levelChanges(trackLufs);
    const turns = starts.flatMap((start, at) => this.turnIn(start, starts[at + 1] ?? this.levels.length) ?? []);
    const voices = turns.filter(({ isVoice }) => isVoice);
    let passed = 0;
    return turns.filter(({ isSpoken, isVoice, lufs }) => {
      if (isVoice) passed++;
      const isKnown = isSpoken && voices.some((voice) => Math.abs(voice.lufs - lufs) <= SAME_VOICE_LU);
      return isKnown || voices.slice(Math.max(0, passed - 1), passed + 1).every((voice) => voice.lufs < lufs);
    });
  }

  /** Where each turn starts: the likeliest path through the levels that a voice can have, by Viterbi's method. */
  private levelChanges(trackLufs: number): number[] {
    interface Path {
      start: number;
      before?: Path;
    }
    const { levels, isSyllable } = this;
    const costs = new Float64Array(VOICE_LU.highest - VOICE_LU.lowest + 1);
    const paths = new Array<Path>(costs.length).fill({ start: 0 });
    let best = 0;
    levels.forEach((level, at) => {
      let spokenNear = 0;
      for (let near = Math.max(0, at - 2); near < at + 2; near++) if (isSyllable[near]) spokenNear += 1 / 4;
      const changed = costs[best] + COST.inPause + (COST.inSpeech - COST.inPause) * spokenNear;
      const path = { start: at, before: paths[best] };
      for (let voice = 0; voice < costs.length; voice++) {
        if (changed < costs[voice]) {
          costs[voice] = changed;
          paths[voice] = path;
        }
        const over = level - (trackLufs + VOICE_LU.lowest + voice) - COST.usualLu;
        if (over > 0) costs[voice] += Math.min(COST.mostOver, (over * over) / (2 * COST.overLu * COST.overLu));
        else if (isSyllable[at]) costs[voice] += Math.min(COST.mostUnder, -over / COST.underLu);
        if (voice === 0 || costs[voice] < costs[best]) best = voice;
      }
    });
    const starts: number[] = [];
    for (let path: Path | undefined = paths[best]; path; path = path.before) starts.push(path.start);
    return starts.reverse();
  }

  private stretch(start: number, end: number): Stretch {
    const lufs = gatedLufs(this.powers.slice(start, end)) ?? SILENT_LUFS;
    return { start, end, lufs: Math.round(100 * lufs) / 100 };
  }

  /** From its first phrase to its last; `null` without any. */
  private turnIn(from: number, to: number): Turn | null {
    const { levels, isSyllable } = this;
    const { lufs } = this.stretch(from, to);
    const runs: [start: number, end: number][] = [];
    for (let at = from; at < to; at++) {
      if (levels[at] <= Math.max(SILENT_LUFS, lufs + IN_PHRASE_LU[isSyllable[at] ? 'syllable' : 'sound'])) continue;
      const last = runs.at(-1);
      if (last && at - last[1] < PHRASE_STEPS.pause) last[1] = at + 1;
      else runs.push([at, at + 1]);
    }
    const phrases = runs.flatMap((run) => this.phrasesIn(...run));
    if (phrases.length === 0) return null;
    const [{ start }, { end }] = [phrases[0], phrases[phrases.length - 1]];
    const sounds = phrases.map((phrase) => isSyllable.slice(phrase.start, phrase.end));
    const spoken = sounds
      .filter(({ length }) => length >= VOICE.phraseSteps)
      .flat()
      .filter(Boolean).length;
    const isSpoken = spoken >= VOICE.share * sounds.flat().length;
    return { start, end, lufs, phrases, isSpoken, isVoice: isSpoken && spoken >= VOICE.steps };
  }

  /** Speech that runs on is cut at its deepest dips. */
  private phrasesIn(start: number, end: number): Stretch[] {
    if (end - start <= PHRASE_STEPS.longest) return [this.stretch(start, end)];
    const inner = this.levels.subarray(start + PHRASE_STEPS.shortest, end - PHRASE_STEPS.shortest);
    const dip = start + PHRASE_STEPS.shortest + inner.indexOf(inner.reduce((a, b) => Math.min(a, b)));
    return [...this.phrasesIn(start, dip), ...this.phrasesIn(dip + 1, end)];
  }
}
