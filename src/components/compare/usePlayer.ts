import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { selectComparison, type Comparison } from '@/src/state/compareSlice';
import { selectPlayback, type Playback } from '@/src/state/playbackSlice';
import { useAppSelector } from '@/src/state/store';

import type { PlayerControls } from './playerControls';

export interface Player extends PlayerControls {
  projectId: string;
  durationMs: number;
  canPlay: boolean;
  canCompare: boolean;
  /** Where the playhead is drawn, in ms: under the finger while one drags it, and otherwise with the sound. */
  playhead: Readonly<SharedValue<number>>;
  /** Set it while a finger drags the playhead; `seekTo` lets go. */
  scrubMs: SharedValue<number | null>;
}

export const PlayerContext = createContext<Player | null>(null);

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
