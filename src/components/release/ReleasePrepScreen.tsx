import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { dismissReleaseItem, restoreReleaseItem, tickReleaseItem } from '@/src/actions/releasePrep';
import { Button } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { Label } from '@/src/components/common/Label';
import { Screen } from '@/src/components/common/Screen';
import { ScrollColumn } from '@/src/components/common/ScrollColumn';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { ProjectError } from '@/src/components/workspace/ProjectError';
import { findingFor } from '@/src/release/findings';
import { isExportStale } from '@/src/release/staleExport';
import { ITEM_WORDING } from '@/src/release/wording';
import type { ReleaseItem } from '@/src/storage/records';

import { NoPromiseNotice } from './NoPromiseNotice';
import { ReleaseRow } from './ReleaseRow';

export function ReleasePrepScreen(): ReactElement {
  const view = useOpenProject();
  const { project, report, exports, releaseItems } = view;
  const shown = releaseItems.filter((item) => item.state !== 'dismissed');
  const dismissed = releaseItems.filter((item) => item.state === 'dismissed');

  const group = (title: string, items: ReleaseItem[]): ReactElement | null =>
    items.length === 0 ? null : (
      <InsetGroup title={title}>
        {items.map((item) => (
          <ReleaseRow
            key={item.key}
            item={item}
            finding={findingFor(item.key, report, exports[0] ?? null)}
            onTick={(ticked) => void tickReleaseItem(project.id, item.key, ticked)}
            onDismiss={() => void dismissReleaseItem(project.id, item.key)}
          />
        ))}
      </InsetGroup>
    );

  return (
    <Screen title="Release Prep" grouped>
      <ScrollColumn>
        <ProjectError />
        {isExportStale(view) && (
          <Callout
            tone="warn"
            message="The controls have changed since the last export, so these readings describe an older version."
          >
            <Button title="Export again" onPress={() => router.navigate(`/project/${project.id}/export`)} />
          </Callout>
        )}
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
            {dismissed.map(({ key }) => (
              <InsetRow
                key={key}
                title={ITEM_WORDING[key].title}
                titleColor="mutedInk"
                aria-label={`Restore ${ITEM_WORDING[key].title}`}
                trailing={
                  <Label look="chip" color="blueInk">
                    Restore
                  </Label>
                }
                onPress={() => void restoreReleaseItem(project.id, key)}
              />
            ))}
          </InsetGroup>
        )}
      </ScrollColumn>
      <NoPromiseNotice />
    </Screen>
  );
}
