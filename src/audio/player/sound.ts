import type { AppPath } from '@/src/storage/files/appFiles';

export interface SoundStatus {
  /** `waiting` will play on by itself; `stopped` will not. */
  motion: 'playing' | 'waiting' | 'stopped';
  positionMs: number;
}

/** One file in the system's player. It opens paused and silent. Every call rejects once the player has failed. */
export interface Sound {
  /** Without a position it starts from where it was paused, which is quicker. */
  play(fromMs?: number): Promise<void>;
  pause(atMs: number): Promise<void>;
  /** From 0 to 1. */
  setVolume(volume: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  status(): Promise<SoundStatus>;
  close(): Promise<void>;
}

/** `onDoubt` says that the sound may have stopped or failed. It can come late, so only `status` is believed. */
export type OpenSound = (path: AppPath, onDoubt: () => void) => Promise<Sound>;

export function delay(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
