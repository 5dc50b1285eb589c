// Lets a file that is no longer wanted outlive its record for as long as a player has it open.
import type { AppPath, Playable } from './files/appFiles';
import { deviceFiles } from './files/deviceFiles';
import { discard } from './strayFiles';

const holds = new Set<{ path: AppPath }>();
const retired = new Set<AppPath>();

function isHeld(path: AppPath): boolean {
  return [...holds].some((hold) => hold.path === path);
}

/** Removes the file now, or when its last player lets go. */
export async function retire(path: AppPath): Promise<void> {
  if (isHeld(path)) retired.add(path);
  else await discard(path);
}

export async function holdPlayable(path: AppPath): Promise<Playable> {
  const hold = { path };
  const letGo = (): void => {
    holds.delete(hold);
    if (retired.delete(path)) void retire(path);
  };
  holds.add(hold);
  try {
    const playable = await deviceFiles.playable(path);
    return {
      uri: playable.uri,
      release: () => {
        playable.release();
        letGo();
      },
    };
  } catch (error) {
    letGo();
    throw error;
  }
}
