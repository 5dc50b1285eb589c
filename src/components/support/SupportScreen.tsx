import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { latestEngineCheck } from '@/src/actions/checkEngine';
import { attachmentSize, saveSupportReport, shareReport } from '@/src/actions/support';
import { Button } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { ConfirmDialog } from '@/src/components/common/ConfirmDialog';
import { FooterBar, Screen, ScrollColumn } from '@/src/components/common/Screen';
import { useAttempt } from '@/src/hooks/useAttempt';
import { useProjects, useSettings } from '@/src/hooks/useLibrary';
import { canSendReports } from '@/src/reports/appReports';
import type { SupportDetails } from '@/src/reports/report';
import type { Project } from '@/src/storage/records';
import { formatBytes } from 'audio-engine';

import { SupportFields } from './SupportFields';
import { supportFormSchema, type SupportFormValues } from './supportForm';
import { useSending } from './useSending';
import { WaitingReports } from './WaitingReports';

/** A problem is nearly always about a project that was just worked on. */
const OFFERED_PROJECTS = 5;

/** Outlives the screen, so that going back to change a setting loses no text. */
let draft = '';

export function SupportScreen(): ReactElement {
  const projects = useProjects() ?? [];
  const offered = useSettings().includeAudioInSupport && canSendReports ? projects.slice(0, OFFERED_PROJECTS) : null;
  const blank: SupportFormValues = { message: '', withEngineCheck: true, projectId: null };
  const { control, handleSubmit, getValues, reset } = useForm<SupportFormValues>({
    resolver: zodResolver(supportFormSchema),
    defaultValues: { ...blank, message: draft },
  });
  const saving = useAttempt();
  const sending = useSending();
  const [question, setQuestion] = useState<{ project: Project; bytes: number } | null>(null);

  useEffect(() => () => void (draft = getValues('message')), [getValues]);

  function details(): SupportDetails {
    const { message, withEngineCheck } = getValues();
    return { message: message.trim(), engineCheck: withEngineCheck ? latestEngineCheck() : null };
  }

  async function submit(confirmedAudio: Project | null): Promise<void> {
    const id = await saveSupportReport(details(), confirmedAudio);
    reset(blank);
    sending.send(id);
  }

  const ask = handleSubmit(({ projectId }) => {
    Keyboard.dismiss();
    // The form keeps its text, since the share sheet does not say whether it went.
    if (!canSendReports) return saving.run(() => shareReport('Support report', details()));
    const project = offered?.find(({ id }) => id === projectId);
    saving.run(async () => (project ? setQuestion({ project, bytes: await attachmentSize(project) }) : submit(null)));
  });

  return (
    <Screen title="Support report" grouped>
      <ScrollColumn>
        {!canSendReports && (
          <Callout
            tone="info"
            message="This copy of the app has no address for reports, so it sends nothing itself. You can share yours as text, such as by email."
          />
        )}
        <WaitingReports sending={sending} />
        <SupportFields control={control} offered={offered} />
      </ScrollColumn>
      <FooterBar>
        {saving.error ? <Callout tone="fail" message={saving.error} /> : sending.note && <Callout {...sending.note} />}
        <Button
          title={canSendReports ? 'Send report' : 'Share report'}
          kind="filled"
          busy={saving.busy}
          onPress={() => void ask()}
        />
      </FooterBar>
      {question && (
        <ConfirmDialog
          visible
          title="Send your audio too?"
          message={`“${question.project.name}” (${formatBytes(question.bytes)}) will leave this device as you imported it, with any tags in the file.`}
          confirmTitle="Send with audio"
          onCancel={() => setQuestion(null)}
          onConfirm={() => {
            setQuestion(null);
            saving.run(() => submit(question.project));
          }}
        />
      )}
    </Screen>
  );
}
