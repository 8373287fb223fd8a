import { needsReview } from '@floorcall/domain/insights/amendments';
import type { RegisterRecord } from '@floorcall/domain/insights/types';
import { formatClockTime } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import type { Tone } from '../../../theme/colors';

function getStatusBadge(record: RegisterRecord): { label: string; tone: Tone } | null {
  if (record.isVoided) return { label: 'Voided', tone: 'danger' };
  if (record.amendment) return { label: 'Corrected', tone: 'info' };
  if (needsReview(record)) return { label: 'Flagged', tone: 'warning' };
  return record.isFirstVisit ? { label: 'New', tone: 'success' } : null;
}

/** `7:05 PM – 11:40 PM`, or `Since 7:05 PM`. */
export function formatVisitTimes(
  { checkInAt, checkOutAt }: RegisterRecord,
  timeZone: string,
): string {
  const checkInTime = formatClockTime(checkInAt, timeZone);
  return checkOutAt === null
    ? `Since ${checkInTime}`
    : `${checkInTime} – ${formatClockTime(checkOutAt, timeZone)}`;
}

interface RegisterRowProps {
  record: RegisterRecord;
  timeZone: string;
  onPress: () => void;
}

export function RegisterRow({ record, timeZone, onPress }: RegisterRowProps): ReactNode {
  const badge = getStatusBadge(record);
  const times = formatVisitTimes(record, timeZone);
  return (
    <ListRow
      title={record.guestName}
      titleColor={record.isVoided ? 'textSecondary' : 'textPrimary'}
      subtitle={times}
      accessibilityLabel={[record.guestName, times, badge?.label].filter(Boolean).join(', ')}
      leading={<Avatar name={record.guestName} />}
      trailing={badge && <Badge {...badge} />}
      hasChevron={!badge}
      onPress={onPress}
    />
  );
}
