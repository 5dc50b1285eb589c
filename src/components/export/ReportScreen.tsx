import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shareExport } from '@/src/actions/exportProject';
import { Button, ButtonRow } from '@/src/components/common/Button';
import { Callout } from '@/src/components/common/Callout';
import { Icon } from '@/src/components/common/Icon';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { InsetRow } from '@/src/components/common/InsetRow';
import { Label } from '@/src/components/common/Label';
import { PinnedNotes } from '@/src/components/common/PinnedNotes';
import { RoundButton } from '@/src/components/common/RoundButton';
import { FooterBar, Screen, ScrollColumn } from '@/src/components/common/Screen';
import { useOpenProject } from '@/src/components/workspace/OpenProject';
import { useAttempt } from '@/src/hooks/useAttempt';
import { TONES } from '@/src/theme/tones';
import { dayAndTime } from '@/src/utils/dayAndTime';
import { formatBytes, type Verification } from 'audio-engine';

import { CheckRow } from './CheckRow';
import { FIELD_LABELS } from './exportForm';
import { isOutOfDate, OutOfDate } from './OutOfDate';

const WORST_FIRST = ['fail', 'warn', 'pass'];

function TagsReadBack({ tags }: { tags: NonNullable<Verification['tags']> }): ReactElement {
  const { explicit, artwork } = tags;
  const textRow = (name: 'title' | 'artist' | 'aiNote'): ReactElement => (
    <InsetRow title={FIELD_LABELS[name]} {...(tags[name] ? { detail: tags[name] } : { value: 'None' })} />
  );
  return (
    <InsetGroup title="Tags read back">
      {textRow('title')}
      {textRow('artist')}
      <InsetRow title={FIELD_LABELS.explicit} value={explicit ? 'Yes' : 'No'} />
      {textRow('aiNote')}
      <InsetRow
        title="Cover art"
        value={
          artwork
            ? `${artwork.mimeType.replace('image/', '').toUpperCase()}, ${formatBytes(artwork.sizeBytes)}`
            : 'None'
        }
      />
    </InsetGroup>
  );
}

export function ReportScreen({ exportId }: { exportId: string }): ReactElement {
  const view = useOpenProject();
  const { project, exports } = view;
  const sharing = useAttempt();
  const record = exports.find(({ id }) => id === exportId);
  if (!record) return <Redirect href={`/project/${project.id}`} />;

  const { overall, summary, checks, tags, bitRateKbps, leftOut } = record.verification;
  const worstFirst = [...checks].sort((a, b) => WORST_FIRST.indexOf(a.verdict) - WORST_FIRST.indexOf(b.verdict));

  return (
    <Screen
      title="Verification"
      grouped
      actions={<RoundButton symbol="tick" label="Done" onPress={() => router.dismissTo(`/project/${project.id}`)} />}
    >
      <ScrollColumn>
        <View style={styles.verdict}>
          <Icon name={TONES[overall].symbol} size={52} color={TONES[overall].color} />
          <Label look="headline" role="heading" centered testID="report-verdict">
            {summary}
          </Label>
          <Label look="secondary" color="mutedInk" centered style={styles.fileName}>
            {record.fileName}
          </Label>
        </View>
        {checks.length > 0 && (
          <InsetGroup title="Read back from the file">
            {worstFirst.map((check) => (
              <CheckRow key={check.id} check={check} />
            ))}
          </InsetGroup>
        )}
        {tags && <TagsReadBack tags={tags} />}
        <InsetGroup
          title="File"
          footnote="These checks are technical. They say nothing about what a distributor or platform will accept."
        >
          <InsetRow title="Size" value={formatBytes(record.sizeBytes)} />
          {bitRateKbps !== null && <InsetRow title="Bit rate" value={`${Math.round(bitRateKbps)} kbps`} />}
          <InsetRow title="Exported" value={dayAndTime(record.createdAt)} />
          {leftOut.length > 0 && <InsetRow title="In the source, not in this file" detail={leftOut.join(', ')} />}
        </InsetGroup>
      </ScrollColumn>
      <FooterBar>
        {(isOutOfDate(view, record) || sharing.error !== null) && (
          <PinnedNotes>
            <OutOfDate view={view} record={record} since="this file was made" />
            {sharing.error && <Callout tone="fail" message={sharing.error} />}
          </PinnedNotes>
        )}
        <ButtonRow>
          <Button
            kind={overall === 'fail' ? 'tinted' : 'filled'}
            symbol="export"
            title="Share or Save to Files"
            onPress={() => sharing.run(() => shareExport(record))}
          />
          <Button
            kind="plain"
            symbol="checklist"
            title="Release Prep"
            onPress={() => router.navigate(`/project/${project.id}/release`)}
          />
        </ButtonRow>
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: 6, paddingHorizontal: 8 },
  // A name with no spaces wraps only inside a width.
  fileName: { alignSelf: 'stretch' },
});
