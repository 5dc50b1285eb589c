import { type ReactElement, useCallback, useRef, useState } from 'react';

import { runShortcut, type ShortcutOutcome } from '@/src/actions/runShortcut';
import { Button } from '@/src/components/common/Button';
import { MessageScreen } from '@/src/components/common/MessageScreen';
import { ProgressLine } from '@/src/components/common/ProgressLine';
import { ShortcutError } from '@/src/shortcuts/shortcutError';
import type { JobProgress } from 'audio-engine';

import { leaveForLibrary, useLink } from './useLink';

/** The system brings the app forward for a link, so this shows what it is doing. It needs no tap. */
export function WashScreen(): ReactElement {
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [outcome, setOutcome] = useState<ShortcutOutcome | null>(null);
  /** More than one where a link arrives before the last has finished. */
  const runs = useRef(new Set<AbortController>());

  useLink(
    useCallback((link) => {
      const run = new AbortController();
      runs.current.add(run);
      setOutcome(null);
      void runShortcut(link, { signal: run.signal, onProgress: setProgress }).then((ending) => {
        runs.current.delete(run);
        setProgress(null);
        if (runs.current.size === 0) setOutcome(ending);
      });
    }, []),
  );

  if (outcome === null) {
    return (
      <MessageScreen symbol="wash" title="Running a shortcut" message="Keep the app open until it finishes.">
        <ProgressLine progress={progress} onCancel={() => runs.current.forEach((run) => run.abort())} />
      </MessageScreen>
    );
  }
  const done = <Button title="Done" kind="filled" onPress={leaveForLibrary} />;
  if (outcome instanceof ShortcutError) {
    return (
      <MessageScreen symbol="fail" tone="fail" title="The shortcut did not finish" message={outcome.message}>
        {done}
      </MessageScreen>
    );
  }
  const { fileName, verification } = outcome;
  return (
    <MessageScreen
      symbol={verification.overall}
      tone={verification.overall}
      title="Saved in the shortcut folder"
      message={`${fileName}\n${verification.summary}`}
    >
      {done}
    </MessageScreen>
  );
}
