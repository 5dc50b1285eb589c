import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { MessageScreen } from '@/src/components/common/CenteredMessage';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen symbol="info" title="Nothing here" message="This address does not lead to a screen of the app.">
      <Button title="Go to the Library" kind="filled" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
