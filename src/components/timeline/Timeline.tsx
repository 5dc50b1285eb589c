import { memo, useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { useComparison, usePlayer } from '@/src/components/compare/usePlayer';
import { useSize } from '@/src/hooks/useSize';
import type { ProjectView } from '@/src/storage/records';
import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import { usePalette } from '@/src/theme/palette';
import type { Issue, Span } from 'audio-engine';

import { Divider } from './Divider';
import { IssueRanges } from './IssueRanges';
import { LoopStrip } from './LoopStrip';
import { Markers } from './Markers';
import { LEAST_TIMELINE_HEIGHT, RULER_HEIGHT, STRIP_HEIGHT } from './measures';
import { AtTime, Shade } from './placed';
import { Ruler } from './Ruler';
import { SeekSurface } from './SeekSurface';
import { useSurfaceGestures } from './useSurfaceGestures';
import { useViewport } from './useViewport';
import { useWheelZoom } from './useWheelZoom';
import { WaveBars } from './WaveBars';
import { ZoomButtons } from './ZoomButtons';

const PLAYHEAD_CAP = 6;

interface TimelineProps {
  view: ProjectView;
  /** Those that get a marker, worst first. */
  issues: Issue[];
  selected?: Issue;
  onIssuePress: (issue: Issue) => void;
}

/** Everything that moves here is placed by the UI thread; React renders only when the set of things changes. */
export const Timeline = memo(function Timeline(props: TimelineProps): ReactElement {
  const { view, issues, selected, onIssuePress } = props;
  const { report, render } = view;
  const palette = usePalette();
  const { playhead, durationMs } = usePlayer();
  const { mode, dividerShare, isMatched } = useComparison();

  const [{ width, height }, onLayout] = useSize(useWindowDimensions().width, LEAST_TIMELINE_HEIGHT);
  const bandHeight = height - STRIP_HEIGHT - RULER_HEIGHT;
  const middleY = Math.round(bandHeight / 2);
  const { viewport, near } = useViewport(width, report?.waveform.bucketMs ?? 0);
  const { surface, drag, tap } = useSurfaceGestures(viewport, height - RULER_HEIGHT);
  const root = useWheelZoom(viewport);

  const restingDividerMs = dividerShare * durationMs;
  const dividerMs = useSharedValue(restingDividerMs);
  useEffect(() => dividerMs.set(restingDividerMs), [dividerMs, restingDividerMs]);

  const selectedPassage = useDerivedValue<Span | null>(() => (selected && !selected.wholeTrack ? selected : null));

  return (
    <View ref={root} testID="timeline" onLayout={onLayout} style={styles.timeline}>
      <GestureDetector gesture={surface}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View aria-hidden style={[styles.band, { backgroundColor: palette.waveBand }]}>
            {selected && (
              <Shade
                viewport={viewport}
                passage={selectedPassage}
                style={{ backgroundColor: `${palette[ISSUE_STYLES[selected.type].color]}33` }}
              />
            )}
            <Svg width={width} height={bandHeight}>
              <Line x2={width} y1={middleY} y2={middleY} stroke={palette.hairline} strokeWidth={0.5} />
              {report && (
                <WaveBars
                  before={report.waveform}
                  after={render?.after.waveform}
                  afterGainDb={render && isMatched ? render.matchGainDb : 0}
                  mode={render ? mode : 'before'}
                  dividerMs={dividerMs}
                  viewport={viewport}
                  height={bandHeight}
                />
              )}
              <IssueRanges issues={issues} viewport={viewport} height={bandHeight} />
            </Svg>
          </View>
          <Ruler viewport={viewport} near={near} />
          <SeekSurface viewport={viewport} tap={tap} />
          <LoopStrip viewport={viewport} over={drag} />
          <ZoomButtons viewport={viewport} />
          {mode === 'split' && (
            <Divider viewport={viewport} over={drag} liveMs={dividerMs} restingMs={restingDividerMs} />
          )}
          <AtTime testID="playhead" viewport={viewport} ms={playhead} width={PLAYHEAD_CAP} style={styles.playhead}>
            <View style={[styles.cap, { backgroundColor: palette.blue }]} />
            <View style={[styles.needle, { backgroundColor: palette.blue, borderColor: palette.waveBand }]} />
            <View style={[styles.cap, { backgroundColor: palette.blue }]} />
          </AtTime>
          <Markers issues={issues} selected={selected} viewport={viewport} near={near} onPress={onIssuePress} />
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  // A browser scrolls a box with hidden overflow to whatever in it gets the focus; it cannot scroll a clipped one.
  timeline: { flex: 1, overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'] },
  band: { position: 'absolute', top: STRIP_HEIGHT, bottom: RULER_HEIGHT, left: 0, right: 0 },
  playhead: { top: STRIP_HEIGHT - PLAYHEAD_CAP / 2, bottom: RULER_HEIGHT - PLAYHEAD_CAP / 2, pointerEvents: 'none' },
  cap: { width: PLAYHEAD_CAP, height: PLAYHEAD_CAP, borderRadius: PLAYHEAD_CAP / 2 },
  // The borders part it from After's bars, which have its colour and width.
  needle: { flex: 1, width: 5, borderLeftWidth: 1.5, borderRightWidth: 1.5 },
});
