import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { exportProject } from '@/src/actions/exportProject';
import { Button } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { FooterBar } from '@/src/components/common/FooterBar';
import { Label } from '@/src/components/common/Label';
import { Screen } from '@/src/components/common/Screen';
import { ScrollColumn } from '@/src/components/common/ScrollColumn';
import { JobProgressLine } from '@/src/components/workspace/JobProgressLine';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { ProjectError } from '@/src/components/workspace/ProjectError';
import { useSettings } from '@/src/hooks/useLibrary';
import { useProjectJobKind } from '@/src/hooks/useProject';
import type { ProjectView } from '@/src/storage/records';
import { formatBytes, planExport, PRESETS, type SourceInfo } from 'audio-engine';

import { EarlierExports } from './EarlierExports';
import { ExportFields } from './ExportFields';
import { exportFormSchema, initialExportValues, type ExportFormValues } from './exportForm';
import { useReportOpener } from './useReportOpener';

/** What was typed for each project, so that going back to listen once more loses nothing. */
const drafts = new Map<string, ExportFormValues>();

function ExportForm({ view, source }: { view: ProjectView; source: SourceInfo }): ReactElement {
  const { project, render } = view;
  const openReport = useReportOpener(project.id);
  const jobKind = useProjectJobKind(project.id);
  const { defaultFormat } = useSettings();
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: zodResolver(exportFormSchema),
    defaultValues: drafts.get(project.id) ?? initialExportValues(view, source.tags, defaultFormat),
  });
  const plan = planExport(source, useWatch({ control, name: 'choices' }));
  const size = `About ${formatBytes(plan.estimatedBytes)}`;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(project.id, values) }),
    [subscribe, project.id],
  );

  const submit = handleSubmit((order) => exportProject(project.id, order).then(openReport));

  return (
    <>
      <ScrollColumn>
        <ExportFields control={control} source={source} plan={plan} />
        <EarlierExports exports={view.exports} />
      </ScrollColumn>
      <FooterBar>
        <ProjectError />
        {plan.refusal && <Callout tone="fail" message={plan.refusal} />}
        {Object.keys(formState.errors).length > 0 && (
          <Callout tone="fail" message="A field under Details needs a change first." />
        )}
        {jobKind && jobKind !== 'prepare' ? (
          <JobProgressLine projectId={project.id} />
        ) : (
          <>
            <Button
              kind="filled"
              title="Export and verify"
              disabled={plan.refusal !== null || formState.isSubmitting}
              onPress={() => void submit()}
            />
            <Label look="footnote" color="mutedInk" centered>
              {render
                ? `${size}, read back and measured once written`
                : `${size}, with the ${PRESETS[project.presetId].name} preset, which you have not heard yet`}
            </Label>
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
      {view.report && <ExportForm view={view} source={view.report.source} />}
    </Screen>
  );
}
