import type { Side } from './listening';
import type { OpenSound } from './sound';
import { Voice, type Take } from './voice';

interface LineupEvents {
  onLoaded(voice: Voice): void;
  onFailed(): void;
  onRefused(): void;
  onDoubt(): void;
}

/** The loaded voices: one for each side, and two for a side while a new render takes over from the old. */
export class Lineup {
  /** Oldest first. */
  voices: Voice[] = [];

  private takes: Take[] = [];
  private readonly loading = new Set<Take>();

  constructor(
    private readonly open: OpenSound,
    private readonly events: LineupEvents,
  ) {}

  setTakes(takes: Take[]): void {
    const known = this.takes;
    this.takes = takes.map((take) => known.find(({ side, path }) => side === take.side && path === take.path) ?? take);
    this.dropWhere((voice) => !this.offers(voice.take.side));
    this.loadMissing();
  }

  offers(side: Side): boolean {
    return this.takes.some((take) => take.side === side);
  }

  loadMissing(): void {
    for (const take of this.missing()) void this.load(take);
  }

  /** The takes that are neither loaded nor loading. */
  missing(): Take[] {
    return this.takes.filter((take) => !this.loading.has(take) && !this.voices.some((voice) => voice.take === take));
  }

  /** The newest voice of a side that could be heard right now. */
  current(side: Side): Voice | undefined {
    return this.voices.findLast((voice) => voice.take.side === side && !voice.joining);
  }

  /** The takes to match in level. A side counts while it loads or seeks, or the other would leap to full volume. */
  compared(): Take[] {
    return this.takes.map((take) => this.current(take.side)?.take ?? take);
  }

  /** Closes each voice whose successor can take over. */
  retireReplaced(): void {
    this.dropWhere((voice) => this.voices.indexOf(voice) < this.voices.indexOf(this.current(voice.take.side) ?? voice));
  }

  dropWhere(isGone: (voice: Voice) => boolean): void {
    const gone = this.voices.filter(isGone);
    this.voices = this.voices.filter((voice) => !gone.includes(voice));
    for (const voice of gone) voice.close();
  }

  private async load(take: Take): Promise<void> {
    this.loading.add(take);
    const sound = await this.open(take.path, this.events.onDoubt).catch(() => null);
    this.loading.delete(take);
    const voice = sound && new Voice(take, sound, this.events.onRefused);
    if (!this.takes.includes(take)) {
      voice?.close();
    } else if (voice) {
      this.voices = [...this.voices, voice];
      this.events.onLoaded(voice);
    } else {
      // The earlier render must not go on playing under the new one's name and meters.
      this.dropWhere((earlier) => earlier.take.side === take.side);
      this.events.onFailed();
    }
  }
}
