import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { ChoiceGroup } from '@/src/components/common/ChoiceGroup';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { SwitchRow } from '@/src/components/common/SwitchRow';
import { TextField } from '@/src/components/common/TextField';
import type { ExportOrder } from '@/src/storage/records';
import {
  EXPORT_FORMAT_IDS,
  EXPORT_FORMATS,
  formatRate,
  RATE_CHOICES,
  type ExportFormat,
  type ExportPlan,
  type SourceInfo,
} from 'audio-engine';

import { FIELD_LABELS, type ExportFormValues } from './exportForm';

const FORMAT_USES: Record<ExportFormat, string> = {
  wav16: 'CD quality, and plays everywhere',
  wav24: 'Best for uploading or more editing',
  m4a: 'A small file, for messages and feeds',
};
const FORMAT_CHOICES = EXPORT_FORMAT_IDS.map((value) => ({
  value,
  label: EXPORT_FORMATS[value].label,
  detail: FORMAT_USES[value],
}));

interface ExportFieldsProps {
  control: Control<ExportFormValues, unknown, ExportOrder>;
  source: SourceInfo;
  plan: ExportPlan;
}

export function ExportFields({ control, source, plan }: ExportFieldsProps): ReactElement {
  const rateChoices = RATE_CHOICES.map((value) => ({
    value,
    label: value === 'keep' ? `Keep source (${formatRate(source.sampleRate)})` : formatRate(value),
  }));

  const textField = (name: 'fileName' | 'title' | 'artist' | 'aiNote', input?: TextInputProps): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          // The form focuses the first field that needs a change, which scrolls it into view.
          ref={field.ref}
          label={FIELD_LABELS[name]}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          {...input}
        />
      )}
    />
  );
  const switchRow = (name: 'stereo' | 'explicit'): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => <SwitchRow title={FIELD_LABELS[name]} value={field.value} onChange={field.onChange} />}
    />
  );

  return (
    <>
      <Controller
        control={control}
        name="format"
        render={({ field }) => (
          <ChoiceGroup title="Format" choices={FORMAT_CHOICES} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="rate"
        render={({ field }) => (
          <ChoiceGroup
            title="Sample rate"
            footnote={plan.rateNotice}
            choices={rateChoices}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {source.channels === 1 && (
        <InsetGroup footnote="This recording is mono. As stereo, both sides carry the same sound.">
          {switchRow('stereo')}
        </InsetGroup>
      )}
      <InsetGroup
        title="Details"
        footnote="These are written into the file as tags. A tag is not a disclosure to a distributor, who will ask on its own form."
      >
        {textField('fileName', { autoCorrect: false })}
        {textField('title', { placeholder: 'Optional' })}
        {textField('artist', { placeholder: 'Optional', autoCorrect: false })}
        {switchRow('explicit')}
        {textField('aiNote', {
          placeholder: 'Optional: what a tool generated',
          multiline: true,
          numberOfLines: 4,
        })}
      </InsetGroup>
    </>
  );
}
