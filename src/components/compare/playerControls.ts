import type { Store } from '@reduxjs/toolkit';

import type { ComparePlayer } from '@/src/audio/player/comparePlayer';
import { contains, loopAround, type CompareMode } from '@/src/audio/player/listening';
import { comparisonChanged, selectComparison, type Comparison } from '@/src/state/compareSlice';
import { playbackChanged, selectPlayback, type Playback } from '@/src/state/playbackSlice';
import type { SavedListening } from '@/src/storage/records';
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
  setMatched(isMatched: boolean): void;
  setBlind(blind: Comparison['blind']): void;
  /** Pauses the track, for a card to play what was removed from `span`. */
  solo(key: string, span: Span): void;
  endSolo(key: string): void;
  positionMs(): number;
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
  /** Keeps a choice with the project. */
  save(change: Partial<SavedListening>): void;
}

const FIRST_LOOP_MS = 8000;
/** Long enough for the next screen to take hold as the last one lets go. */
const HANDOVER_MS = 250;

/** The passage that playback goes round. */
export function loopOf({ blind }: Comparison, { loop, looping }: Playback): Span | null {
  return blind?.passage ?? (looping ? loop : null);
}

/** Each control tells the player first and the store second, so that the sound never waits for a render. */
export function createPlayerControls({ player, store, projectId, durationMs, onSeek, save }: Session): PlayerControls {
  const playback = (): Playback => selectPlayback(store.getState(), projectId);

  const changeComparison = (change: Partial<Comparison>): void => {
    const next = { ...selectComparison(store.getState(), projectId), ...change };
    player.listen({
      mode: next.blind?.side ?? next.mode,
      dividerMs: next.dividerShare * durationMs,
      loop: loopOf(next, playback()),
    });
    store.dispatch(comparisonChanged({ projectId, ...change }));
  };
  const choose = (change: Partial<Pick<Comparison, 'mode' | 'dividerShare'>>): void => {
    changeComparison(change);
    save(change);
  };
  const changeLoop = (loop: Span | null, looping: boolean): void => {
    player.listen({ loop: looping ? loop : null });
    store.dispatch(playbackChanged({ projectId, loop, looping }));
    save({ loop, looping });
  };
  const setSolo = (soloed: Playback['soloed']): void => {
    if (soloed !== playback().soloed) store.dispatch(playbackChanged({ projectId, soloed }));
  };
  const play = (): void => {
    setSolo(null);
    player.play();
  };
  const pause = (): void => {
    setSolo(null);
    player.pause();
  };
  const seekTo = (positionMs: number): void => {
    const { loop, looping } = playback();
    if (loop && looping && !contains(loop, positionMs)) changeLoop(loop, false);
    player.seek(positionMs);
    onSeek();
  };

  let holders = 0;
  return {
    play,
    pause,
    positionMs: () => player.positionMs,
    solo: (key, span) => {
      player.pause();
      setSolo({ key, span });
    },
    endSolo: (key) => {
      if (playback().soloed?.key === key) setSolo(null);
    },
    seekTo,
    skip: (byMs) => {
      const { loop, looping } = playback();
      const targetMs = player.positionMs + byMs;
      seekTo(loop && looping && !contains(loop, targetMs) ? loop.startMs : targetMs);
    },
    setMode: (mode) => choose({ mode }),
    setMatched: (isMatched) => changeComparison({ isMatched }),
    setBlind: (blind) => changeComparison({ blind }),
    previewDivider: (dividerMs) => player.listen({ dividerMs }),
    setDivider: (dividerMs) => choose({ dividerShare: clamp(dividerMs / durationMs, 0, 1) }),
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
      play();
    },
    holdOpen: () => {
      holders++;
      return () => {
        holders--;
        setTimeout(() => holders === 0 && pause(), HANDOVER_MS);
      };
    },
  };
}

/** Gives a new player, and the store, what was kept with the project. */
export function restoreListening({ player, store, projectId, durationMs }: Session, saved: SavedListening): void {
  const { mode, dividerShare, loop, looping } = saved;
  player.listen({ mode, dividerMs: dividerShare * durationMs, loop: looping ? loop : null });
  store.dispatch(comparisonChanged({ projectId, mode, dividerShare, isMatched: true, blind: null }));
  store.dispatch(playbackChanged({ projectId, loop, looping, soloed: null }));
}
