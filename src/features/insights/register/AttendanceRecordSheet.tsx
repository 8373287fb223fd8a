import { needsReview } from '@floorcall/domain/insights/amendments';
import { formatZonedTime } from '@floorcall/domain/time/calendar';
import { formatDuration } from '@floorcall/domain/time/format';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useIsWritable } from '../../../hooks/useIsWritable';
import type { RouteProps } from '../../../navigation/routes';
import { useVenue } from '../../../stores/sessionStore';
import { spacing } from '../../../theme/layout';

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function AttendanceRecordSheet({
  navigation,
  route,
}: RouteProps<'AttendanceRecord'>): ReactNode {
  const { record } = route.params;
  const { checkInAt, checkOutAt, amendment } = record;
  const { timeZone } = useVenue();
  const isDisabled = !useIsWritable();
  const subtitle = [record.memberNo && `#${record.memberNo}`, record.isFirstVisit && 'First visit']
    .filter(Boolean)
    .join(' · ');

  function formatTime(time: EpochMs): string {
    return formatZonedTime(time, timeZone, 'EEE, MMM d, h:mm a');
  }

  return (
    <Sheet
      title={record.guestName}
      subtitle={subtitle || undefined}
      footer={
        !record.isVoided && (
          <>
            <Button
              label="Correct times"
              icon="create-outline"
              isDisabled={isDisabled}
              onPress={() => navigation.replace('CorrectAttendance', { record })}
            />
            <Button
              label="Void record"
              variant="danger"
              isDisabled={isDisabled}
              onPress={() => navigation.replace('VoidAttendance', { record })}
            />
          </>
        )
      }
    >
      {needsReview(record) && (
        <Notice
          tone="warning"
          icon="flag"
          title="Closed at the cutoff"
          message="Nobody checked this guest out. Correct the times if you know when they left."
        />
      )}
      {amendment && (
        <Notice
          tone={record.isVoided ? 'danger' : 'info'}
          title={`${record.isVoided ? 'Voided' : 'Corrected'} by ${record.amendedByName}`}
          message={[amendment.reason, formatTime(amendment.amendedAt)].filter(Boolean).join('\n')}
        />
      )}
      <ListGroup>
        <DetailRow label="Check-in" value={formatTime(checkInAt)} />
        <DetailRow
          label="Check-out"
          value={checkOutAt === null ? 'Still here' : formatTime(checkOutAt)}
        />
        {checkOutAt !== null && (
          <DetailRow label="Stay" value={formatDuration(checkOutAt - checkInAt)} />
        )}
        <DetailRow label="Recorded by" value={record.recordedByName} />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  value: { flex: 1, textAlign: 'right' },
});
