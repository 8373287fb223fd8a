import type { ActivityItem, ActivityKind } from '@floorcall/domain/activity/types';
import { formatClockTime, formatRelativeDay } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { getServerTime } from '../../stores/clockStore';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export const KIND_ICONS: Record<ActivityKind, { icon: IconName; tone: Tone }> = {
  seating: { icon: 'swap-horizontal', tone: 'success' },
  tables: { icon: 'grid-outline', tone: 'success' },
  waitlist: { icon: 'list-outline', tone: 'info' },
  attendance: { icon: 'book-outline', tone: 'accent' },
  guests: { icon: 'people-outline', tone: 'accent' },
  dealers: { icon: 'sync-outline', tone: 'warning' },
  requests: { icon: 'notifications-outline', tone: 'danger' },
  access: { icon: 'key-outline', tone: 'textSecondary' },
  engage: { icon: 'megaphone-outline', tone: 'info' },
  venue: { icon: 'business-outline', tone: 'textSecondary' },
};

export function ActivityRow({
  item,
  timeZone,
}: {
  item: ActivityItem;
  timeZone: string;
}): ReactNode {
  const day = formatRelativeDay(item.at, getServerTime(), timeZone);
  return (
    <View accessible style={styles.row}>
      <IconTile {...KIND_ICONS[item.kind]} size={36} />
      <View style={styles.texts}>
        <Text>{item.sentence}</Text>
        <Text variant="caption" color="textSecondary">
          {formatClockTime(item.at, timeZone)} {day} · {item.actorName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
