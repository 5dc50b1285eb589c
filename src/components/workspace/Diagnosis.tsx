import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Callout } from '@/src/components/common/Callout';
import { Label } from '@/src/components/common/Label';
import type { ProjectView } from '@/src/storage/records';
import { GUTTER } from '@/src/theme/measures';
import { diagnosisOf, outcomeOf, recipeFor } from 'audio-engine';

import { ContentChoice } from './ContentChoice';
import { IssueCard } from './IssueCard';
import { LiveTuning } from './LiveTuning';
import { ProjectError } from './ProjectError';
import { ShortfallCallout } from './ShortfallCallout';
import { WashSummary } from './WashSummary';

const GAP = 8;

export interface IssueFocus {
  index: number;
  /** Chosen on the waveform, so its card may be out of view. */
  reveal: boolean;
}

interface DiagnosisProps {
  view: ProjectView;
  focus: IssueFocus | null;
  onFocus: (focus: IssueFocus | null) => void;
  /** The phone's meters and spectrum; on a tablet they are in the main pane. */
  meters?: ReactNode;
  spectrum?: ReactNode;
}

/** The scrolling column of the Workspace: the verdict, then what was done, then each issue's card. */
export function Diagnosis({ view, focus, onFocus, meters, spectrum }: DiagnosisProps): ReactElement {
  const { project, report, render } = view;
  const scroller = useRef<ScrollView>(null);
  const [revealTop, setRevealTop] = useState<number | null>(null);
  const result = useMemo(
    () => report && render && { after: render.after, recipe: { ...recipeFor(report), controls: render.controls } },
    [report, render],
  );
  const hasNews = project.status === 'processing' || project.status === 'error';

  useEffect(() => {
    if (hasNews) scroller.current?.scrollTo({ y: 0 });
  }, [hasNews]);

  useEffect(() => {
    if (focus?.reveal && revealTop !== null) scroller.current?.scrollTo({ y: revealTop - GAP });
  }, [focus, revealTop]);

  return (
    <ScrollView ref={scroller} testID="diagnosis" contentContainerStyle={styles.column}>
      <ProjectError />
      <LiveTuning projectId={project.id} />
      {!report && project.status === 'analyzing' && (
        <Label look="secondary" color="mutedInk">
          Checking loudness, peaks, tone and stereo. Nothing leaves this device.
        </Label>
      )}
      {report && (
        <>
          <Label look="strong" role="heading" testID="verdict" style={styles.verdict}>
            {diagnosisOf(report, result).verdict}
          </Label>
          {report.source.notices.map(({ kind, message }) => (
            <Callout key={kind} tone="warn" message={message} />
          ))}
          <ShortfallCallout view={view} />
          {render && <WashSummary view={view} report={report} render={render} />}
          {meters}
          {report.issues.map((issue, index) => {
            const isOpen = focus?.index === index;
            return (
              // Opening a card changes its size, so its layout event brings its current place.
              <View
                key={`${issue.type} ${issue.kind} ${issue.startMs}`}
                onLayout={({ nativeEvent }) => isOpen && setRevealTop(nativeEvent.layout.y)}
              >
                <IssueCard
                  issue={issue}
                  outcome={result ? outcomeOf(issue, result) : undefined}
                  open={isOpen}
                  onToggle={() => onFocus(isOpen ? null : { index, reveal: false })}
                />
              </View>
            );
          })}
          {spectrum}
          <ContentChoice projectId={project.id} content={report.content} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: GAP },
  verdict: { marginBottom: 2 },
});
