// The engine's own threads. `#thread` resolves to the host's way of starting one.

/** The global `port` in a thread's script. */
export interface ThreadPort<Request, Answer> {
  onmessage: (event: { data: Request }) => void;
  postMessage(answer: Answer, transfer: ArrayBuffer[]): void;
}

export interface Thread<Request, Answer> {
  /** One request at a time. */
  ask(request: Request, transfer: ArrayBuffer[]): Promise<Answer>;
  close(): void;
}

export type StartThread = <Request, Answer>(script: string) => Thread<Request, Answer>;
