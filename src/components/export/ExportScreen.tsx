import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { amendFailedExport, exportProject } from '@/src/actions/exportProject';
import { Button } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { Label } from '@/src/components/common/Label';
import { PinnedNotes } from '@/src/components/common/PinnedNotes';
import { FooterBar, Screen, ScrollColumn } from '@/src/components/common/Screen';
import { JobProgressLine } from '@/src/components/workspace/JobProgressLine';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { ProjectError } from '@/src/components/workspace/ProjectError';
import { useSettings } from '@/src/hooks/useLibrary';
import { useProjectJobKind } from '@/src/hooks/useProject';
import type { ProjectView } from '@/src/storage/records';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';
import { formatBytes, planExport, PRESETS, type SourceInfo } from 'audio-engine';

import { EarlierExports } from './EarlierExports';
import { ExportFields } from './ExportFields';
import { exportFormSchema, FIELD_LABELS, initialExportValues, type ExportFormValues } from './exportForm';
import { useReportOpener } from './useReportOpener';

/** The fields changed for each project, so that going back to listen loses nothing and the others follow a rename. */
const drafts = new Map<string, Partial<ExportFormValues>>();

function ExportForm({ view, source }: { view: ProjectView; source: SourceInfo }): ReactElement {
  const { project, pending, render } = view;
  const openReport = useReportOpener(project.id);
  const jobKind = useProjectJobKind(project.id);
  const { defaultFormat } = useSettings();
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: zodResolver(exportFormSchema),
    defaultValues: { ...initialExportValues(view, source.tags, defaultFormat), ...drafts.get(project.id) },
  });
  const values = useWatch({ control }) as ExportFormValues;
  const plan = planExport(source, values);
  const size = `About ${formatBytes(plan.estimatedBytes)}`;
  const invalidLabel = Object.entries(FIELD_LABELS).find(([name]) => name in formState.errors)?.[1];
  const obstacle = invalidLabel ? `${invalidLabel} needs a change first.` : plan.refusal;
  const hasNotes = obstacle !== null || project.errorMessage !== null;
  const awaitsRetry = pending.export !== null && project.errorMessage !== null;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values: all }) => {
          if (name) drafts.set(project.id, { ...drafts.get(project.id), [name]: all[name as keyof ExportFormValues] });
        },
      }),
    [subscribe, project.id],
  );

  // Retry is offered on other screens too, and writes what this form shows from there as well.
  useEffect(() => {
    const order = awaitsRetry && exportFormSchema.safeParse(values).data;
    if (order) void amendFailedExport(project.id, order);
  }, [awaitsRetry, project.id, values]);

  const submit = (): void => void handleSubmit((order) => exportProject(project.id, order).then(openReport))();

  return (
    <>
      <ScrollColumn>
        <ExportFields control={control} source={source} plan={plan} />
        <EarlierExports view={view} />
      </ScrollColumn>
      <FooterBar>
        {hasNotes && (
          <PinnedNotes>
            {obstacle ? (
              <Callout tone="fail" message={obstacle} />
            ) : (
              <ProjectError onRetry={awaitsRetry ? submit : undefined} />
            )}
          </PinnedNotes>
        )}
        {jobKind ? (
          <JobProgressLine projectId={project.id} />
        ) : (
          <>
            <Button
              kind="filled"
              title="Export and verify"
              disabled={plan.refusal !== null || formState.isSubmitting}
              onPress={submit}
            />
            {!hasNotes && (
              <Label look="footnote" color="mutedInk" centered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {render
                  ? `${size}, read back and measured once written`
                  : `${size}, with the ${PRESETS[project.presetId].name} preset, which you have not heard yet`}
              </Label>
            )}
          </>
        )}
      </FooterBar>
    </>
  );
}

export function ExportScreen(): ReactElement {
  const view = useOpenProject();
  return (
    <Screen title="Export" grouped>
      {view.report ? (
        <ExportForm view={view} source={view.report.source} />
      ) : (
        <ScrollColumn>
          <ProjectError />
          <EarlierExports view={view} />
        </ScrollColumn>
      )}
    </Screen>
  );
}
