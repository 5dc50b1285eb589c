import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/src/components/common/Badge';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import type { ExportRecord } from '@/src/storage/records';
import { dayAndTime } from '@/src/utils/dayAndTime';
import { EXPORT_FORMATS } from 'audio-engine';

import { VERDICT_WORDS } from './verdictWords';

export function EarlierExports({ exports }: { exports: readonly ExportRecord[] }): ReactElement | null {
  if (exports.length === 0) return null;
  return (
    <InsetGroup title="Earlier exports">
      {exports.map(({ id, projectId, fileName, format, createdAt, verification: { overall } }) => (
        <InsetRow
          key={id}
          testID="earlier-export"
          title={fileName}
          detail={`${dayAndTime(createdAt)} · ${EXPORT_FORMATS[format].label}`}
          trailing={<Badge tone={overall} text={VERDICT_WORDS[overall]} />}
          onPress={() => router.navigate(`/project/${projectId}/report/${id}`)}
        />
      ))}
    </InsetGroup>
  );
}
