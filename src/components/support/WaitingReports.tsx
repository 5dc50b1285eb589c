import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/src/components/common/Button';
import { ConfirmDialog } from '@/src/components/common/ConfirmDialog';
import { InsetGroup } from '@/src/components/common/InsetGroup';
import { Label } from '@/src/components/common/Label';
import type { SupportDetails } from '@/src/reports/report';
import type { QueuedReport } from '@/src/storage/records';
import { GUTTER } from '@/src/theme/measures';
import { dayAndTime } from '@/src/utils/dayAndTime';

import type { Sending } from './useSending';

function whyWaiting({ id, failure }: QueuedReport, { sendingId, isOnline }: Sending): string {
  if (id === sendingId) return 'Sending…';
  if (failure === 'refused') return 'The server refused it.';
  if (!isOnline) return 'It will be sent when you are online.';
  return failure === 'unreachable' ? 'The server could not be reached. The app will try again.' : 'Waiting its turn.';
}

/** The support reports that have not gone yet. */
export function WaitingReports({ sending }: { sending: Sending }): ReactElement | null {
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const reports = sending.waiting.filter(({ kind }) => kind === 'support');
  if (reports.length === 0) return null;

  return (
    <>
      <InsetGroup title="Not sent yet">
        {reports.map((report) => {
          const { id, body, createdAt, audioUri, failure } = report;
          const isSending = id === sending.sendingId;
          return (
            <View key={id} testID="waiting-report" style={styles.report}>
              <Label numberOfLines={2}>{(JSON.parse(body) as SupportDetails).message}</Label>
              <Label look="secondary" color="mutedInk" style={styles.facts}>
                {`${dayAndTime(createdAt)}${audioUri === null ? '' : ' · with audio'}\n`}
                {whyWaiting(report, sending)}
              </Label>
              <ButtonRow>
                <Button title="Delete" onPress={() => setDoomedId(id)} />
                <Button title="Retry" busy={isSending} onPress={() => sending.send(id)} />
                {failure !== null && audioUri !== null && (
                  <Button title="Send without audio" onPress={() => sending.sendWithoutAudio(id)} />
                )}
              </ButtonRow>
            </View>
          );
        })}
      </InsetGroup>
      {doomedId !== null && (
        <ConfirmDialog
          visible
          destructive
          title="Delete this report?"
          message="It will not be sent."
          confirmTitle="Delete report"
          onCancel={() => setDoomedId(null)}
          onConfirm={() => {
            setDoomedId(null);
            sending.discard(doomedId);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  report: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 2 },
  facts: { marginBottom: 8 },
});
