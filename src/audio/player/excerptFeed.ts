import { lengthOf, type Span } from 'audio-engine';

import { holds, type ExcerptMaker, type Take } from './take';

/** The first is short, to be heard at once. Later ones are long, since each hand-over can slip by a few milliseconds. */
const LENGTHS_MS = [6000, 24_000, 96_000];
/** The next excerpt is ordered with this much of each length left. */
const LEADS_MS = [4000, 16_000, 24_000];
/** A loop up to this long is made whole at once, so that it turns without a wait. */
const SHORT_LOOP_MS = 12_000;
/** Room for a clock that is corrected backwards, and for a loop that turns late. */
const MARGIN_MS = 300;

/** Keeps an excerpt of one side under the playhead. */
export class ExcerptFeed {
  take: Take | null = null;
  /** It orders nothing more until this is cleared. */
  failure: Error | null = null;

  private order: { span: Span; controller: AbortController } | null = null;
  private size = 0;

  constructor(
    readonly maker: ExcerptMaker,
    private readonly durationMs: number,
    private readonly onChange: () => void,
  ) {}

  keepUp(positionMs: number, loop: Span | null): void {
    const { take, order } = this;
    if (this.failure || (order && holds(order, positionMs))) return;
    this.cancel();
    if (!take || !holds(take, positionMs)) void this.make(0, positionMs, loop);
    else if (!this.lasts(take.span, positionMs, loop))
      void this.make(Math.min(this.size + 1, LENGTHS_MS.length - 1), positionMs, loop);
  }

  close(): void {
    this.cancel();
    this.replace(null);
  }

  private lasts({ startMs, endMs }: Span, positionMs: number, loop: Span | null): boolean {
    if (loop && lengthOf(loop) <= Math.max(...LENGTHS_MS))
      return startMs <= loop.startMs && endMs >= loop.endMs + MARGIN_MS / 2;
    return endMs >= positionMs + LEADS_MS[this.size];
  }

  private spanFor(size: number, positionMs: number, loop: Span | null): Span {
    const fitsLoop = loop && lengthOf(loop) <= Math.max(SHORT_LOOP_MS, LENGTHS_MS[size]);
    const { startMs, endMs } = fitsLoop ? loop : { startMs: positionMs, endMs: positionMs + LENGTHS_MS[size] };
    return {
      startMs: Math.max(0, Math.floor(startMs - MARGIN_MS)),
      endMs: endMs + MARGIN_MS < this.durationMs ? Math.ceil(endMs + MARGIN_MS) : Infinity,
    };
  }

  private async make(size: number, positionMs: number, loop: Span | null): Promise<void> {
    const order = { span: this.spanFor(size, positionMs, loop), controller: new AbortController() };
    const { startMs, endMs } = order.span;
    this.order = order;
    try {
      const made = await this.maker.make({ startMs, endMs: Math.min(endMs, this.durationMs) }, order.controller.signal);
      if (this.order !== order) return this.maker.discard(made);
      this.size = size;
      this.replace({ ...made, span: { startMs: made.span.startMs, endMs } });
    } catch (error) {
      if (this.order !== order) return;
      this.failure = error as Error;
    }
    this.order = null;
    this.onChange();
  }

  private replace(take: Take | null): void {
    if (this.take) this.maker.discard(this.take);
    this.take = take;
  }

  private cancel(): void {
    this.order?.controller.abort();
    this.order = null;
  }
}
