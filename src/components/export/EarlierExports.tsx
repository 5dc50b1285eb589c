import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/common/Badge';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import type { ExportRecord, ProjectView } from '@/src/storage/records';
import { GUTTER } from '@/src/theme/measures';
import { dayAndTime } from '@/src/utils/dayAndTime';
import { EXPORT_FORMATS, formatLevel, formatRate } from 'audio-engine';

import { VerdictBadge } from './CheckRow';
import { isOutOfDate } from './OutOfDate';

function ExportRow({ record, isOld }: { record: ExportRecord; isOld: boolean }): ReactElement {
  const { overall, integratedLufs } = record.verification;
  const facts = [
    EXPORT_FORMATS[record.format].label,
    formatRate(record.sampleRate),
    record.channels === 1 ? 'Mono' : 'Stereo',
    integratedLufs === null ? 'No sound' : formatLevel(integratedLufs, 'LUFS'),
  ];
  return (
    <Tappable
      testID="earlier-export"
      style={styles.row}
      onPress={() => router.navigate(`/project/${record.projectId}/report/${record.id}`)}
    >
      <Label>{record.fileName}</Label>
      <Label look="secondary" color="mutedInk">
        {facts.join(' · ')}
      </Label>
      <View style={styles.standing}>
        <Label look="secondary" color="mutedInk">
          {dayAndTime(record.createdAt)}
        </Label>
        <VerdictBadge verdict={overall} />
        {isOld && <Badge tone="warn" text="Out of date" />}
      </View>
    </Tappable>
  );
}

export function EarlierExports({ view }: { view: ProjectView }): ReactElement | null {
  if (view.exports.length === 0) return null;
  return (
    <InsetGroup title="Earlier exports">
      {view.exports.map((record) => (
        <ExportRow key={record.id} record={record} isOld={isOutOfDate(view, record)} />
      ))}
    </InsetGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 2 },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
});
