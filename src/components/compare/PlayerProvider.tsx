import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'react-redux';

import { positionAt, standingAt } from '@/src/audio/player/clock';
import { ComparePlayer } from '@/src/audio/player/comparePlayer';
import { openExpoSound } from '@/src/audio/player/expoSound';
import { takesOf } from '@/src/audio/player/matchedLevel';
import { selectComparison } from '@/src/state/compareSlice';
import { playbackChanged, selectPlayback } from '@/src/state/playbackSlice';
import { useAppSelector } from '@/src/state/store';
import type { ProjectView } from '@/src/storage/records';

import { createPlayerControls, restoreListening, type PlayerStore } from './playerControls';
import { PlayerContext } from './usePlayer';

/** One player for all of a project's screens. */
export function PlayerProvider({ view, children }: { view: ProjectView; children: ReactNode }): ReactElement {
  const { before, render } = view;
  const { id: projectId, durationMs } = view.project;
  const store = useStore() as PlayerStore;

  const clock = useSharedValue(standingAt(0));
  const scrubMs = useSharedValue<number | null>(null);
  const frameAt = useSharedValue(0);
  const playhead = useDerivedValue(() => scrubMs.value ?? positionAt(clock.value, frameAt.value));
  const frames = useFrameCallback(() => {
    frameAt.value = Date.now();
  }, false);
  const playing = useAppSelector((state) => selectPlayback(state, projectId).playing);
  useEffect(() => frames.setActive(playing), [frames, playing]);

  const session = useMemo(() => {
    const player = new ComparePlayer(openExpoSound, durationMs, {
      onState: (state) => store.dispatch(playbackChanged({ projectId, ...state })),
      onClock: (next) => clock.set(next),
    });
    return { player, store, projectId, durationMs, onSeek: () => scrubMs.set(null) };
  }, [clock, durationMs, projectId, scrubMs, store]);
  const controls = useMemo(() => createPlayerControls(session), [session]);

  useEffect(() => {
    restoreListening(session);
    // A phone silences the app in the background, and would start it again unasked on return.
    const appState = AppState.addEventListener('change', (state) => state === 'background' && session.player.pause());
    return () => {
      appState.remove();
      session.player.close();
    };
  }, [session]);

  useEffect(() => session.player.setTakes(takesOf(before, render)), [session, before, render]);

  // Whoever has just changed the sound wants to hear the change.
  const renderUri = render?.fileUri;
  const knownRenderUri = useRef(renderUri);
  useEffect(() => {
    const isNew = renderUri !== knownRenderUri.current;
    knownRenderUri.current = renderUri;
    if (isNew && selectComparison(store.getState(), projectId).mode === 'before') controls.setMode('after');
  }, [controls, projectId, renderUri, store]);

  const canPlay = before !== null;
  const canCompare = render !== null;
  const player = useMemo(
    () => ({ ...controls, projectId, durationMs, canPlay, canCompare, playhead, scrubMs }),
    [controls, projectId, durationMs, canPlay, canCompare, playhead, scrubMs],
  );
  return <PlayerContext value={player}>{children}</PlayerContext>;
}
