import { formatDueStatus } from '@floorcall/domain/privacy/rules';
import {
  PRIVACY_REQUEST_LABELS,
  type PrivacyRequest,
  type ReceivedPrivacyRequest,
} from '@floorcall/domain/privacy/types';
import { getCalendarDate } from '@floorcall/domain/time/calendar';
import { formatCalendarDate } from '@floorcall/domain/time/format';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useOrganization } from '../../hooks/useOrganization';
import { getServerTime } from '../../stores/clockStore';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';
import { useDeviceTimeZone } from '../venues/useDeviceTimeZone';

interface PrivacyRequestCardProps {
  request: PrivacyRequest;
  /** Who sent it, or who it was sent to. */
  correspondent: string;
  /** A button under the text. */
  action?: ReactNode;
}

export function formatRequester({ requesterName, requesterEmail }: ReceivedPrivacyRequest): string {
  return `From ${requesterName}\n${requesterEmail}`;
}

function StatusBadge({ request }: { request: PrivacyRequest }): ReactNode {
  if (request.status === 'completed')
    return <Badge label="Completed" tone="success" icon="checkmark" />;
  const now = getServerTime();
  return (
    <Badge
      label={formatDueStatus(request.dueAt, now)}
      tone={request.dueAt <= now ? 'danger' : 'info'}
      icon="time-outline"
    />
  );
}

export function PrivacyRequestCard({
  request,
  correspondent,
  action,
}: PrivacyRequestCardProps): ReactNode {
  const styles = useStyles();
  const [venue] = useOrganization(request.organizationId).venues;
  const deviceTimeZone = useDeviceTimeZone();
  // A former member has no venue to take the time zone from.
  const timeZone = venue?.timeZone ?? deviceTimeZone?.name ?? 'UTC';

  function formatDate(time: EpochMs): string {
    return formatCalendarDate(getCalendarDate(time, timeZone));
  }

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text variant="headline">{PRIVACY_REQUEST_LABELS[request.type]} request</Text>
          <StatusBadge request={request} />
        </View>
        <Text variant="caption" color="textSecondary" selectable>
          {correspondent}
        </Text>
      </View>
      <Text selectable>{request.message}</Text>
      {request.completedAt !== null && (
        <View style={styles.response}>
          <Text variant="label" color="textSecondary">
            Answer · {formatDate(request.completedAt)}
          </Text>
          <Text selectable>{request.response}</Text>
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        Sent {formatDate(request.createdAt)}
        {request.status === 'open' && ` · due ${formatDate(request.dueAt)}`}
      </Text>
      {action}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  response: {
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.icon,
    backgroundColor: colors.surfaceRaised,
  },
}));
