import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import type { ProjectView, Render } from '@/src/storage/records';
import { describeMastering, PRESETS, recipeFor, type TrackReport } from 'audio-engine';

import { Disclosure } from './Disclosure';
import { Fact } from './Fact';
import { TuningSteps } from './TuningSteps';

function headingOf({ project, chain }: ProjectView, { tuning }: Render): { title: string; detail: string } {
  if (tuning) {
    const changed = tuning.filter((step) => step.changed).length;
    return {
      title: 'What Auto Wash did',
      detail: `Set ${changed} of ${tuning.length} controls and left the rest alone`,
    };
  }
  const { name, purpose } = PRESETS[project.presetId];
  return chain.source === 'preset'
    ? { title: `What ${name} did`, detail: purpose }
    : { title: 'What your settings did', detail: `Adjusted from ${name}` };
}

interface WashSummaryProps {
  view: ProjectView;
  report: TrackReport;
  render: Render;
}

export function WashSummary({ view, report, render }: WashSummaryProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { title, detail } = headingOf(view, render);
  const { level, limiter, noise } = describeMastering(
    report,
    { ...recipeFor(report), controls: render.controls },
    render,
  );
  const summary = (
    <>
      <View style={styles.tile}>
        <Icon name="wash" color="blue" />
      </View>
      <View style={styles.words}>
        <Label look="strong">{title}</Label>
        <Label look="footnote" color="mutedInk">
          {detail}
        </Label>
      </View>
    </>
  );
  return (
    <Disclosure testID="wash-summary" summary={summary} open={isOpen} onToggle={() => setOpen(!isOpen)}>
      {render.tuning && <TuningSteps steps={render.tuning} />}
      <Fact name="Level" text={level} />
      <Fact name="Limiter" text={limiter} />
      {noise && <Fact name="Background noise" text={noise} />}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  tile: { width: 30, alignItems: 'center' },
  words: { flex: 1 },
});
