import { EngineError, type Span } from 'audio-engine';

import { ExcerptFeed } from './excerptFeed';
import { SIDES, type Side } from './listening';
import type { OpenSound } from './sound';
import { holds, type SideSource, type Take } from './take';
import { Voice } from './voice';

interface LineupHost {
  positionMs(): number;
  onLoaded(voice: Voice): void;
  onFailed(): void;
  onRefused(): void;
  onDoubt(): void;
}

/** The loaded voices: one for each side, and two for a side while a new file takes over from the old. */
export class Lineup {
  /** Oldest first. */
  voices: Voice[] = [];

  private wholeTakes: Take[] = [];
  private feeds: ExcerptFeed[] = [];
  private readonly loading = new Set<Take>();
  private readonly tried = new WeakSet<Take>();

  constructor(
    private readonly open: OpenSound,
    private readonly durationMs: number,
    private readonly host: LineupHost,
  ) {}

  /** What each side should play. */
  get takes(): Take[] {
    return [...this.wholeTakes, ...this.feeds.flatMap(({ take }) => take ?? [])];
  }

  setSources(sources: SideSource[]): void {
    const { wholeTakes, feeds } = this;
    this.wholeTakes = sources
      .filter((source) => 'path' in source)
      .map((take) => wholeTakes.find(({ side, path }) => side === take.side && path === take.path) ?? take);
    this.feeds = sources
      .filter((source) => 'make' in source)
      .map(
        (maker) =>
          feeds.find((feed) => feed.maker.id === maker.id) ??
          new ExcerptFeed(maker, this.durationMs, () => this.onExcerpt(maker.side)),
      );
    for (const feed of feeds) if (!this.feeds.includes(feed)) feed.close();
    this.dropWhere((voice) => !this.offers(voice.take.side));
  }

  offers(side: Side): boolean {
    return [...this.wholeTakes, ...this.feeds.map(({ maker }) => maker)].some((source) => source.side === side);
  }

  keepUp(loop: Span | null): void {
    for (const feed of this.feeds) feed.keepUp(this.host.positionMs(), loop);
  }

  /** Also tries again whatever has failed. */
  loadMissing(): void {
    for (const feed of this.feeds) feed.failure = null;
    for (const take of this.unloaded()) void this.load(take);
  }

  /** The sides that cannot be played, with the engine's reason where it gave one. */
  failures(): { side: Side; reason: string | null }[] {
    const unmade = this.feeds.flatMap(({ failure, maker: { side } }) =>
      failure && !this.current(side) ? { side, reason: failure instanceof EngineError ? failure.message : null } : [],
    );
    const lost = this.unloaded().filter((take) => this.tried.has(take));
    return [...lost.map(({ side }) => ({ side, reason: null })), ...unmade];
  }

  /** The newest voice of a side that could be heard right now. */
  current(side: Side): Voice | undefined {
    const positionMs = this.host.positionMs();
    return this.voices.findLast(({ take, joining }) => take.side === side && !joining && holds(take, positionMs));
  }

  /** The takes to match in level. A side counts while it loads or seeks, or the other would leap to full volume. */
  compared(): Take[] {
    const known = [...this.takes, ...this.voices.map(({ take }) => take)];
    return SIDES.flatMap((side) => this.current(side)?.take ?? known.find((take) => take.side === side) ?? []);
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

  private unloaded(): Take[] {
    return this.takes.filter((take) => !this.loading.has(take) && !this.voices.some((voice) => voice.take === take));
  }

  private onExcerpt(side: Side): void {
    const take = this.unloaded().find((unloaded) => unloaded.side === side);
    if (take) void this.load(take);
    else this.host.onFailed();
  }

  private async load(take: Take): Promise<void> {
    this.loading.add(take);
    this.tried.add(take);
    const sound = await this.open(take.path, this.host.onDoubt).catch(() => null);
    this.loading.delete(take);
    const voice = sound && new Voice(take, sound, this.host.onRefused);
    if (!this.takes.includes(take)) {
      voice?.close();
    } else if (voice) {
      this.voices = [...this.voices, voice];
      this.host.onLoaded(voice);
    } else {
      // The earlier render must not go on playing under the new one's name and meters.
      this.dropWhere((earlier) => earlier.take.side === take.side);
      this.host.onFailed();
    }
  }
}
