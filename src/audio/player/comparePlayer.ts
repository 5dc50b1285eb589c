import { clamp } from 'audio-engine';

import { Aligner } from './aligner';
import { positionAt, standingAt, type Clock } from './clock';
import { Glide } from './glide';
import { Lineup } from './lineup';
import { contains, sideAt, type Listening, type Side } from './listening';
import { matchedVolume, wholeTrackOffset, type LevelOffset } from './matchedLevel';
import type { OpenSound } from './sound';
import { END_ZONE_MS, holds, type SideSource, type Take } from './take';
import type { Reading, Voice } from './voice';

export interface PlayerState {
  playing: boolean;
  problem: string | null;
}

interface PlayerEvents {
  onState(state: PlayerState): void;
  onClock?(clock: Clock): void;
  /** The take that stands for After has changed. */
  onAfter?(take: Take | null): void;
}

const WATCH_MS = 120;
const WATCH_CLOSELY_MS = 15;
/** A reading this close to the clock leaves it alone, which keeps the playhead smooth. */
const CLOCK_TOLERANCE_MS = 6;
/** A timer fires late and a change of volume takes a buffer to be heard, so Split acts this much early. */
const SPLIT_LEAD_MS = 30;

const SIDE_NAMES: Record<Side, string> = { before: 'Before', after: 'After' };
const REFUSED = 'The sound could not start. End any call, then press play.';

