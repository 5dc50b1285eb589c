import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'react-redux';

import { sourcesOf } from '@/src/actions/listen';
import { saveListening } from '@/src/actions/project';
import { keepingAwake } from '@/src/actions/steps/keepingAwake';
import { positionAt, standingAt } from '@/src/audio/player/clock';
import { ComparePlayer } from '@/src/audio/player/comparePlayer';
import { openExpoSound } from '@/src/audio/player/expoSound';
import { levelOffset } from '@/src/audio/player/matchedLevel';
import type { Take } from '@/src/audio/player/take';
import { selectComparison } from '@/src/state/compareSlice';
import { playbackChanged, selectPlayback } from '@/src/state/playbackSlice';
import { useAppSelector } from '@/src/state/store';
import type { ProjectView, SavedListening } from '@/src/storage/records';
import { changesOnlyLevel } from 'audio-engine';

import { createPlayerControls, restoreListening, type PlayerStore } from './playerControls';
import { AfterTakeContext, PlayerContext, useMatchOf } from './usePlayer';

/** One player for all of a project's screens. */
export function PlayerProvider({ view, children }: { view: ProjectView; children: ReactNode }): ReactElement {
  const { report, before, render } = view;
  const { id: projectId, durationMs, sourceUri, status } = view.project;
  const store = useStore() as PlayerStore;
  const coming = status === 'processing' ? view.recipe : null;
  const playlist = useMemo(
    () => report && { sourceUri, report, before, render, coming },
    [sourceUri, report, before, render, coming],
  );

  const clock = useSharedValue(standingAt(0));
  const scrubMs = useSharedValue<number | null>(null);
  const frameAt = useSharedValue(0);
  const playhead = useDerivedValue(() => scrubMs.value ?? positionAt(clock.value, frameAt.value));
  const frames = useFrameCallback(() => {
    frameAt.value = Date.now();
  }, false);
  const playing = useAppSelector((state) => selectPlayback(state, projectId).playing);
  useEffect(() => frames.setActive(playing), [frames, playing]);

  // Auto-lock would send the app to the background, which stops the sound.
  useEffect(() => {
    if (!playing) return undefined;
    let release = (): void => {};
    void keepingAwake(() => new Promise<void>((resolve) => (release = resolve)));
    return () => release();
  }, [playing]);

  const [afterTake, setAfterTake] = useState<Take | null>(null);
  const session = useMemo(() => {
    const player = new ComparePlayer(openExpoSound, durationMs, {
      onState: (state) => store.dispatch(playbackChanged({ projectId, ...state })),
      onClock: (next) => clock.set(next),
      onAfter: setAfterTake,
    });
    const save = (change: Partial<SavedListening>): void => void saveListening(projectId, change);
    return { player, store, projectId, durationMs, onSeek: () => scrubMs.set(null), save };
  }, [clock, durationMs, projectId, scrubMs, store]);
  const controls = useMemo(() => createPlayerControls(session), [session]);

  const saved = useRef(view.listening);
  useLayoutEffect(() => {
    saved.current = view.listening;
  });
  useLayoutEffect(() => {
    restoreListening(session, saved.current);
    // A phone silences the app in the background, and would start it again unasked on return.
    const appState = AppState.addEventListener('change', (state) => state === 'background' && controls.pause());
    return () => {
      appState.remove();
      session.player.close();
    };
  }, [controls, session]);

  const match = useMatchOf(projectId, report);
  useEffect(() => {
    if (match) session.player.setLevels(levelOffset(match));
  }, [session, match]);
  useEffect(() => session.player.setSources(playlist ? sourcesOf(playlist) : []), [session, playlist]);

  // Whoever has just changed the sound wants to hear the change.
  useEffect(() => {
    if (coming && selectComparison(store.getState(), projectId).mode === 'before') controls.setMode('after');
  }, [coming, controls, projectId, store]);

  const player = useMemo(() => {
    const canCompare = Boolean(playlist?.render ?? playlist?.coming);
    const canBlindCheck = Boolean(playlist?.render && !playlist.coming && !changesOnlyLevel(playlist.render));
    return {
      ...controls,
      projectId,
      durationMs,
      playlist,
      canPlay: playlist !== null,
      canCompare,
      canBlindCheck,
      playhead,
      scrubMs,
    };
  }, [controls, projectId, durationMs, playlist, playhead, scrubMs]);
  return (
    <PlayerContext value={player}>
      <AfterTakeContext value={afterTake}>{children}</AfterTakeContext>
    </PlayerContext>
  );
}
