import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareMode } from '@/src/audio/player/listening';
import { describeMatch, describePassage } from '@/src/audio/player/matchedLevel';
import { Label } from '@/src/components/common/Label';
import type { ProjectView } from '@/src/storage/records';
import { BAR_TEXT_SCALE, GUTTER } from '@/src/theme/measures';
import { passageLufs, type Span } from 'audio-engine';

import { Segments, type Segment } from './Segments';
import { useComparison, usePlayback, usePlayer } from './usePlayer';

function captionOf({ report, before, render }: ProjectView, loop: Span | null): string[] {
  if (!before) return ['Preparing playback…'];
  if (!render || !report) return ['Run Auto Wash to hear the difference'];
  const inLoop =
    loop &&
    describePassage(
      passageLufs(report, loop.startMs, loop.endMs),
      passageLufs(render.after, loop.startMs, loop.endMs),
      render.matchGainDb,
    );
  return [describeMatch(render.matchGainDb), ...(inLoop ? [inLoop] : [])];
}

export function CompareSwitch({ view }: { view: ProjectView }): ReactElement {
  const { canCompare, setMode } = usePlayer();
  const { mode } = useComparison();
  const { loop, looping, problem } = usePlayback();
  const caption = useMemo(() => captionOf(view, looping ? loop : null), [view, loop, looping]);
  const segments: Segment<CompareMode>[] = [
    { value: 'before', label: 'Before', swatch: ['grey'] },
    { value: 'after', label: 'After', swatch: ['blue'], disabled: !canCompare },
    { value: 'split', label: 'Split', swatch: ['grey', 'blue'], disabled: !canCompare },
  ];

  return (
    <View style={styles.block}>
      <Segments label="Compare" segments={segments} value={mode} onChange={setMode} />
      <View role={problem ? 'alert' : undefined} style={styles.caption}>
        {(problem ? [problem] : caption).map((line, _, lines) => (
          <Label
            key={line}
            look={lines.length > 1 || problem ? 'tiny' : 'footnote'}
            color={problem ? 'failInk' : 'mutedInk'}
            centered
            figures
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={lines.length > 1 && styles.tight}
          >
            {line}
          </Label>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: GUTTER },
  caption: { minHeight: 26, justifyContent: 'center' },
  tight: { lineHeight: 13 },
});