/** Plays every take at once and in step, and lets one of them be heard, so that a switch is only a change of volume. */
export class ComparePlayer {
  private readonly lineup: Lineup;
  private readonly aligner: Aligner;
  private readonly glide = new Glide();
  private listening: Listening = { mode: 'before', dividerMs: 0, loop: null };
  private state: PlayerState = { playing: false, problem: null };
  private clock = standingAt(0);
  private offsetOf: LevelOffset = wholeTrackOffset;
  private after: Take | null = null;
  /** The furthest point since the last seek, so that a clock corrected backwards cannot recross the divider. */
  private reachedMs = 0;
  /** `null` while paused, and while playback waits for its side to load. */
  private heard: Voice | null = null;
  private watchTimer?: ReturnType<typeof setTimeout>;
  private boundaryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    open: OpenSound,
    private readonly durationMs: number,
    private readonly events: PlayerEvents,
  ) {
    this.lineup = new Lineup(open, durationMs, {
      positionMs: () => this.positionMs,
      onLoaded: (voice) => this.admit(voice),
      onFailed: () => this.review(),
      onRefused: () => this.interrupt(REFUSED),
      onDoubt: () => this.watchIn(0),
    });
    this.aligner = new Aligner((waitMs) => {
      const targetMs = this.positionMs + waitMs;
      return this.isAtEnd(targetMs) ? null : targetMs;
    });
  }

  get positionMs(): number {
    return positionAt(this.clock, Date.now());
  }

  /** A changed side is loaded beside the one that is playing, and takes over when it is in step. */
  setSources(sources: SideSource[]): void {
    const { lineup } = this;
    lineup.setSources(sources);
    // Nothing is opened before Play, since Chromium keeps what it has buffered of a file long after its player is gone.
    if (this.state.playing) lineup.loadMissing();
    else lineup.dropWhere(({ take }) => !lineup.takes.includes(take));
    this.review();
  }

  setLevels(offsetOf: LevelOffset): void {
    this.offsetOf = offsetOf;
    this.review();
  }

  listen(change: Partial<Listening>): void {
    const { positionMs } = this;
    this.listening = { ...this.listening, ...change };
    const { loop } = this.listening;
    if (loop && !contains(loop, positionMs)) this.seek(loop.startMs);
    else if (this.isRunning()) this.setClock({ ...this.clock, limitMs: this.limitMs() });
    this.review();
  }

  play(): void {
    if (this.state.playing) return;
    this.lineup.loadMissing();
    this.setState({ playing: true, problem: null });
    this.restart(this.isAtEnd(this.positionMs) ? this.homeMs() : this.positionMs);
  }

  pause(): void {
    if (this.state.playing) this.stopAt(this.positionMs);
  }

  seek(toMs: number): void {
    const positionMs = clamp(toMs, 0, this.durationMs);
    if (!this.state.playing) this.stopAt(positionMs);
    else if (this.isAtEnd(positionMs)) this.finish();
    else this.restart(positionMs);
  }

  /** Unloads everything. Giving it sources again makes it usable again. */
  close(): void {
    this.pause();
    this.setSources([]);
    clearTimeout(this.watchTimer);
  }

  private restart(fromMs: number): void {
    this.setClock(standingAt(fromMs));
    this.reachedMs = fromMs;
    this.heard = null;
    this.aligner.forget();
    this.lineup.keepUp(this.listening.loop);
    const canStart = this.lineup.voices.some(({ take }) => take.side === this.wantedSide() && holds(take, fromMs));
    for (const voice of this.lineup.voices) {
      if (!holds(voice.take, fromMs)) voice.standAside();
      else if (canStart) voice.start(fromMs);
      else voice.park(fromMs);
    }
    this.mix();
    this.watchIn(WATCH_CLOSELY_MS);
  }

  private stopAt(positionMs: number, problem = this.state.problem): void {
    clearTimeout(this.boundaryTimer);
    this.heard = null;
    for (const voice of this.lineup.voices) voice.park(positionMs);
    this.lineup.retireReplaced();
    this.setClock(standingAt(positionMs));
    this.setState({ playing: false, problem });
  }

  private finish(): void {
    if (this.listening.loop) this.restart(this.homeMs());
    else this.stopAt(0);
  }

  private interrupt(problem: string): void {
    this.stopAt(this.positionMs, problem);
    this.watchIn(0);
  }

  private admit(voice: Voice): void {
    if (this.isRunning()) voice.standAside();
    else this.seek(this.positionMs);
    this.review();
    this.watchIn(WATCH_CLOSELY_MS);
  }

  /** Brings the sound and the reported problem into line with the voices that there are now. */
  private review(): void {
    const failures = this.lineup.failures();
    const problem = failures
      .map(({ side, reason }) => `${SIDE_NAMES[side]} could not be loaded. ${reason ?? 'Press play to try again.'}`)
      .at(0);
    this.setState({ ...this.state, problem: problem ?? (this.state.problem === REFUSED ? REFUSED : null) });
    const after = this.lineup.compared().find(({ side }) => side === 'after') ?? null;
    if (after !== this.after) this.events.onAfter?.((this.after = after));
    if (!this.state.playing) return;
    const { heard, positionMs } = this;
    if (failures.some(({ side }) => side === this.wantedSide())) this.pause();
    else if (!heard || !this.lineup.voices.includes(heard) || !holds(heard.take, positionMs)) this.restart(positionMs);
    else this.keepPlaying(positionMs);
  }

  /** A hidden voice runs only while the playhead is inside its take. */
  private keepPlaying(positionMs: number): void {
    this.lineup.keepUp(this.listening.loop);
    for (const voice of this.lineup.voices) {
      if (!holds(voice.take, positionMs)) voice.standAside();
      else if (voice.phase === 'parked' && this.isRunning()) this.aligner.join(voice);
    }
    this.mix();
  }

  /** Makes the right voice the heard one, and sets a timer for the next divider or end of the loop. */
  private mix(): void {
    clearTimeout(this.boundaryTimer);
    const compared = this.lineup.compared();
    const matched = (take: Take): number =>
      matchedVolume(
        take,
        compared.filter(({ side }) => side !== take.side),
        this.offsetOf,
      );
    const wanted = this.lineup.current(this.wantedSide()) ?? this.heard;
    const canWait = this.heard !== null && holds(this.heard.take, this.positionMs + 2 * WATCH_MS);
    if (wanted && this.glide.handOver(this.heard?.take, wanted.take, matched, canWait) && wanted !== this.heard) {
      this.aligner.forget();
      this.heard = wanted;
    }
    const { heard } = this;
    // Up before down: an overlap of a moment is not heard, and a gap is.
    heard?.setVolume(this.glide.volumeOf(heard.take, matched));
    for (const voice of this.lineup.voices) if (voice !== heard) voice.setVolume(0);
    if (heard === wanted) this.lineup.retireReplaced();
    if (!this.isRunning()) return;

    const { mode, dividerMs, loop } = this.listening;
    const turnMs = loop ? this.limitMs() : Infinity;
    const crossingMs =
      mode === 'split' && this.reachedMs < dividerMs - SPLIT_LEAD_MS ? dividerMs - SPLIT_LEAD_MS : Infinity;
    const nextMs = Math.min(turnMs, crossingMs);
    if (nextMs === Infinity) return;
    this.boundaryTimer = setTimeout(
      () => (this.positionMs >= turnMs ? this.finish() : this.review()),
      Math.ceil(nextMs - this.positionMs),
    );
  }

  private watchIn(waitMs: number): void {
    clearTimeout(this.watchTimer);
    this.watchTimer = setTimeout(() => void this.watch(), waitMs);
  }

  /** Asks all voices at once, so that their positions compare however late the answers come. */
  private async watch(): Promise<void> {
    const { voices } = this.lineup;
    const { clock } = this;
    const answers = await Promise.allSettled(voices.map((voice) => voice.read()));
    const readings = new Map<Voice, Reading>();
    answers.forEach((answer, index) => {
      if (answer.status === 'rejected') this.lineup.dropWhere((voice) => voice === voices[index]);
      else if (answer.value) readings.set(voices[index], answer.value);
    });
    const lead = this.heard && readings.get(this.heard);
    // A seek between the first answer and the last has set a new clock, and outdates them.
    if (lead && clock === this.clock) this.follow(lead, readings);
    this.glide.advance();
    this.review();
    if (!this.heard) return;
    const unsettled = this.lineup.voices.some(
      ({ phase, joining }) => phase === 'starting' || (phase === 'running' && joining),
    );
    this.watchIn(unsettled ? WATCH_CLOSELY_MS : WATCH_MS);
  }

  private follow(lead: Reading, readings: Map<Voice, Reading>): void {
    if (lead.motion !== 'playing' && lead.positionMs >= this.durationMs - END_ZONE_MS) return this.finish();
    const interrupted = [...readings].some(
      ([voice, { motion, positionMs }]) =>
        voice.phase !== 'parked' && motion === 'stopped' && !this.isAtEnd(positionMs) && holds(voice.take, positionMs),
    );
    if (interrupted) return this.stopAt(lead.positionMs);
    if (lead.motion !== 'playing') return this.setClock(standingAt(lead.positionMs));

    const errorMs = Math.abs(lead.positionMs - positionAt(this.clock, lead.at));
    if (!this.isRunning() || errorMs > lead.slackMs + CLOCK_TOLERANCE_MS) {
      this.setClock({ positionMs: lead.positionMs, at: lead.at, limitMs: this.limitMs() });
    }
    for (const [voice, { motion, positionMs }] of readings) {
      if (voice !== this.heard && motion === 'playing') this.aligner.observe(voice, positionMs - lead.positionMs);
    }
  }

  private wantedSide(): Side {
    this.reachedMs = Math.max(this.reachedMs, this.positionMs);
    return this.lineup.offers('after') ? sideAt(this.listening, this.reachedMs + SPLIT_LEAD_MS) : 'before';
  }

  private isRunning(): boolean {
    return this.clock.at > 0;
  }

  private isAtEnd(positionMs: number): boolean {
    return positionMs > 0 && positionMs >= this.durationMs - END_ZONE_MS;
  }

  private homeMs(): number {
    return this.listening.loop?.startMs ?? 0;
  }

  private limitMs(): number {
    const { loop } = this.listening;
    return loop ? Math.min(loop.endMs, this.durationMs - END_ZONE_MS) : this.durationMs;
  }

  private setClock(clock: Clock): void {
    this.clock = clock;
    this.events.onClock?.(clock);
  }

  private setState(state: PlayerState): void {
    if (state.playing === this.state.playing && state.problem === this.state.problem) return;
    this.state = state;
    this.events.onState(state);
  }
}
