import { type ComponentProps, type ReactElement, useCallback, useState } from 'react';

import { runShortcut, type ShortcutOutcome } from '@/src/actions/runShortcut';
import { Button } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { MessageScreen } from '@/src/components/common/CenteredMessage';
import { ProgressLine } from '@/src/components/common/ProgressLine';
import { ShortcutError } from '@/src/shortcuts/shortcutError';
import { queryOf } from '@/src/shortcuts/washRequest';
import type { JobProgress } from 'audio-engine';

import { leaveForLibrary, useLink } from './useLink';

interface Ending {
  link: string;
  outcome: ShortcutOutcome;
}

/** What went wrong with an earlier link stays in view, since nobody may have been watching. */
function EarlierTrouble({ link, outcome }: Ending): ReactElement | null {
  if (outcome instanceof ShortcutError) {
    const file = queryOf(link).get('file');
    return <Callout tone="fail" message={`${file ? `“${file}”` : 'A shortcut'} did not finish. ${outcome.message}`} />;
  }
  const { fileName, verification } = outcome;
  return verification.overall === 'pass' ? null : (
    <Callout tone="warn" message={`“${fileName}”: ${verification.summary}`} />
  );
}

/** The system brings the app forward for a link, so this shows what it is doing. It needs no tap. */
export function WashScreen(): ReactElement {
  const [progress, setProgress] = useState<JobProgress | null>(null);
  /** More than one where a link arrives before the last has finished. */
  const [runs, setRuns] = useState<AbortController[]>([]);
  const [endings, setEndings] = useState<Ending[]>([]);

  useLink(
    useCallback((link) => {
      const run = new AbortController();
      setRuns((others) => [...others, run]);
      void runShortcut(link, { signal: run.signal, onProgress: setProgress }).then((outcome) => {
        setProgress(null);
        setRuns((all) => all.filter((other) => other !== run));
        setEndings((earlier) => [...earlier, { link, outcome }]);
      });
    }, []),
  );

  const latest = runs.length === 0 ? endings.at(-1) : undefined;
  const trouble = endings.map((ending, at) => ending !== latest && <EarlierTrouble key={at} {...ending} />);
  if (!latest) {
    return (
      <MessageScreen symbol="wash" title="Running a shortcut" message="Keep the app open until it finishes.">
        <ProgressLine progress={progress} onCancel={() => runs.forEach((run) => run.abort())} />
        {trouble}
      </MessageScreen>
    );
  }
  return (
    <MessageScreen {...wordsFor(latest.outcome)}>
      {trouble}
      <Button title="Done" kind="filled" onPress={leaveForLibrary} />
    </MessageScreen>
  );
}

function wordsFor(outcome: ShortcutOutcome): ComponentProps<typeof MessageScreen> {
  if (outcome instanceof ShortcutError)
    return { symbol: 'fail', tone: 'fail', title: 'The shortcut did not finish', message: outcome.message };
  const { overall, summary } = outcome.verification;
  return {
    symbol: overall,
    tone: overall,
    title: 'Saved in the shortcut folder',
    message: `${outcome.fileName}\n${summary}`,
  };
}
