import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatNumber } from '@floorcall/domain/text/format';
import { formatZonedTime } from '@floorcall/domain/time/calendar';
import { formatClockTime, formatRelativeDay } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

import { getGuestStatus } from './guestStatus';

/** A longer name is set smaller, so that its words fit beside the avatar. */
const MAX_TITLE_LENGTH = 24;

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <Text variant="headline" isTabular style={styles.factValue}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function GuestSummaryCard({ guest }: { guest: Guest }): ReactNode {
  const styles = useStyles();
  const { timeZone } = useVenue();
  const now = getServerTime();
  const name = getFullName(guest);
  const status = getGuestStatus(guest, timeZone, now);
  const { lastVisitAt, openAttendance } = guest;
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={name} size={64} />
        <View style={styles.texts}>
          <Text role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}>
            {name}
          </Text>
          <View style={styles.status}>
            <Text color="textSecondary" selectable>{`#${guest.memberNo}`}</Text>
            <Badge label={status.tone ? status.label : 'Not in the room'} tone={status.tone} />
          </View>
        </View>
      </View>
      <View style={styles.facts}>
        <Fact
          label={guest.visitCount === 1 ? 'Visit' : 'Visits'}
          value={formatNumber(guest.visitCount)}
        />
        {openAttendance ? (
          <Fact label="Checked in" value={formatClockTime(openAttendance.checkInAt, timeZone)} />
        ) : (
          <Fact
            label="Last visit"
            value={lastVisitAt === null ? 'None' : formatRelativeDay(lastVisitAt, now, timeZone)}
          />
        )}
        <Fact label="Registered" value={formatZonedTime(guest.createdAt, timeZone, 'MMM yyyy')} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  facts: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fact: { flexGrow: 1, flexShrink: 1 },
  factValue: { textTransform: 'capitalize' },
}));
