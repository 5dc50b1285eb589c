import type { AppPath } from '@/src/storage/files/appFiles';
import { median } from 'audio-engine';

import { ComparePlayer } from './comparePlayer';
import { openExpoSound } from './expoSound';
import { SIDES } from './listening';
import { delay, type OpenSound, type Sound } from './sound';
import { plainTake } from './take';

const SETTLE_MS = 2500;
const READINGS = 20;
const READING_GAP_MS = 150;
const SWITCHES = 6;

export interface PlayerTiming {
  /** How far apart the two players say they are, once drift correction has had its turn. */
  driftMs: number;
  /** Far above `driftMs`, it shows a correction that overshoots. */
  worstDriftMs: number;
  /** From a switch until the system has taken the new volume. The output's own delay comes on top. */
  switchMs: number;
}

/** Plays a file of at least 8 s silently as both Before and After. Rejects if they do not both play. */
export async function measurePlayer(path: AppPath, durationMs: number): Promise<PlayerTiming> {
  const sounds: Sound[] = [];
  let raisedAt = 0;
  const openSilent: OpenSound = async (...request) => {
    const sound = await openExpoSound(...request);
    sounds.push(sound);
    const setVolume = async (volume: number): Promise<void> => {
      await sound.setVolume(0);
      if (volume > 0) raisedAt = Date.now();
    };
    return { ...sound, setVolume };
  };
  const player = new ComparePlayer(openSilent, durationMs, { onState: () => {} });
  try {
    player.setSources(SIDES.map((side) => plainTake(side, path)));
    player.play();
    await delay(SETTLE_MS);
    const driftsMs: number[] = [];
    for (let reading = 0; reading < READINGS; reading++) {
      const [one, other] = await Promise.all(sounds.map((sound) => sound.status()));
      if (one?.motion === 'playing' && other?.motion === 'playing')
        driftsMs.push(Math.abs(one.positionMs - other.positionMs));
      await delay(READING_GAP_MS);
    }
    const switchesMs: number[] = [];
    for (let turn = 1; turn <= SWITCHES; turn++) {
      const askedAt = Date.now();
      player.listen({ mode: SIDES[turn % 2] });
      await delay(READING_GAP_MS);
      if (raisedAt >= askedAt) switchesMs.push(raisedAt - askedAt);
    }
    if (driftsMs.length === 0) throw new Error('The two players did not both start.');
    if (switchesMs.length === 0) throw new Error(`No switch was made within ${READING_GAP_MS} ms.`);
    return { driftMs: median(driftsMs), worstDriftMs: Math.max(...driftsMs), switchMs: median(switchesMs) };
  } finally {
    player.close();
  }
}
