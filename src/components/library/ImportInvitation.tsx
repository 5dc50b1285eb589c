import type { ReactElement } from 'react';

import { Button } from '@/src/components/common/Button';
import { CenteredMessage } from '@/src/components/common/CenteredMessage';

import type { Importer } from './useImporter';

/** The empty Library, and the main pane beside a tablet's list. */
export function ImportInvitation({ importer, isFirst }: { importer: Importer; isFirst: boolean }): ReactElement {
  return (
    <CenteredMessage
      symbol="waveform"
      title={isFirst ? 'Import an audio file to start' : 'Open a project, or import another'}
      message="A song or a voice, as WAV, MP3, M4A, FLAC, AIFF or Opus. It is cleaned and mastered on this device."
    >
      <Button title="Import" kind="filled" symbol="import" disabled={importer.busy} onPress={importer.pick} />
      {isFirst && <Button title="Try a sample" disabled={importer.busy} onPress={importer.trySample} />}
    </CenteredMessage>
  );
}
