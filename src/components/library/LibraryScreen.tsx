import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { RoundButton } from '@/src/components/common/RoundButton';
import { FooterBar, Screen } from '@/src/components/common/Screen';
import { useProjects } from '@/src/hooks/useLibrary';
import { useWindowShape } from '@/src/hooks/useWindowShape';
import { CARD_RADIUS, GUTTER, SIDE_COLUMN_WIDTH } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';

import { ImportInvitation } from './ImportInvitation';
import { ImportStatus } from './ImportStatus';
import { ProjectList } from './ProjectList';
import { useImporter } from './useImporter';

export function LibraryScreen(): ReactElement {
  const palette = usePalette();
  const isTablet = useWindowShape() === 'tablet';
  const projects = useProjects();
  const importer = useImporter();
  const invitation = projects && <ImportInvitation importer={importer} isFirst={projects.length === 0} />;
  const settings = <RoundButton symbol="settings" label="Settings" onPress={() => router.navigate('/settings')} />;

  return (
    <Screen onBack={null} actions={settings}>
      <View style={styles.panes}>
        <View style={isTablet ? styles.column : styles.fill}>
          <ProjectList projects={projects} whenEmpty={isTablet ? undefined : invitation} />
        </View>
        {isTablet && (
          <ScrollView style={[styles.pane, { backgroundColor: palette.well }]} contentContainerStyle={styles.grow}>
            {invitation}
          </ScrollView>
        )}
      </View>
      <ImportStatus importer={importer} />
      {!isTablet && Boolean(projects?.length) && (
        <FooterBar>
          <Button title="Import" kind="filled" symbol="import" disabled={importer.busy} onPress={importer.pick} />
        </FooterBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  column: { width: SIDE_COLUMN_WIDTH },
  pane: { flex: 1, margin: GUTTER, marginTop: 6, borderRadius: CARD_RADIUS },
});
