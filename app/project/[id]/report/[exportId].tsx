import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportScreen } from '@/src/components/export/ReportScreen';

export default function ReportRoute(): ReactElement {
  const { exportId } = useLocalSearchParams<{ exportId: string }>();
  return <ReportScreen exportId={exportId} />;
}
