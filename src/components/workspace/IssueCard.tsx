import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/common/Badge';
import { Button } from '@/src/components/common/Button';
import { Chip } from '@/src/components/common/Chip';
import { Label } from '@/src/components/common/Label';
import { usePlayer } from '@/src/components/compare/usePlayer';
import { useRemovedSound } from '@/src/components/compare/useRemovedSound';
import { RepairSwitch } from '@/src/components/controls/RepairSwitch';
import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import type { Tone } from '@/src/theme/tones';
import {
  CONTROLS,
  formatTime,
  issueKey,
  REPAIRS,
  type Card,
  type Issue,
  type IssueOutcome,
  type Severity,
} from 'audio-engine';

import { Disclosure, Fact, FactRow } from './Disclosure';

const BADGES: Record<Severity | IssueOutcome | 'worse' | 'created', { tone: Tone; text: string }> = {
  high: { tone: 'fail', text: 'High' },
  medium: { tone: 'warn', text: 'Medium' },
  low: { tone: 'quiet', text: 'Low' },
  fixed: { tone: 'pass', text: 'Fixed' },
  improved: { tone: 'info', text: 'Improved' },
  unchanged: { tone: 'quiet', text: 'Unchanged' },
  worse: { tone: 'warn', text: 'Worse' },
  created: { tone: 'warn', text: 'New' },
};

/** The issues of a card that get a marker. Peaks and headroom share a card, and so one marker. */
export function markedIssues({ issue, issues }: Card): Issue[] {
  return issues.filter(({ type }) => type === issue.type);
}

function timeRange({ wholeTrack, startMs, endMs }: Issue): string {
  if (wholeTrack) return 'Whole track';
  const [start, end] = [formatTime(startMs), formatTime(endMs)];
  return start === end ? `At ${start}` : `${start}–${end}`;
}

function adviceHeading({ issue: { control }, repair, outcome, isCreated }: Card): string {
  const treatment = repair ? REPAIRS[repair] : control && CONTROLS[control];
  return treatment && !outcome && !isCreated ? `Fix: ${treatment.label}` : 'What to do';
}

interface IssueCardProps {
  card: Card;
  /** Which of its issues the card is open at; `null` while it is closed. */
  shown: Issue | null;
  onShow: (issue: Issue | null) => void;
}

function Details({ card, shown, onShow }: IssueCardProps & { shown: Issue }): ReactElement {
  const { before, after, advice, repair } = card;
  const player = usePlayer();
  const removed = useRemovedSound({ ...card, issue: shown });
  const places = markedIssues(card).sort((a, b) => a.startMs - b.startMs);
  const goTo = (place: Issue): void => {
    if (!place.wholeTrack) player.seekTo(place.startMs);
    onShow(place);
  };
  return (
    <>
      <Label look="secondary">{shown.note}</Label>
      {before && after && (
        <FactRow>
          <Fact name="Before" text={before} />
          <Fact name="After" text={after} />
        </FactRow>
      )}
      {places.length > 1 && (
        <View role="radiogroup" aria-label="Places" style={styles.places}>
          {places.map((place) => (
            <Chip
              key={issueKey(place)}
              title={place.wholeTrack ? 'Whole track' : formatTime(place.startMs)}
              chosen={place === shown}
              onPress={() => goTo(place)}
            />
          ))}
        </View>
      )}
      <Fact name={card.outcome ? `Measured before: ${shown.severity} severity` : 'Measured'} text={shown.evidence} />
      {advice && <Fact name={adviceHeading(card)} text={advice} />}
      {repair && <RepairSwitch id={repair} onCard />}
      {!shown.wholeTrack && (
        <Button
          title="Loop this passage"
          symbol="loop"
          onPress={() => player.loopPassage(shown.startMs, shown.endMs)}
        />
      )}
      {removed && (
        <Button
          title={removed.isOn ? 'Stop' : 'Hear what was removed'}
          symbol={removed.isOn ? 'stop' : 'listen'}
          onPress={removed.toggle}
        />
      )}
      {removed?.text && (
        <Label look="footnote" color="mutedInk" centered aria-live="polite">
          {removed.text}
        </Label>
      )}
    </>
  );
}

export function IssueCard({ card, shown, onShow }: IssueCardProps): ReactElement {
  const { issue, outcome, isCreated, isWorse } = card;
  const { name, color, symbol } = ISSUE_STYLES[issue.type];
  const count = markedIssues(card).length;
  const where = count > 1 ? `${count} places` : timeRange(issue);
  const what = isCreated ? 'From these settings' : name !== issue.title && name;

  return (
    <Disclosure
      testID={`issue-${issue.type}`}
      symbol={symbol}
      color={color}
      title={issue.title}
      detail={what ? `${what} · ${where}` : where}
      badge={<Badge {...BADGES[isCreated ? 'created' : isWorse ? 'worse' : (outcome ?? issue.severity)]} />}
      open={shown !== null}
      onToggle={() => onShow(shown ? null : issue)}
    >
      {shown && <Details card={card} shown={shown} onShow={onShow} />}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  places: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
