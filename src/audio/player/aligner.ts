import { median } from 'audio-engine';

import type { Voice } from './voice';

/** Android reports its position in steps of about 10 ms, so anything finer would chase noise. */
const IN_STEP_MS = 7;
/** A joining voice may take over within this, and slides the rest of the way if it stays hidden. */
const JOINED_MS = 20;
/** Beyond this a seek is quicker than a slide. */
const SLIDE_LIMIT_MS = 60;
const SLIDE_MS = 300;
/** A change of rate shows in the position only after the output's buffers: up to 750 ms on Android, and Bluetooth's. */
const SLIDE_SETTLE_MS = 1200;
const MAX_JOIN_SEEKS = 4;
const READINGS = 3;

interface Progress {
  skewsMs: number[];
  settledAt: number;
  seeks: number;
}

/** Keeps the hidden voices in step with the heard one, which it never touches. */
export class Aligner {
  private progress = new WeakMap<Voice, Progress>();
  private seekLagMs = 40;

  /** `aheadOfHeard` gives the position that the heard voice will have reached after a wait, or `null` past the end. */
  constructor(private readonly aheadOfHeard: (waitMs: number) => number | null) {}

  /** Call it when every voice has been restarted, or another one has become the heard one. */
  forget(): void {
    this.progress = new WeakMap();
  }

  /** Starts a voice on its own, aimed at where the heard one will be once the seek is done. */
  join(voice: Voice): void {
    const targetMs = this.aheadOfHeard(this.seekLagMs);
    if (targetMs !== null) voice.start(targetMs);
    voice.joining = true;
    this.progressOf(voice).seeks++;
  }

  /** `skewMs` is positive where the hidden voice is ahead. */
  observe(voice: Voice, skewMs: number): void {
    const progress = this.progressOf(voice);
    if (Date.now() < progress.settledAt || progress.skewsMs.push(skewMs) < READINGS) return;
    const skew = median(progress.skewsMs.splice(0));
    this.seekLagMs = Math.max(0, voice.seekLagMs ?? this.seekLagMs);

    const needsSeek = Math.abs(skew) > (voice.joining ? JOINED_MS : SLIDE_LIMIT_MS);
    if (needsSeek && progress.seeks < MAX_JOIN_SEEKS) return this.join(voice);
    voice.joining = false;
    if (Math.abs(skew) <= IN_STEP_MS) {
      progress.seeks = 0;
      return;
    }
    voice.slide(-Math.sign(skew) * Math.min(Math.abs(skew), SLIDE_LIMIT_MS), SLIDE_MS);
    progress.settledAt = Date.now() + SLIDE_MS + SLIDE_SETTLE_MS;
  }

  private progressOf(voice: Voice): Progress {
    const progress = this.progress.get(voice) ?? { skewsMs: [], settledAt: 0, seeks: 0 };
    this.progress.set(voice, progress);
    return progress;
  }
}
