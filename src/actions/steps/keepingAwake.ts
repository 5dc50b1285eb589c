import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { newId } from '@/src/storage/paths';

/** A refused wake lock is no reason to fail the work, or to wait. */
export async function keepingAwake<T>(work: () => Promise<T>): Promise<T> {
  const tag = newId();
  const isAwake = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  try {
    return await work();
  } finally {
    isAwake.then((awake) => (awake ? deactivateKeepAwake(tag) : undefined)).catch(() => {});
  }
}
