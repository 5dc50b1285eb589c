import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { latestEngineCheck, runEngineCheck } from '@/src/actions/checkEngine';
import { shareReport } from '@/src/actions/support';
import { Icon } from '@/src/components/common/Icon';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { ProgressLine } from '@/src/components/common/ProgressLine';
import { useAttempt } from '@/src/hooks/useAttempt';
import { GUTTER } from '@/src/theme/measures';
import { TONES } from '@/src/theme/tones';
import type { JobProgress } from 'audio-engine';

export function EngineCheckGroup(): ReactElement {
  const [lines, setLines] = useState(latestEngineCheck);
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [run, setRun] = useState<AbortController | null>(null);
  const sharing = useAttempt();

  // Leaving the screen stops the check.
  useEffect(() => () => run?.abort(), [run]);

  async function check(): Promise<void> {
    const started = new AbortController();
    setRun(started);
    setProgress(null);
    setLines(await runEngineCheck({ signal: started.signal, onProgress: setProgress }));
    setRun(null);
  }

  return (
    <InsetGroup
      title="Audio engine"
      footnote="Tries the exports, decoders, repairs and player on test signals, silently. It needs 200 MB free while it runs."
    >
      {run ? (
        <View style={styles.progress}>
          <ProgressLine progress={progress} onCancel={() => run.abort()} />
        </View>
      ) : (
        <InsetRow title="Check audio engine" titleColor="blueInk" onPress={() => void check()} />
      )}
      {!run &&
        lines?.map(({ label, value, verdict, detail }) => (
          <InsetRow
            key={label}
            testID="engine-check-line"
            title={label}
            detail={detail}
            value={value}
            trailing={verdict && <Icon name={verdict} size={19} color={TONES[verdict].color} />}
          />
        ))}
      {!run && lines && (
        <InsetRow
          title="Share the result"
          titleColor="blueInk"
          detail={sharing.error ?? undefined}
          onPress={() => sharing.run(() => shareReport('Audio engine check', { message: '', engineCheck: lines }))}
        />
      )}
    </InsetGroup>
  );
}

const styles = StyleSheet.create({
  progress: { paddingLeft: GUTTER },
});
