import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompareMode } from '@/src/audio/player/listening';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable, type TappableProps } from '@/src/components/common/Tappable';
import type { ProjectView } from '@/src/storage/records';
import { TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import type { SymbolName } from '@/src/theme/symbols';
import { selectionHaptic } from '@/src/utils/haptics';
import { nothingToClean } from 'audio-engine';

import { BlindCheck } from './BlindCheck';
import { Segments, type Segment } from './Segments';
import { useComparison, useLevelMatch, usePlayback, usePlayer } from './usePlayer';

/** Two lines of the level's text fit their row up to this size. */
const LINE_TEXT_SCALE = 1.2;

function Tool({
  symbol,
  title,
  style,
  ...tappable
}: TappableProps & { symbol: SymbolName; title: string }): ReactElement {
  return (
    <Tappable {...tappable} style={[styles.tool, style]}>
      <Icon name={symbol} size={19} />
      <Label look="tiny" inBar maxFontSizeMultiplier={LINE_TEXT_SCALE}>
        {title}
      </Label>
    </Tappable>
  );
}

function LoopTool(): ReactElement {
  const palette = usePalette();
  const { canPlay, toggleLoop } = usePlayer();
  const { looping } = usePlayback();
  return (
    <Tool
      symbol="loop"
      title="Loop"
      role="switch"
      aria-label="Loop"
      aria-checked={looping}
      disabled={!canPlay}
      style={looping && { backgroundColor: `${palette.loop}55` }}
      onPress={() => {
        toggleLoop();
        selectionHaptic();
      }}
    />
  );
}

function BlindTool(): ReactElement {
  const { canBlindCheck } = usePlayer();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tool
        symbol="blind"
        title="Blind"
        aria-label="Blind Check"
        disabled={!canBlindCheck}
        onPress={() => setOpen(true)}
      />
      <BlindCheck visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

/** The switch between matched and real level, or why there is nothing to compare. */
function LevelLine({ view: { report } }: { view: ProjectView }): ReactElement {
  const palette = usePalette();
  const { problem } = usePlayback();
  const { canCompare } = usePlayer();
  const level = useLevelMatch();
  const hint = canCompare
    ? 'Play to hear it while it renders'
    : report && !nothingToClean(report) && 'Run Auto Wash to hear the difference';
  const words = (
    <Label
      look="footnote"
      color={problem ? 'failInk' : 'mutedInk'}
      figures
      maxFontSizeMultiplier={LINE_TEXT_SCALE}
      style={styles.words}
    >
      {problem ?? level?.text ?? hint}
    </Label>
  );
  if (problem || !level)
    return (
      <View role={problem ? 'alert' : undefined} style={styles.line}>
        {words}
      </View>
    );
  return (
    <Tappable
      role="switch"
      aria-checked={level.isMatched}
      aria-label="Matched level"
      accessibilityHint={level.text}
      style={styles.line}
      onPress={() => {
        level.toggle();
        selectionHaptic();
      }}
    >
      <View
        style={[
          styles.track,
          level.isMatched && styles.on,
          { backgroundColor: level.isMatched ? palette.blue : palette.grey },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: palette.onFill }]} />
      </View>
      {words}
    </Tappable>
  );
}

/** Before, After and Split between the two ways of listening closely, over the level line. */
export function CompareSwitch({ view }: { view: ProjectView }): ReactElement {
  const { canCompare, setMode } = usePlayer();
  const { mode } = useComparison();
  const segments: Segment<CompareMode>[] = [
    { value: 'before', label: 'Before', swatch: ['grey'] },
    { value: 'after', label: 'After', swatch: ['blue'], disabled: !canCompare },
    { value: 'split', label: 'Split', swatch: ['grey', 'blue'], disabled: !canCompare },
  ];

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <LoopTool />
        <View style={styles.fill}>
          <Segments label="Compare" segments={segments} value={mode} onChange={setMode} />
        </View>
        <BlindTool />
      </View>
      <LevelLine view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: 6 },
  row: { flexDirection: 'row', gap: 4 },
  fill: { flex: 1 },
  tool: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 6,
  },
  track: { width: 28, padding: 2, borderRadius: 8 },
  on: { alignItems: 'flex-end' },
  knob: { width: 12, height: 12, borderRadius: 6 },
  words: { flexShrink: 1 },
});
