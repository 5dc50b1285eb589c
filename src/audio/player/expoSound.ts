import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';
import type { AVPlaybackStatusSuccess, AVPlaybackStatusToSet } from 'expo-av';
import { Platform } from 'react-native';

import { holdPlayable } from '@/src/storage/heldFiles';

import { delay, type OpenSound, type SoundStatus } from './sound';

const LOAD_POLL_MS = 10;
const LOAD_LIMIT_MS = 15_000;

/** The web reports a stall and a pause alike, so there only one that lasts is a stop. */
const STALL_ALLOWANCE_MS = Platform.OS === 'web' ? 400 : 0;

/** At exactly 0, a playing element in Chromium slips against the other at each switch; at -120 dB it does not. */
const SILENT_VOLUME = Platform.OS === 'web' ? 1e-6 : 0;

const OPENING: AVPlaybackStatusToSet = {
  // Never `isMuted`: Android lets a muted player run on through a call or unplugged headphones.
  volume: SILENT_VOLUME,
  // Android plays out a long buffer at the old rate, so the end of a drift correction may be heard there.
  shouldCorrectPitch: Platform.OS === 'android',
};

/** iOS lands anywhere near the position unless both tolerances are 0. */
function exactly(positionMs: number): AVPlaybackStatusToSet {
  return { positionMillis: positionMs, seekMillisToleranceBefore: 0, seekMillisToleranceAfter: 0 };
}

async function loadedStatus(sound: Audio.Sound): Promise<AVPlaybackStatusSuccess> {
  const status = await sound.getStatusAsync();
  if (!status.isLoaded) throw new Error(status.error ?? 'The sound is not loaded.');
  return status;
}

/** On the web `loadAsync` resolves before the file has been opened, even for one that cannot be. */
async function untilOpened(sound: Audio.Sound): Promise<void> {
  const deadline = Date.now() + LOAD_LIMIT_MS;
  while (Number.isNaN((await loadedStatus(sound)).durationMillis)) {
    if (Date.now() > deadline) throw new Error('The sound did not load in time.');
    await delay(LOAD_POLL_MS);
  }
}

let audioMode: Promise<void> | undefined;

/** On Android this also sets the phone's mode and speaker, which disturbs a call. So it waits for the first Play. */
function claimAudio(): void {
  audioMode ??= Audio.setAudioModeAsync({
    playsInSilentModeIOS: true,
    interruptionModeIOS: InterruptionModeIOS.DoNotMix,
    interruptionModeAndroid: InterruptionModeAndroid.DoNotMix,
  }).catch((error: unknown) => {
    audioMode = undefined;
    throw error;
  });
}

export const openExpoSound: OpenSound = async (path, onDoubt) => {
  const file = await holdPlayable(path);
  const sound = new Audio.Sound();
  let wasPlaying = false;
  sound.setOnPlaybackStatusUpdate((status) => {
    const isPlaying = status.isLoaded && status.isPlaying;
    if (status.isLoaded ? wasPlaying && !isPlaying : status.error) onDoubt();
    wasPlaying = isPlaying;
  });

  const close = async (): Promise<void> => {
    await sound.unloadAsync().finally(() => file.release());
  };
  try {
    await sound.loadAsync({ uri: file.uri }, OPENING);
    await untilOpened(sound);
  } catch (error) {
    await close();
    throw error;
  }

  let stillSince: number | null = null;
  const status = async (): Promise<SoundStatus> => {
    const { isPlaying, isBuffering, positionMillis } = await loadedStatus(sound);
    stillSince = isPlaying || isBuffering ? null : (stillSince ?? Date.now());
    const stopped = stillSince !== null && Date.now() - stillSince >= STALL_ALLOWANCE_MS;
    return { motion: isPlaying ? 'playing' : stopped ? 'stopped' : 'waiting', positionMs: positionMillis };
  };
  const set = async (change: AVPlaybackStatusToSet): Promise<void> => {
    // Every command waits, so that none overtakes the first Play.
    await audioMode;
    await sound.setStatusAsync(change);
  };

  return {
    play: (fromMs) => {
      claimAudio();
      stillSince = null;
      return set({ shouldPlay: true, ...(fromMs === undefined ? null : exactly(fromMs)) });
    },
    pause: (atMs) => set({ shouldPlay: false, ...exactly(atMs) }),
    setVolume: (volume) => set({ volume: Math.max(SILENT_VOLUME, volume) }),
    setRate: (rate) => set({ rate }),
    status,
    close,
  };
};
