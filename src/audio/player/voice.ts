import { clamp, lengthOf } from 'audio-engine';

import type { Sound, SoundStatus } from './sound';
import type { Take } from './take';

export interface Reading extends SoundStatus {
  /** When the position held, give or take `slackMs`. */
  at: number;
  slackMs: number;
}

/** A sound that has not moved this long after being started is not going to. */
const START_LIMIT_MS = 3000;

/** A failed player is noticed by the next reading, so a lost volume or rate needs no handling of its own. */
const ignore = (): void => {};

/**
 * A loaded take and what it was last told to do, which tells a sound that is still seeking from one that stopped.
 * Its positions are the track's, not the file's.
 */
export class Voice {
  phase: 'parked' | 'starting' | 'running' = 'parked';
  /** Not close enough to the heard voice to take over from it: started on its own, or waiting outside its excerpt. */
  joining = false;
  /** How long its last seek kept it from playing. */
  seekLagMs: number | null = null;

  private cue = { positionMs: 0, at: 0, sought: false, accepted: true };
  private volume = 0;
  private rateTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    readonly take: Take,
    private readonly sound: Sound,
    private readonly onRefused: () => void,
  ) {
    this.cue.positionMs = take.span.startMs;
  }

  start(fromMs: number): void {
    const sought = this.phase !== 'parked' || this.cue.positionMs !== fromMs;
    const cue = this.recue('starting', fromMs, sought);
    this.sound.play(sought ? this.inFile(fromMs) : undefined).then(
      () => (cue.accepted = true),
      // A newer command makes iOS and the web reject the one that it overtook.
      () => cue === this.cue && this.onRefused(),
    );
  }

  /** Also withdraws the wish to play, without which a phone resumes by itself after a call or at the next command. */
  park(atMs: number): void {
    const isThere = this.phase === 'parked' && this.cue.positionMs === atMs;
    this.recue('parked', atMs, true);
    if (!isThere) this.sound.pause(this.inFile(atMs)).catch(ignore);
  }

  /** Waits, unfit to be heard, until it is joined to the heard voice. */
  standAside(): void {
    if (this.phase !== 'parked') this.park(this.take.span.startMs);
    this.joining = true;
  }

  setVolume(volume: number): void {
    if (volume === this.volume) return;
    if (volume > 0) this.resumeNormalRate();
    this.volume = volume;
    this.sound.setVolume(volume).catch(ignore);
  }

  /** Gains `shiftMs` on the other voices by running off speed for `overMs`. */
  slide(shiftMs: number, overMs: number): void {
    this.resumeNormalRate();
    this.sound.setRate(1 + shiftMs / overMs).catch(ignore);
    this.rateTimer = setTimeout(() => this.resumeNormalRate(), overMs);
  }

  /** `null` where a command overtook the question. Rejects if the player has failed. */
  async read(): Promise<Reading | null> {
    const { cue } = this;
    const { accepted } = cue;
    const askedAt = Date.now();
    const answer = await this.sound.status();
    if (cue !== this.cue) return null;
    const status = { ...answer, positionMs: this.take.span.startMs + answer.positionMs };

    const slackMs = (Date.now() - askedAt) / 2;
    const reading = { ...status, at: askedAt + slackMs, slackMs };
    if (this.phase !== 'starting') return reading;
    if (accepted && status.motion === 'playing' && status.positionMs > cue.positionMs + 1) {
      this.phase = 'running';
      if (cue.sought) this.seekLagMs = reading.at - cue.at - (status.positionMs - cue.positionMs);
      return reading;
    }
    const motion = askedAt - cue.at > START_LIMIT_MS ? 'stopped' : 'waiting';
    return { ...reading, motion, positionMs: accepted ? status.positionMs : cue.positionMs };
  }

  close(): void {
    this.recue('parked', 0, false);
    this.sound.close().catch(ignore);
  }

  private inFile(positionMs: number): number {
    const { span } = this.take;
    return clamp(positionMs - span.startMs, 0, lengthOf(span));
  }

  private recue(phase: Voice['phase'], positionMs: number, sought: boolean): Voice['cue'] {
    this.resumeNormalRate();
    this.phase = phase;
    this.joining = false;
    this.cue = { positionMs, at: Date.now(), sought, accepted: false };
    return this.cue;
  }

  private resumeNormalRate(): void {
    if (this.rateTimer === null) return;
    clearTimeout(this.rateTimer);
    this.rateTimer = null;
    this.sound.setRate(1).catch(ignore);
  }
}
