import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenStack } from '@/src/components/common/ScreenStack';
import { OpenProject } from '@/src/components/workspace/OpenProject';

export const unstable_settings = { anchor: 'index' };

export default function ProjectLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OpenProject key={id} id={id}>
      <ScreenStack />
    </OpenProject>
  );
}
