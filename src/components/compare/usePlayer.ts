import { createContext, useContext, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Playlist } from '@/src/actions/listen';
import { describeMatch, matchGainFor, type LevelMatch } from '@/src/audio/player/matchedLevel';
import type { Take } from '@/src/audio/player/take';
import { selectComparison, type Comparison } from '@/src/state/compareSlice';
import { selectPlayback, type Playback } from '@/src/state/playbackSlice';
import { useAppSelector } from '@/src/state/store';
import type { TrackReport } from 'audio-engine';

import { loopOf, type PlayerControls } from './playerControls';

export interface Player extends PlayerControls {
  projectId: string;
  durationMs: number;
  /** `null` until the project is analyzed. */
  playlist: Playlist | null;
  canPlay: boolean;
  /** Also while the first render runs, when After is heard but has no waveform yet. */
  canCompare: boolean;
  /** Where only the level changed, the two sides are the same once matched. */
  canBlindCheck: boolean;
  /** Where the playhead is drawn, in ms: under the finger while one drags it, and otherwise with the sound. */
  playhead: Readonly<SharedValue<number>>;
  /** Set it while a finger drags the playhead; `seekTo` lets go. */
  scrubMs: SharedValue<number | null>;
}

export const PlayerContext = createContext<Player | null>(null);

/** Apart from the player, since it changes with every excerpt. */
export const AfterTakeContext = createContext<Take | null>(null);

export function usePlayer(): Player {
  const player = useContext(PlayerContext);
  if (!player) throw new Error('usePlayer needs a PlayerProvider above it.');
  return player;
}

export function usePlayback(): Playback {
  const { projectId } = usePlayer();
  return useAppSelector((state) => selectPlayback(state, projectId));
}

export function useComparison(): Comparison {
  const { projectId, canCompare } = usePlayer();
  const comparison = useAppSelector((state) => selectComparison(state, projectId));
  return canCompare ? comparison : { ...comparison, mode: 'before' };
}

/** A blind check is always matched. */
export function useMatchOf(projectId: string, report: TrackReport | null): LevelMatch | null {
  const isMatched = useAppSelector((state) => {
    const { isMatched, blind } = selectComparison(state, projectId);
    return isMatched || blind !== null;
  });
  const loop = useAppSelector((state) => loopOf(selectComparison(state, projectId), selectPlayback(state, projectId)));
  return useMemo(() => report && { isMatched, loop, source: report.detail.passageLufs }, [isMatched, loop, report]);
}

export interface LevelIndicator {
  isMatched: boolean;
  /** What matching adds to After in what is being played. */
  matchGainDb: number;
  text: string;
  toggle(): void;
}

/** `null` until there is an After to match. */
export function useLevelMatch(): LevelIndicator | null {
  const { projectId, playlist, setMatched } = usePlayer();
  const match = useMatchOf(projectId, playlist?.report ?? null);
  const take = useContext(AfterTakeContext);
  const render = playlist?.render;
  return useMemo(() => {
    const after =
      take ??
      (render && { ...render, span: { startMs: 0, endMs: Infinity }, passageLufs: render.after.detail.passageLufs });
    if (!match || !after) return null;
    const matchGainDb = matchGainFor(after, match);
    const { isMatched } = match;
    return { isMatched, matchGainDb, text: describeMatch(matchGainDb, match), toggle: () => setMatched(!isMatched) };
  }, [match, render, setMatched, take]);
}
