import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { CompareMode, Side } from '@/src/audio/player/listening';
import { usePalette } from '@/src/theme/palette';
import { dbToGain, type Waveform } from 'audio-engine';

import { barsPath } from './bars';
import { BAR_STROKE } from './measures';
import { LivePath } from './placed';
import type { Viewport } from './viewport';

/** The share of the band's height that the highest peak takes. */
const FILL = 0.8;
const GHOST_OPACITY: Record<Side, number> = { before: 0.55, after: 0.3 };

interface WaveBarsProps {
  before: Waveform;
  after?: Waveform;
  afterGainDb: number;
  mode: CompareMode;
  dividerMs: SharedValue<number>;
  viewport: SharedValue<Viewport>;
  height: number;
}

interface SideBarsProps extends Omit<WaveBarsProps, 'before' | 'after' | 'afterGainDb'> {
  side: Side;
  waveform: Waveform;
  reach: number;
  /** Drawn faintly behind, where the other side is the one heard. */
  ghost?: boolean;
}

function SideBars({
  side,
  waveform,
  reach,
  ghost = false,
  mode,
  dividerMs,
  viewport,
  height,
}: SideBarsProps): ReactElement {
  const palette = usePalette();
  const shape = useMemo(() => ({ waveform, reach, middleY: Math.round(height / 2) }), [waveform, reach, height]);
  const isLeft = (side === 'before') !== ghost;
  const path = useDerivedValue(() => {
    const changeMs = mode === 'split' ? dividerMs.value : mode === 'before' ? Infinity : 0;
    return barsPath(shape, viewport.value, isLeft ? 0 : changeMs, isLeft ? changeMs : Infinity);
  });
  return (
    <LivePath
      testID={ghost ? undefined : `${side}-bars`}
      path={path}
      stroke={side === 'after' ? palette.blue : ghost ? palette.beforeBars : palette.grey}
      strokeWidth={BAR_STROKE}
      strokeOpacity={ghost ? GHOST_OPACITY[side] : 1}
    />
  );
}

/** Both waveforms at the levels they play at: the heard one in front, and the other showing where it stands out. */
export function WaveBars({ before, after, afterGainDb, ...shared }: WaveBarsProps): ReactElement {
  const afterGain = dbToGain(afterGainDb);
  const highest = Math.max(before.peak, (after?.peak ?? 0) * afterGain);
  const reach = highest > 0 ? (FILL * shared.height) / 2 / highest : 0;
  return (
    <>
      {after && <SideBars side="before" ghost waveform={before} reach={reach} {...shared} />}
      {after && <SideBars side="after" ghost waveform={after} reach={reach * afterGain} {...shared} />}
      <SideBars side="before" waveform={before} reach={reach} {...shared} />
      {after && <SideBars side="after" waveform={after} reach={reach * afterGain} {...shared} />}
    </>
  );
}
