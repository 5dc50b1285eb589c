import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Callout } from '@/src/components/common/Callout';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { Label } from '@/src/components/common/Label';
import { useProjectJobKind } from '@/src/hooks/useProject';
import { GUTTER } from '@/src/theme/measures';
import type { Issue } from 'audio-engine';

import { IssueCard } from './IssueCard';
import { useDiagnosis, useOpenProject } from './OpenProject';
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
  const isWashing = useProjectJobKind(project.id) === 'wash';

  useEffect(() => {
    if (isWashing) scroller.current?.scrollTo({ y: 0 });
  }, [isWashing]);

  // Measured now, since whatever has opened above the card has moved it without a layout event.
  useEffect(() => {
    if (!focus?.reveal || !page.current) return;
    openCard.current?.measureLayout(page.current, (_, y) => scroller.current?.scrollTo({ y: y - GAP }));
  }, [focus]);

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
            {render && <WashSummary projectId={project.id} report={report} render={render} />}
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
