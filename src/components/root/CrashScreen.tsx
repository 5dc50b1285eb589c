import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { reportCrash } from '@/src/reports/startReports';

import { FailureScreen } from './FailureScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    void reportCrash(error);
  }, [error]);

  return (
    <FailureScreen
      title="Something went wrong"
      message="A screen stopped working. Your projects and exports are still on this device."
      onRetry={() => void retry()}
    />
  );
}
