import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { choosePreset } from '@/src/actions/wash';
import { Button } from '@/src/components/common/Button';
import { useProjectJobKind } from '@/src/hooks/useProject';
import { useSize } from '@/src/hooks/useSize';
import { useIsLargeText } from '@/src/theme/typography';
import { PRESETS } from 'audio-engine';

import { useDiagnosis, useOpenProject } from './OpenProject';

const WIDTH_FOR_SYMBOL = 120;

/** Auto Wash, or the preset that Settings gives new projects; and Export once there is a result. */
export function MainButton(): ReactElement {
  const { project, render } = useOpenProject();
  const canMaster = useDiagnosis()?.canMaster;
  const isBusy = useProjectJobKind(project.id) !== null;
  const [{ width }, onLayout] = useSize(WIDTH_FOR_SYMBOL);
  const hasSymbol = !useIsLargeText() && width >= WIDTH_FOR_SYMBOL;
  const look = { kind: 'filled', inBar: true, onLayout, style: styles.button } as const;

  return render ? (
    <Button
      {...look}
      symbol={hasSymbol ? 'export' : undefined}
      title="Export"
      onPress={() => router.navigate(`/project/${project.id}/export`)}
    />
  ) : (
    <Button
      {...look}
      symbol={hasSymbol ? 'wash' : undefined}
      title={project.presetId === 'auto' ? 'Auto Wash' : PRESETS[project.presetId].name}
      disabled={!canMaster || isBusy}
      onPress={() => void choosePreset(project.id, project.presetId)}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', maxWidth: 180 },
});
