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
  const { canPlay, canCompare } = usePlayer();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tool
        symbol="blind"
        title="Blind"
        aria-label="Blind Check"
        disabled={!canPlay || !canCompare}
        onPress={() => setOpen(true)}
      />
      <BlindCheck visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

/** Says how the two sides' levels stand, or why there is nothing to compare yet. */
function LevelLine({ view: { report } }: { view: ProjectView }): ReactElement {
  const { problem } = usePlayback();
  const match = useLevelMatch();
  const text = match ? match.text : report && !nothingToClean(report) && 'Run Auto Wash to hear the difference';
  return (
    <View role={problem ? 'alert' : undefined} style={styles.line}>
      <Label
        look="footnote"
        color={problem ? 'failInk' : 'mutedInk'}
        centered
        figures
        maxFontSizeMultiplier={LINE_TEXT_SCALE}
        style={styles.words}
      >
        {problem ?? text}
      </Label>
    </View>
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
  words: { flexShrink: 1 },
});
