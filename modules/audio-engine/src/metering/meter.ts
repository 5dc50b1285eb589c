import type { Block } from '../ports';

/** A measurement of a whole track in two parts, each of which gets a thread. */
export interface MeterPair<Setup, Result, Summary = void> {
  /** `emit` hands the second one a reading. All are equally long. */
  first(
    setup: Setup,
    emit: (reading: Float32Array) => void,
  ): {
    push(block: Block): void;
    finish(): Summary;
  };
  second(setup: Setup): {
    /** A reading comes a little ahead of the audio that it was read from. */
    take?(reading: Float32Array): void;
    push(block: Block): void;
    finish(summary: Summary): Result;
  };
}
