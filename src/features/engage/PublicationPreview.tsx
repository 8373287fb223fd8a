import { formatSchedule } from '@floorcall/domain/engage/schedule';
import type { Schedule } from '@floorcall/domain/engage/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

interface PublicationPreviewProps {
  label?: string;
  title: string;
  body: string;
  schedule: Schedule;
}

/** Everything that the player app receives of an event or a campaign. */
export function PublicationPreview({
  label = 'What players see',
  title,
  body,
  schedule,
}: PublicationPreviewProps): ReactNode {
  const venue = useVenue();
  return (
    <>
      <SectionLabel label={label} />
      <Card style={styles.card}>
        <Text variant="label" color="accent" numberOfLines={1}>
          {venue.name}
        </Text>
        <Text variant="title" color={title.trim() ? 'textPrimary' : 'textSecondary'}>
          {title.trim() || 'Your title'}
        </Text>
        <View style={styles.schedule}>
          <Icon name="calendar-outline" size={16} color="textSecondary" />
          <Text variant="captionStrong" color="textSecondary" style={styles.scheduleText}>
            {formatSchedule(schedule, venue.timeZone)}
          </Text>
        </View>
        {body.trim() !== '' && <Text>{body.trim()}</Text>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm },
  schedule: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  scheduleText: { flex: 1 },
});
