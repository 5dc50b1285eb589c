import type { Store } from '@reduxjs/toolkit';

import type { ComparePlayer } from '@/src/audio/player/comparePlayer';
import { contains, loopAround, type CompareMode, type Side } from '@/src/audio/player/listening';
import { comparisonChanged, selectComparison, type Comparison } from '@/src/state/compareSlice';
import { playbackChanged, selectPlayback, type Playback } from '@/src/state/playbackSlice';
import { clamp, type Span } from 'audio-engine';

export type PlayerStore = Store<Parameters<typeof selectComparison>[0] & Parameters<typeof selectPlayback>[0]>;

export interface PlayerControls {
  play(): void;
  pause(): void;
  /** Seeking out of the loop switches it off. */
  seekTo(positionMs: number): void;
  /** Stays inside the loop. */
  skip(byMs: number): void;
  setMode(mode: CompareMode): void;
  setBlindSide(side: Side | null): void;
  /** Is heard at once and renders nothing, for the course of a drag. */
  previewDivider(dividerMs: number): void;
  setDivider(dividerMs: number): void;
  setLoop(loop: Span): void;
  /** Switches the loop off, or on again; the first one is laid around the playhead. */
  toggleLoop(): void;
  /** Loops a card's passage and plays it. */
  loopPassage(startMs: number, endMs: number): void;
  /** Playback goes on only while someone holds this. Returns the release. */
  holdOpen(): () => void;
}

interface Session {
  player: ComparePlayer;
  store: PlayerStore;
  projectId: string;
  durationMs: number;
  onSeek(): void;
}

const FIRST_LOOP_MS = 8000;
/** Long enough for the next screen to take hold as the last one lets go. */
const HANDOVER_MS = 250;

/** Each control tells the player first and the store second, so that the sound never waits for a render. */
export function createPlayerControls({ player, store, projectId, durationMs, onSeek }: Session): PlayerControls {
  const playback = (): Playback => selectPlayback(store.getState(), projectId);

  const changeComparison = (change: Partial<Comparison>): void => {
    const { mode, blindSide, dividerShare } = { ...selectComparison(store.getState(), projectId), ...change };
    player.listen({ mode: blindSide ?? mode, dividerMs: dividerShare * durationMs });
    store.dispatch(comparisonChanged({ projectId, ...change }));
  };
  const changeLoop = (loop: Span | null, looping: boolean): void => {
    player.listen({ loop: looping ? loop : null });
    store.dispatch(playbackChanged({ projectId, loop, looping }));
  };
  const seekTo = (positionMs: number): void => {
    const { loop, looping } = playback();
    if (loop && looping && !contains(loop, positionMs)) changeLoop(loop, false);
    player.seek(positionMs);
    onSeek();
  };

  let holders = 0;
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo,
    skip: (byMs) => {
      const { loop, looping } = playback();
      const targetMs = player.positionMs + byMs;
      seekTo(loop && looping && !contains(loop, targetMs) ? loop.startMs : targetMs);
    },
    setMode: (mode) => changeComparison({ mode }),
    setBlindSide: (blindSide) => changeComparison({ blindSide }),
    previewDivider: (dividerMs) => player.listen({ dividerMs }),
    setDivider: (dividerMs) => changeComparison({ dividerShare: clamp(dividerMs / durationMs, 0, 1) }),
    setLoop: (loop) => changeLoop(loop, true),
    toggleLoop: () => {
      const { loop, looping } = playback();
      const around = {
        startMs: player.positionMs - FIRST_LOOP_MS / 4,
        endMs: player.positionMs + FIRST_LOOP_MS * 0.75,
      };
      changeLoop(loop ?? loopAround(around, durationMs), !looping);
    },
    loopPassage: (startMs, endMs) => {
      const loop = loopAround({ startMs, endMs }, durationMs);
      changeLoop(loop, true);
      seekTo(loop.startMs);
      player.play();
    },
    holdOpen: () => {
      holders++;
      return () => {
        holders--;
        setTimeout(() => holders === 0 && player.pause(), HANDOVER_MS);
      };
    },
  };
}

/** Gives a new player what the store remembers of its project. */
export function restoreListening({ player, store, projectId, durationMs }: Omit<Session, 'onSeek'>): void {
  const { mode, dividerShare } = selectComparison(store.getState(), projectId);
  const { loop, looping } = selectPlayback(store.getState(), projectId);
  player.listen({ mode, dividerMs: dividerShare * durationMs, loop: looping ? loop : null });
}
