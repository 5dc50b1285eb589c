import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_MS, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { JobProgress, JobStage } from 'audio-engine';

import { Button } from './Button';
import { Label } from './Label';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.chip }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.blue }]} />
    </View>
  );
}

const STAGE_WORDS: Record<JobStage, string> = {
  analyzing: 'Listening to the track',
  tuning: 'Fine-tuning the chain',
  rendering: 'Rendering',
  encoding: 'Writing the file',
  verifying: 'Reading the file back',
  copying: 'Preparing playback',
};

interface ProgressLineProps {
  progress: JobProgress | null | undefined;
  onCancel: () => void;
}

export function ProgressLine({ progress, onCancel }: ProgressLineProps): ReactElement {
  const palette = usePalette();
  const words = progress ? STAGE_WORDS[progress.stage] : 'Starting';
  // Cancel can appear under the finger that started the job, so it sits out the second half of a double tap.
  const [canCancel, setCanCancel] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View testID="job-progress" style={styles.line}>
      <ActivityIndicator aria-hidden color={palette.blue} />
      <View style={styles.middle}>
        <Label look="chip" inBar>
          {words}…
        </Label>
        <ProgressBar label={words} fraction={progress?.fraction ?? 0} />
      </View>
      <Button title="Cancel" kind="plain" inBar disabled={!canCancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  middle: { flex: 1, gap: 6 },
  track: { height: 4, borderRadius: 2 },
});
