import type { AppPath } from '@/src/storage/files/appFiles';
import { median } from 'audio-engine';

import { ComparePlayer } from './comparePlayer';
import { openExpoSound } from './expoSound';
import { takesOf } from './matchedLevel';
import { delay, type OpenSound, type Sound } from './sound';

const SETTLE_MS = 2500;
const READINGS = 7;
const READING_GAP_MS = 40;

/**
 * Plays a file of at least 4 s silently as both Before and After, and gives how far apart the two players say they
 * are, in ms, once drift correction has had its turn. Rejects if they do not both play.
 */
export async function measureSkew(path: AppPath, durationMs: number): Promise<number> {
  const sounds: Sound[] = [];
  const openSilent: OpenSound = async (...request) => {
    const sound = await openExpoSound(...request);
    sounds.push(sound);
    return { ...sound, setVolume: () => sound.setVolume(0) };
  };
  const player = new ComparePlayer(openSilent, durationMs, { onState: () => {}, onClock: () => {} });
  try {
    player.setTakes(takesOf({ fileUri: path, gainDb: 0 }, { fileUri: path, matchGainDb: 0 }));
    player.play();
    await delay(SETTLE_MS);
    const skewsMs: number[] = [];
    for (let reading = 0; reading < READINGS; reading++) {
      const [one, other] = await Promise.all(sounds.map((sound) => sound.status()));
      if (one?.motion === 'playing' && other?.motion === 'playing') skewsMs.push(one.positionMs - other.positionMs);
      await delay(READING_GAP_MS);
    }
    if (skewsMs.length === 0) throw new Error('The two players did not both start.');
    return Math.abs(median(skewsMs));
  } finally {
    player.close();
  }
}
