import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/common/Badge';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import type { ExportRecord, ProjectView } from '@/src/storage/records';
import { dayAndTime } from '@/src/utils/dayAndTime';
import { EXPORT_FORMATS, formatLevel, formatRate } from 'audio-engine';

import { isOutOfDate } from './OutOfDate';
import { VERDICT_WORDS } from './verdictWords';

function factsOf({ format, sampleRate, channels, createdAt, verification: { integratedLufs } }: ExportRecord): string {
  const loudness = integratedLufs === null ? 'No sound' : formatLevel(integratedLufs, 'LUFS');
  return [
    `${EXPORT_FORMATS[format].label} · ${formatRate(sampleRate)}`,
    `${channels === 1 ? 'Mono' : 'Stereo'} · ${loudness}`,
    dayAndTime(createdAt),
  ].join('\n');
}

export function EarlierExports({ view }: { view: ProjectView }): ReactElement | null {
  if (view.exports.length === 0) return null;
  return (
    <InsetGroup title="Earlier exports">
      {view.exports.map((record) => (
        <InsetRow
          key={record.id}
          testID="earlier-export"
          title={record.fileName}
          detail={factsOf(record)}
          trailing={
            <View style={styles.badges}>
              <Badge tone={record.verification.overall} text={VERDICT_WORDS[record.verification.overall]} />
              {isOutOfDate(view, record) && <Badge tone="warn" text="Out of date" />}
            </View>
          }
          onPress={() => router.navigate(`/project/${record.projectId}/report/${record.id}`)}
        />
      ))}
    </InsetGroup>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 4 },
});
