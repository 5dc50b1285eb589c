import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { importSample, pickAndImport } from '@/src/actions/importing';
import { type Attempt, useAttempt } from '@/src/hooks/useAttempt';
import { isCancellation } from 'audio-engine';

export interface Importer extends Omit<Attempt, 'run'> {
  /** What is being imported; `null` while the picker is still open. */
  progress: string | null;
  pick(): void;
  trySample(): void;
}

/** Imports a file or the sample, and opens the new project unless the user has moved on. */
export function useImporter(): Importer {
  const navigation = useNavigation();
  const { run, ...attempt } = useAttempt();
  const [progress, setProgress] = useState<string | null>(null);

  function start(firstProgress: string | null, work: () => Promise<string | null>): void {
    run(async () => {
      setProgress(firstProgress);
      const id = await work().catch((error: unknown) => (isCancellation(error) ? null : Promise.reject(error)));
      if (id !== null && navigation.isFocused()) router.navigate(`/project/${id}`);
    });
  }

  return {
    ...attempt,
    progress: attempt.busy ? progress : null,
    pick: () => start(null, () => pickAndImport((name) => setProgress(`Importing “${name}”…`))),
    trySample: () => start('Making the sample…', importSample),
  };
}
