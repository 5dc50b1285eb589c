import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { latestEngineCheck } from '@/src/actions/checkEngine';
import { ChoiceGroup } from '@/src/components/common/ChoiceGroup';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { SwitchRow } from '@/src/components/common/SwitchRow';
import { TextField } from '@/src/components/common/TextField';
import { canSendReports, deviceInfo } from '@/src/reports/appReports';
import type { Project } from '@/src/storage/records';
import { dayAndTime } from '@/src/utils/dayAndTime';

import type { SupportFormValues } from './supportForm';

const NO_AUDIO = `No audio is sent.${canSendReports ? ' To attach some, first allow it in Settings.' : ''}`;

interface SupportFieldsProps {
  control: Control<SupportFormValues>;
  /** The projects whose audio may be attached; `null` while the setting is off. */
  offered: Project[] | null;
}

export function SupportFields({ control, offered }: SupportFieldsProps): ReactElement {
  const message = useController({ control, name: 'message' });
  const engineCheck = useController({ control, name: 'withEngineCheck' }).field;
  const audio = useController({ control, name: 'projectId' }).field;

  return (
    <>
      <InsetGroup footnote="There is no account, so add an email address if you would like an answer.">
        <TextField
          label="What happened?"
          placeholder="What you did, and what you expected"
          multiline
          style={styles.message}
          value={message.field.value}
          error={message.fieldState.error?.message}
          onChangeText={message.field.onChange}
        />
      </InsetGroup>
      <InsetGroup title="Sent with it" footnote={offered ? null : NO_AUDIO}>
        <InsetRow title="App version" value={deviceInfo.appVersion} />
        <InsetRow title="System" value={deviceInfo.system} />
        <InsetRow title="Device" value={deviceInfo.model} />
        {latestEngineCheck() && (
          <SwitchRow title="Audio engine check" value={engineCheck.value} onChange={engineCheck.onChange} />
        )}
      </InsetGroup>
      {offered && (
        <ChoiceGroup
          title="Audio"
          footnote="These are the projects that you edited last. You confirm before any audio is sent."
          choices={[
            { value: null, label: 'No audio' },
            ...offered.map(({ id, name, updatedAt }) => ({ value: id, label: name, detail: dayAndTime(updatedAt) })),
          ]}
          value={audio.value}
          onChange={audio.onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
});
