import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { MessageScreen } from '@/src/components/common/CenteredMessage';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ onRetry, ...words }: FailureScreenProps): ReactElement {
  return (
    <MessageScreen symbol="fail" tone="fail" {...words}>
      <Button kind="filled" title="Try again" onPress={onRetry} />
    </MessageScreen>
  );
}
