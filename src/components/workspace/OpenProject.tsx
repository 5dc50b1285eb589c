import { router, useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { openProject } from '@/src/actions/project';
import { Screen } from '@/src/components/common/Screen';
import { PlayerProvider } from '@/src/components/compare/PlayerProvider';
import { useProjectView } from '@/src/hooks/useProject';
import type { ProjectView } from '@/src/storage/records';
import { describeMastering, diagnosisOf, type Diagnosis } from 'audio-engine';

const ViewContext = createContext<ProjectView | null>(null);
const DiagnosisContext = createContext<Diagnosis | null>(null);

export function useOpenProject(): ProjectView {
  const view = use(ViewContext);
  if (!view) throw new Error('useOpenProject needs an OpenProject above it.');
  return view;
}

/** `null` until analysis has finished. */
export function useDiagnosis(): Diagnosis | null {
  return use(DiagnosisContext);
}

/** Why the result is quieter than was asked for, if it is. */
export function useShortfall(): string | null {
  const { report, render } = useOpenProject();
  return report && render && describeMastering(report, render.recipe, render).shortfall;
}

/** Loads a project once for all of its screens, and gives them one player. */
export function OpenProject({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const view = useProjectView(id);
  const { report = null, render = null } = view ?? {};
  const diagnosis = useMemo(() => report && diagnosisOf(report, render), [report, render]);

  useEffect(() => {
    void openProject(id);
  }, [id]);

  // A redirect would stack a second Library on the first.
  const isGone = view === null;
  useFocusEffect(
    useCallback(() => {
      if (isGone) router.dismissTo('/');
    }, [isGone]),
  );

  if (!view) return <Screen>{null}</Screen>;
  return (
    <ViewContext value={view}>
      <DiagnosisContext value={diagnosis}>
        <PlayerProvider view={view}>{children}</PlayerProvider>
      </DiagnosisContext>
    </ViewContext>
  );
}
