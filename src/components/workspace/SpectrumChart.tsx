import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import type { Render } from '@/src/storage/records';
import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import { CARD_RADIUS } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { formatHz, type Band, type Issue, type TrackReport } from 'audio-engine';

import { bandSpan, spectrumPaths, withGain, xOfHz } from './spectrumPlot';

const HEIGHT = 120;
const GRID_HZ = [100, 1000, 10000];
const GRID_LABEL_WIDTH = 60;

/** The worst issue of each type that has a frequency. */
function flaggedBands(issues: readonly Issue[]): (Issue & { band: Band })[] {
  return issues
    .filter((issue): issue is Issue & { band: Band } => issue.band !== null)
    .filter((issue, index, all) => all.findIndex(({ type }) => type === issue.type) === index);
}

function LegendLine({ color, text }: { color: string; text: string }): ReactElement {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Label look="tiny" color="mutedInk">
        {text}
      </Label>
    </View>
  );
}

export function SpectrumChart({ report, render }: { report: TrackReport; render: Render | null }): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const spectra = [
    report.detail.spectrum,
    ...(render ? [withGain(render.after.detail.spectrum, render.matchGainDb)] : []),
  ];
  const [beforePath, afterPath] = spectrumPaths(spectra, { width, height: HEIGHT });
  const flags = flaggedBands(report.issues).map(({ type, band }) => ({
    ...ISSUE_STYLES[type],
    band,
    words: `${ISSUE_STYLES[type].name} near ${formatHz(band.centreHz)}`,
  }));
  const description = flags.map(({ words }) => words).join(', ') || 'No band stands out';

  return (
    <View
      accessible
      role="img"
      aria-label={`Tone from bass to treble. ${description}.`}
      style={[styles.card, { backgroundColor: palette.well }]}
    >
      <Label look="chip" color="mutedInk">
        Tone, from bass to treble
      </Label>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {flags.map(({ name, band, color }) => (
            <Rect key={name} {...bandSpan(band, width)} height={HEIGHT} rx={4} fill={palette[color]} opacity={0.2} />
          ))}
          {GRID_HZ.map((hz) => (
            <Line
              key={hz}
              x1={xOfHz(hz, width)}
              x2={xOfHz(hz, width)}
              y2={HEIGHT}
              stroke={palette.hairline}
              strokeWidth={0.5}
            />
          ))}
          <Path
            d={beforePath}
            fill="none"
            stroke={palette.grey}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeDasharray={render ? [4, 3] : undefined}
          />
          {render && <Path d={afterPath} fill="none" stroke={palette.blue} strokeWidth={2} strokeLinejoin="round" />}
        </Svg>
        <View style={styles.axis}>
          {GRID_HZ.map((hz) => (
            <Label
              key={hz}
              look="tiny"
              color="mutedInk"
              centered
              inBar
              style={[styles.axisLabel, { left: xOfHz(hz, width) - GRID_LABEL_WIDTH / 2 }]}
            >
              {formatHz(hz)}
            </Label>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {render && <LegendLine color={palette.grey} text="Before" />}
        {render && <LegendLine color={palette.blue} text="After, at matched level" />}
        {flags.map(({ name, symbol, color, words }) => (
          <View key={name} style={styles.key}>
            <Icon name={symbol} size={13} color={color} />
            <Label look="tiny" color="mutedInk">
              {words}
            </Label>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 12, gap: 6 },
  axis: { height: 20 },
  axisLabel: { position: 'absolute', top: 3, width: GRID_LABEL_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 12, height: 3, borderRadius: 2 },
});
