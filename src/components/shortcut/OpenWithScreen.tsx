import { router, useNavigation } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { cancelImports } from '@/src/actions/importing';
import { openWith } from '@/src/actions/openWith';
import { Button } from '@/src/components/common/Button';
import { MessageScreen } from '@/src/components/common/CenteredMessage';
import { usePalette } from '@/src/theme/palette';
import { messageOf } from '@/src/utils/messageOf';
import { isCancellation } from 'audio-engine';

import { leaveForLibrary, useLink } from './useLink';

function showProject(id: string): void {
  // Closes any project that was open, so that Back leads to the Library.
  leaveForLibrary();
  router.push(`/project/${id}`);
}

/** Shown while a file from another app is imported. */
export function OpenWithScreen(): ReactElement {
  const palette = usePalette();
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState<string | null>(null);

  useLink(
    useCallback(
      (uri) => {
        setRefusal(null);
        openWith(uri).then(
          // Android's Back can leave this screen before the copy is done.
          (id) => navigation.isFocused() && showProject(id),
          (error: unknown) => isCancellation(error) || setRefusal(messageOf(error)),
        );
      },
      [navigation],
    ),
  );

  return refusal === null ? (
    <MessageScreen symbol="import" title="Importing" message="The app works on its own copy of the file.">
      <ActivityIndicator color={palette.blue} />
      <Button title="Cancel" onPress={() => void cancelImports().then(leaveForLibrary)} />
    </MessageScreen>
  ) : (
    <MessageScreen symbol="fail" tone="fail" title="The file was not imported" message={refusal}>
      <Button title="Go to the Library" kind="filled" onPress={leaveForLibrary} />
    </MessageScreen>
  );
}
