import type { ReactElement, ReactNode } from 'react';

import { isCurrent } from '@/src/actions/rules/recipe';
import { Callout } from '@/src/components/common/Callout';
import type { ExportRecord, ProjectView } from '@/src/storage/records';
import { CONTROL_IDS, CONTROLS, REPAIR_IDS, REPAIRS, type Recipe } from 'audio-engine';

const MOST_NAMED = 2;

/** Nothing is said while a project is being analyzed again, and has no recipe to compare with. */
export function isOutOfDate(view: ProjectView, record: ExportRecord): boolean {
  return view.recipe !== null && !isCurrent(view, record);
}

function changeBetween(then: Recipe | null, now: Recipe | null): string {
  if (!then || !now) return 'The sound may have';
  if (then.content !== now.content) return 'The choice of music or speech has';
  if (then.presetId !== now.presetId) return 'The preset has';
  const names = [
    ...CONTROL_IDS.filter((id) => then.controls[id] !== now.controls[id]).map((id) => CONTROLS[id].label),
    ...REPAIR_IDS.filter((id) => then.repairs.includes(id) !== now.repairs.includes(id)).map((id) => REPAIRS[id].label),
  ];
  if (names.length > MOST_NAMED) return 'The controls have';
  return `${names.join(' and ')} ${names.length === 1 ? 'has' : 'have'}`;
}

interface OutOfDateProps {
  view: ProjectView;
  record: ExportRecord | undefined;
  /** Ends "Loudness has changed since …". */
  since: string;
  children?: ReactNode;
}

/** Says that an export no longer sounds like its project, and why. */
export function OutOfDate({ view, record, since, children }: OutOfDateProps): ReactElement | null {
  if (!record || !isOutOfDate(view, record)) return null;
  return (
    <Callout tone="warn" message={`Out of date. ${changeBetween(record.recipe, view.recipe)} changed since ${since}.`}>
      {children}
    </Callout>
  );
}
