import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { openWith } from '@/src/actions/openWith';
import { Button } from '@/src/components/common/Button';
import { MessageScreen } from '@/src/components/common/MessageScreen';
import { usePalette } from '@/src/theme/palette';
import { messageOf } from '@/src/utils/messageOf';

import { leaveForLibrary, useLink } from './useLink';

function showProject(id: string): void {
  // Closes any project that was open, so that Back leads to the Library.
  leaveForLibrary();
  router.push(`/project/${id}`);
}

/** Shown while a file from another app is imported. */
export function OpenWithScreen(): ReactElement {
  const palette = usePalette();
  const [refusal, setRefusal] = useState<string | null>(null);

  useLink(
    useCallback((uri) => {
      setRefusal(null);
      openWith(uri).then(showProject, (error: unknown) => setRefusal(messageOf(error)));
    }, []),
  );

  return refusal === null ? (
    <MessageScreen symbol="import" title="Importing" message="The app works on its own copy of the file.">
      <ActivityIndicator color={palette.blue} />
    </MessageScreen>
  ) : (
    <MessageScreen symbol="fail" tone="fail" title="The file was not imported" message={refusal}>
      <Button title="Go to the Library" kind="filled" onPress={leaveForLibrary} />
    </MessageScreen>
  );
}
