import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dismissReleaseItem, restoreReleaseItem, tickReleaseItem } from '@/src/actions/releasePrep';
import { Button } from '@/src/components/common/Button';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { Label } from '@/src/components/common/Label';
import { Screen, ScrollColumn } from '@/src/components/common/Screen';
import { OutOfDate } from '@/src/components/export/OutOfDate';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { ProjectError } from '@/src/components/workspace/ProjectError';
import { findingFor, reminderFor } from '@/src/release/findings';
import { ITEM_WORDING } from '@/src/release/wording';
import type { ReleaseItem } from '@/src/storage/records';
import { DOUBLE_TAP_MS } from '@/src/theme/measures';

import { NoPromiseNotice } from './NoPromiseNotice';
import { ReleaseRow } from './ReleaseRow';

export function ReleasePrepScreen(): ReactElement {
  const view = useOpenProject();
  const { project, exports, releaseItems } = view;
  const shown = releaseItems.filter((item) => item.state !== 'dismissed');
  const dismissed = releaseItems.filter((item) => item.state === 'dismissed');

  // When a row leaves, another slides under the finger. It must not take the second half of a double tap.
  const [isShifting, setShifting] = useState(false);
  useEffect(() => {
    if (!isShifting) return;
    const timer = setTimeout(() => setShifting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isShifting]);
  const move = (action: typeof dismissReleaseItem, { key }: ReleaseItem): void => {
    setShifting(true);
    void action(project.id, key);
  };

  const group = (title: string, items: ReleaseItem[]): ReactElement | null =>
    items.length === 0 ? null : (
      <InsetGroup title={title}>
        {items.map((item) => (
          <ReleaseRow
            key={item.key}
            item={item}
            finding={findingFor(item.key, view)}
            reminder={reminderFor(item.key, view)}
            onTick={(ticked) => void tickReleaseItem(project.id, item.key, ticked)}
            onDismiss={() => move(dismissReleaseItem, item)}
          />
        ))}
      </InsetGroup>
    );

  return (
    <Screen title="Release Prep" grouped>
      <ScrollColumn>
        <ProjectError />
        <OutOfDate view={view} record={exports[0]} since="the last export, which these readings describe">
          <Button title="Export again" onPress={() => router.navigate(`/project/${project.id}/export`)} />
        </OutOfDate>
        <View style={[styles.groups, isShifting && styles.inert]}>
          {group(
            'Measured for you',
            shown.filter((item) => item.auto),
          )}
          {group(
            'For you to check',
            shown.filter((item) => !item.auto),
          )}
          {dismissed.length > 0 && (
            <InsetGroup title="Dismissed">
              {dismissed.map((item) => (
                <InsetRow
                  key={item.key}
                  title={ITEM_WORDING[item.key].title}
                  titleColor="mutedInk"
                  aria-label={`Restore ${ITEM_WORDING[item.key].title}`}
                  trailing={
                    <Label look="chip" color="blueInk">
                      Restore
                    </Label>
                  }
                  onPress={() => move(restoreReleaseItem, item)}
                />
              ))}
            </InsetGroup>
          )}
        </View>
      </ScrollColumn>
      <NoPromiseNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: 22 },
  inert: { pointerEvents: 'none' },
});
