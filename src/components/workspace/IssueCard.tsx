import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/common/Badge';
import { Button } from '@/src/components/common/Button';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { usePlayer } from '@/src/components/compare/usePlayer';
import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import { usePalette } from '@/src/theme/palette';
import type { Tone } from '@/src/theme/tones';
import { CONTROLS, formatTime, type Issue, type IssueOutcome, type Severity } from 'audio-engine';

import { Disclosure } from './Disclosure';
import { Fact } from './Fact';

const SEVERITY_BADGES: Record<Severity, { tone: Tone; text: string }> = {
  high: { tone: 'fail', text: 'High' },
  medium: { tone: 'warn', text: 'Medium' },
  low: { tone: 'quiet', text: 'Low' },
};
const OUTCOME_BADGES: Record<IssueOutcome, { tone: Tone; text: string }> = {
  fixed: { tone: 'pass', text: 'Fixed' },
  improved: { tone: 'info', text: 'Improved' },
  unchanged: { tone: 'quiet', text: 'Unchanged' },
};

function timeRange({ wholeTrack, startMs, endMs }: Issue): string {
  if (wholeTrack) return 'Whole track';
  const [start, end] = [formatTime(startMs), formatTime(endMs)];
  return start === end ? `At ${start}` : `${start}–${end}`;
}

interface IssueCardProps {
  issue: Issue;
  /** Absent until there is a result to measure. */
  outcome?: IssueOutcome;
  open: boolean;
  onToggle: () => void;
}

export function IssueCard({ issue, outcome, open, onToggle }: IssueCardProps): ReactElement {
  const palette = usePalette();
  const player = usePlayer();
  const { name, color, symbol } = ISSUE_STYLES[issue.type];
  const severity = SEVERITY_BADGES[issue.severity];

  const summary = (
    <>
      <View style={[styles.tile, { backgroundColor: palette[color] }]}>
        <Icon name={symbol} size={18} color="onFill" />
      </View>
      <View style={styles.words}>
        <Label look="strong">{issue.title}</Label>
        <Label look="footnote" color="mutedInk" figures>
          {name === issue.title ? timeRange(issue) : `${name} · ${timeRange(issue)}`}
        </Label>
      </View>
      <Badge {...(outcome ? OUTCOME_BADGES[outcome] : severity)} />
    </>
  );

  return (
    <Disclosure testID={`issue-${issue.type}`} summary={summary} open={open} onToggle={onToggle}>
      <Label look="secondary">{issue.note}</Label>
      <Fact name={outcome ? `Measured before: ${issue.severity} severity` : 'Measured'} text={issue.evidence} />
      <Fact name={issue.control ? `Fix: ${CONTROLS[issue.control].label}` : 'What to do'} text={issue.fix} />
      {!issue.wholeTrack && (
        <Button
          title="Loop this passage"
          symbol="loop"
          onPress={() => player.loopPassage(issue.startMs, issue.endMs)}
        />
      )}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  tile: { width: 30, height: 30, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
