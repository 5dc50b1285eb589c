import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { ISSUE_STYLES } from '@/src/theme/issueStyles';
import { usePalette } from '@/src/theme/palette';
import { ISSUE_TYPES, type Issue, type IssueType } from 'audio-engine';

import { LivePath } from './placed';
import { xOf, type Viewport } from './viewport';

const THICKNESS = 3;

interface IssueRangesProps {
  issues: Issue[];
  viewport: SharedValue<Viewport>;
  /** Of the band. */
  height: number;
}

function RangesOfType({ type, issues, viewport, height }: IssueRangesProps & { type: IssueType }): ReactElement {
  const ranges = useMemo(
    () =>
      issues.filter((issue) => issue.type === type && !issue.wholeTrack).map(({ startMs, endMs }) => [startMs, endMs]),
    [issues, type],
  );
  const y = height - THICKNESS / 2;
  const path = useDerivedValue(() => {
    let strokes = 'M0 0';
    for (const [startMs, endMs] of ranges) {
      const left = Math.max(0, xOf(viewport.value, startMs));
      const right = Math.min(viewport.value.width, xOf(viewport.value, endMs));
      if (right >= left) strokes += `M${left.toFixed(1)} ${y}h${Math.max(0.5, right - left).toFixed(1)}`;
    }
    return strokes;
  });
  return <LivePath path={path} stroke={usePalette()[ISSUE_STYLES[type].color]} strokeWidth={THICKNESS} />;
}

/** Underlines how far each passage issue reaches, also where its marker is stacked under another. */
export function IssueRanges(props: IssueRangesProps): ReactElement {
  const types = ISSUE_TYPES.filter((type) => props.issues.some((issue) => issue.type === type && !issue.wholeTrack));
  return (
    <>
      {types.reverse().map((type) => (
        <RangesOfType key={type} type={type} {...props} />
      ))}
    </>
  );
}
