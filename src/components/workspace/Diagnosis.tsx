import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Callout } from '@/src/components/common/Callout';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { Label } from '@/src/components/common/Label';
import { useProjectJobKind } from '@/src/hooks/useProject';
import { GUTTER } from '@/src/theme/measures';
import type { Issue } from 'audio-engine';

import { IssueCard } from './IssueCard';
import { useDiagnosis, useOpenProject, useShortfall } from './OpenProject';
import { Verdict } from './Verdict';
import { LiveTuning, WashSummary } from './WashSummary';

const GAP = 10;

/** The issue whose card is open. */
export interface IssueFocus {
  issue: Issue;
  /** Bring its card to the top, since it may be out of view. */
  reveal: boolean;
}

interface DiagnosisProps {
  focus: IssueFocus | null;
  onFocus: (focus: IssueFocus | null) => void;
  /** The waveform and the compare switch, in a window that has no room to keep them in view. */
  listening?: ReactNode;
  /** A tablet has these two in its main pane. */
  meters?: ReactNode;
  charts?: ReactNode;
}

/** The Workspace's scrolling column: what is wrong, what was done, and how it sounds. */
export function Diagnosis({ focus, onFocus, listening, meters, charts }: DiagnosisProps): ReactElement {
  const { project, report, render } = useOpenProject();
  const diagnosis = useDiagnosis();
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const openCard = useRef<View>(null);
  const summary = useRef<View>(null);
  const [isSummaryOpen, setSummaryOpen] = useState(false);
  const isWashing = useProjectJobKind(project.id) === 'wash';
  const shortfall = useShortfall();
  const hasNews = isWashing || shortfall !== null;

  // Measured when it is needed, since whatever has opened above a part has moved it without a layout event.
  const reveal = useCallback((part: View | null) => {
    if (page.current) part?.measureLayout(page.current, (_, y) => scroller.current?.scrollTo({ y: y - GAP }));
  }, []);
  useEffect(() => {
    if (focus?.reveal) reveal(openCard.current);
  }, [focus, reveal]);
  useEffect(() => {
    if (isSummaryOpen) reveal(summary.current);
  }, [isSummaryOpen, reveal]);
  useEffect(() => {
    if (hasNews) scroller.current?.scrollTo({ y: 0 });
  }, [hasNews, isWashing]);

  return (
    <ScrollView ref={scroller} testID="diagnosis">
      <View ref={page} collapsable={false} style={styles.column}>
        <LiveTuning projectId={project.id} />
        {!report && project.status === 'analyzing' && (
          <Label look="secondary" color="mutedInk" centered>
            Checking loudness, peaks, tone, noise and stereo. Nothing leaves this device.
          </Label>
        )}
        {report && diagnosis && (
          <>
            <Verdict projectId={project.id} report={report} diagnosis={diagnosis} />
            {shortfall && <Callout tone="warn" message={shortfall} />}
            {report.source.notices.map(({ message }) => (
              <Callout key={message} tone="warn" message={message} />
            ))}
            {listening && <View style={styles.fullWidth}>{listening}</View>}
            {meters}
            {diagnosis.cards.length > 0 && (
              <InsetGroup fill="well">
                {diagnosis.cards.map((card) => {
                  const shown = focus && card.issues.includes(focus.issue) ? focus.issue : null;
                  return (
                    <View key={card.key} ref={shown ? openCard : undefined} collapsable={false}>
                      <IssueCard
                        card={card}
                        shown={shown}
                        onShow={(issue) => onFocus(issue && { issue, reveal: !shown })}
                      />
                    </View>
                  );
                })}
              </InsetGroup>
            )}
            {render && (
              <View ref={summary} collapsable={false}>
                <WashSummary
                  projectId={project.id}
                  report={report}
                  render={render}
                  open={isSummaryOpen}
                  onToggle={() => setSummaryOpen(!isSummaryOpen)}
                />
              </View>
            )}
            {charts}
          </>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -GUTTER },
  column: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: GAP },
});
