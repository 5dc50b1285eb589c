/** Work that has been started ahead, and is collected in order. A failure surfaces when its turn comes. */
export class InFlight<Result> {
  private readonly results: Promise<Result>[] = [];

  get count(): number {
    return this.results.length;
  }

  add(result: Promise<Result>): void {
    result.catch(() => {});
    this.results.push(result);
  }

  /** The oldest results, until `count` are left. */
  async *allBut(count: number): AsyncGenerator<Result> {
    while (this.results.length > count) yield await this.next();
  }

  next(): Promise<Result> {
    return this.results.shift()!;
  }

  settled(): Promise<unknown> {
    return Promise.allSettled(this.results);
  }
}
