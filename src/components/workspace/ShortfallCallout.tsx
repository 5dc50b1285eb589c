import type { ReactElement } from 'react';

import { Callout } from '@/src/components/common/Callout';
import type { ProjectView } from '@/src/storage/records';
import { describeMastering, recipeFor } from 'audio-engine';

/** Says how far a render got, and why, when it stopped short of its loudness target. */
export function ShortfallCallout({ view: { report, render } }: { view: ProjectView }): ReactElement | null {
  const shortfall =
    report &&
    render &&
    describeMastering(report, { ...recipeFor(report), controls: render.controls }, render).shortfall;
  return shortfall ? <Callout tone="warn" message={shortfall} /> : null;
}
