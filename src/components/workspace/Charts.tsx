// Tone and loudness over time. Both draw Before in grey, dashed once there is an After in blue.
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { useSize, type Size } from '@/src/hooks/useSize';
import type { Render } from '@/src/storage/records';
import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import { GROUP_RADIUS } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { formatHz, formatLevel, type Band, type Issue, type TrackReport } from 'audio-engine';

import { bandSpan, loudnessPlot, SCALE_WIDTH, spectrumPlot, withGain, type Plot } from './plots';

const HEIGHT = 120;
const TICK_WIDTH = 60;

function Key({ mark, text }: { mark: ReactNode; text: string }): ReactElement {
  return (
    <View style={styles.key}>
      {mark}
      <Label look="tiny" color="mutedInk" figures style={styles.keyText}>
        {text}
      </Label>
    </View>
  );
}

interface ChartProps {
  title: string;
  /** What the picture shows, for a screen reader. */
  description: string;
  plot: (size: Size) => Plot;
  /** The key to each curve. */
  names: string[];
  /** Drawn behind the curves. */
  backdrop?: (width: number) => ReactNode;
  /** More keys, or a line of explanation. */
  children: ReactNode;
}

function Chart({ title, description, plot, names, backdrop, children }: ChartProps): ReactElement {
  const palette = usePalette();
  const [{ width }, onLayout] = useSize();
  const { curves, columns, rows } = plot({ width, height: HEIGHT });
  const colors = [palette.grey, palette.blue];
  const grid = { stroke: palette.hairline, strokeWidth: 0.5 };

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${description}.`}
      style={[styles.card, { backgroundColor: palette.well }]}
    >
      <Label look="strong">{title}</Label>
      <View onLayout={onLayout} style={styles.plot}>
        <Svg width="100%" height={HEIGHT}>
          {backdrop?.(width)}
          {columns.map(({ at, text }) => (
            <Line key={text} x1={at} x2={at} y2={HEIGHT} {...grid} />
          ))}
          {rows.map(({ at, text }) => (
            <Line key={text} y1={at} y2={at} x1={SCALE_WIDTH} x2={width} {...grid} />
          ))}
          {curves.map((path, side) => (
            <Path
              key={side}
              d={path}
              fill="none"
              stroke={colors[side]}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
              strokeDasharray={side < curves.length - 1 ? [3, 4] : undefined}
            />
          ))}
        </Svg>
        {columns.map(({ at, text }) => (
          <Label
            key={text}
            look="tiny"
            color="mutedInk"
            centered
            inBar
            style={[styles.column, { left: at - TICK_WIDTH / 2 }]}
          >
            {text}
          </Label>
        ))}
        {rows.map(({ at, text }) => (
          <Label key={text} look="tiny" color="mutedInk" figures inBar style={[styles.row, { top: at }]}>
            {text}
          </Label>
        ))}
      </View>
      <View style={styles.legend}>
        {names.map((name, side) => (
          <Key key={side} mark={<View style={[styles.swatch, { backgroundColor: colors[side] }]} />} text={name} />
        ))}
        {children}
      </View>
    </View>
  );
}

interface Sides {
  report: TrackReport;
  render: Render | null;
}

/** The worst issue of each type that has a frequency. */
function flaggedBands(issues: readonly Issue[]): (Issue & { band: Band })[] {
  return issues
    .filter((issue): issue is Issue & { band: Band } => issue.band !== null)
    .filter((issue, index, all) => all.findIndex(({ type }) => type === issue.type) === index);
}

function ToneChart({ report, render }: Sides): ReactElement {
  const palette = usePalette();
  const spectra = [report.detail.spectrum];
  if (render) spectra.push(withGain(render.after.detail.spectrum, render.matchGainDb));
  const flags = flaggedBands(report.issues).map(({ type, band }) => ({
    ...ISSUE_STYLES[type],
    band,
    words: `${ISSUE_STYLES[type].name} near ${formatHz(band.centreHz)}`,
  }));

  return (
    <Chart
      title="Tone, from bass to treble"
      description={flags.map(({ words }) => words).join(', ') || 'No band stands out'}
      plot={(size) => spectrumPlot(spectra, size)}
      names={render ? ['Before', 'After, at matched level'] : []}
      backdrop={(width) =>
        flags.map(({ name, band, color }) => (
          <Rect key={name} {...bandSpan(band, width)} height={HEIGHT} rx={4} fill={palette[color]} opacity={0.2} />
        ))
      }
    >
      {flags.map(({ name, symbol, color, words }) => (
        <Key key={name} mark={<Icon name={symbol} size={13} color={color} />} text={words} />
      ))}
    </Chart>
  );
}

function LoudnessChart({ report, render }: Sides): ReactElement {
  const sides = [report.detail, ...(render ? [render.after.detail] : [])];
  const names = (render ? ['Before, range', 'After, range'] : ['Loudness range']).map(
    (name, side) => `${name} ${formatLevel(sides[side].loudnessRangeLu, 'LU')}`,
  );
  const series = sides.map(({ shortTermLufs }) => shortTermLufs);
  return (
    <Chart
      title="Loudness over time"
      description={names.join('. ')}
      plot={(size) => loudnessPlot(series, report.source.durationMs, size)}
      names={names}
    >
      <Label look="footnote" color="mutedInk" style={styles.note}>
        Higher is louder, in LUFS. The range is how far the quiet parts lie under the loud ones.
      </Label>
    </Chart>
  );
}

export const Charts = memo(function Charts(sides: Sides): ReactElement | null {
  if (sides.report.analysis.integratedLufs === null) return null;
  return (
    <View style={styles.charts}>
      <ToneChart {...sides} />
      <LoudnessChart {...sides} />
    </View>
  );
});

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexBasis: 300, flexGrow: 1, flexShrink: 1, borderRadius: GROUP_RADIUS, padding: 12, gap: 8 },
  plot: { paddingBottom: 18 },
  column: { position: 'absolute', top: HEIGHT + 3, width: TICK_WIDTH },
  row: { position: 'absolute', width: SCALE_WIDTH - 4, marginTop: -7, textAlign: 'right' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  keyText: { flexShrink: 1 },
  swatch: { width: 12, height: 3, borderRadius: 2 },
  note: { width: '100%' },
});
