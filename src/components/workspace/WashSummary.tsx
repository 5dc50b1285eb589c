// What was done to the track: as Auto Wash decides it, and afterwards from the result's own record.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { choosePreset } from '@/src/actions/wash';
import { Button } from '@/src/components/common/Button';
import { Icon } from '@/src/components/common/Icon';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { Label } from '@/src/components/common/Label';
import { useProjectJob } from '@/src/hooks/useProject';
import type { Render } from '@/src/storage/records';
import {
  CONTROLS,
  describeMastering,
  formatControl,
  formatLevel,
  PRESETS,
  presetToTry,
  type TrackReport,
  type TuningStep,
} from 'audio-engine';

import { Disclosure, Fact } from './Disclosure';

interface StepProps {
  name: string;
  value?: string;
  reason: string;
  changed: boolean;
}

function Step({ name, value, reason, changed }: StepProps): ReactElement {
  return (
    <View accessible style={styles.step}>
      <Icon name={changed ? 'pass' : 'unchanged'} size={17} color={changed ? 'blue' : 'mutedInk'} />
      <View style={styles.grow}>
        <View style={styles.line}>
          <Label look="chip">{name}</Label>
          <Label look="chip" color={changed ? 'blueInk' : 'mutedInk'} figures>
            {value}
          </Label>
        </View>
        <Label look="footnote" color="mutedInk">
          {reason}
        </Label>
      </View>
    </View>
  );
}

function TuningSteps({ steps }: { steps: readonly TuningStep[] }): ReactElement[] {
  return steps.map(({ control, value, ...step }) => (
    <Step key={control} name={CONTROLS[control].label} value={formatControl(control, value)} {...step} />
  ));
}

export function LiveTuning({ projectId }: { projectId: string }): ReactElement | null {
  const job = useProjectJob(projectId);
  if (!job?.tuning) return null;
  return (
    <>
      <Label look="strong" role="heading">
        Auto Wash is tuning
      </Label>
      {job.progress?.rounds?.map(({ lufs }, round) => (
        <Label key={round} look="footnote" figures>
          Round {round + 1} measured {formatLevel(lufs, 'LUFS')}
        </Label>
      ))}
      <TuningSteps steps={job.tuning} />
    </>
  );
}

function headingOf({ source, recipe, tuning }: Render): {
  title: string;
  detail: string;
} {
  if (tuning) {
    const controls = `${tuning.filter((step) => step.changed).length} of ${tuning.length} controls`;
    const count = recipe.repairs.length;
    return {
      title: 'What Auto Wash did',
      detail: count > 0 ? `Made ${count} ${count === 1 ? 'repair' : 'repairs'}, set ${controls}` : `Set ${controls}`,
    };
  }
  const { name, purpose } = PRESETS[recipe.presetId];
  return source === 'preset'
    ? { title: `What ${name} did`, detail: purpose }
    : { title: 'What your settings did', detail: `Adjusted from ${name}` };
}

interface WashSummaryProps {
  projectId: string;
  report: TrackReport;
  render: Render;
  open: boolean;
  onToggle: () => void;
}

export function WashSummary({ projectId, report, render, ...disclosure }: WashSummaryProps): ReactElement {
  const { recipe } = render;
  const { repairs, level, limiter, noise } = describeMastering(report, recipe, render);
  const worthTrying = render.source === 'auto' && presetToTry(report);
  return (
    <InsetGroup fill="well">
      <Disclosure testID="wash-summary" symbol="wash" color="blue" {...headingOf(render)} {...disclosure}>
        {repairs.map(({ id, label, text }) => (
          <Step key={id} name={label} reason={text} changed />
        ))}
        {render.tuning && <TuningSteps steps={render.tuning} />}
        <Fact name="Level" text={level} />
        <Fact name="Limiter" text={limiter} />
        {noise && <Fact name="Background noise" text={noise} />}
      </Disclosure>
      {worthTrying && (
        <View style={styles.suggestion}>
          <Label look="secondary">{worthTrying.reason}</Label>
          <Button
            title={`Try ${PRESETS[worthTrying.presetId].name}`}
            onPress={() => void choosePreset(projectId, worthTrying.presetId)}
          />
        </View>
      )}
    </InsetGroup>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  suggestion: { padding: 12, gap: 10 },
  grow: { flex: 1 },
});
