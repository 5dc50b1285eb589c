// The engine's own threads. `#thread` resolves to the host's way of starting one.

/** The global `port` in a thread's script. */
export interface ThreadPort<Request, Answer> {
  onmessage: (event: { data: Request }) => void;
  postMessage(answer: Answer, transfer: ArrayBuffer[]): void;
}

export interface Thread<Request, Answer> {
  /** Requests are answered in turn, so several may wait. Once one has failed, all do. */
  ask(request: Request, transfer: ArrayBuffer[]): Promise<Answer>;
  close(): void;
}

/** The answers that a thread owes. */
export class OwedAnswers<Answer> {
  private readonly waiting: { resolve(answer: Answer): void; reject(error: Error): void }[] = [];
  private failure: Error | null = null;

  get count(): number {
    return this.waiting.length;
  }

  next(): Promise<Answer> {
    return new Promise((resolve, reject) =>
      this.failure ? reject(this.failure) : this.waiting.push({ resolve, reject }),
    );
  }

  give(answer: Answer): void {
    this.waiting.shift()?.resolve(answer);
  }

  fail(error: Error): void {
    this.failure = error;
    for (const { reject } of this.waiting.splice(0)) reject(error);
  }
}
