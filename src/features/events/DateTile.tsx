import { formatZonedTime } from '@floorcall/domain/time/calendar';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useVenue } from '../../stores/sessionStore';
import { applyOpacity, type Tone } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { useColors } from '../../theme/useTheme';

/** Decorative: the row's subtitle gives the date. */
export function DateTile({ time, tone }: { time: EpochMs; tone: Tone }): ReactNode {
  const { timeZone } = useVenue();
  const backgroundColor = applyOpacity(useColors()[tone], 0.12);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text variant="label" color={tone} allowFontScaling={false} style={styles.month}>
        {formatZonedTime(time, timeZone, 'MMM')}
      </Text>
      <Text variant="title" allowFontScaling={false} style={styles.day}>
        {formatZonedTime(time, timeZone, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
  },
  month: { fontSize: 11, lineHeight: 14 },
  day: { lineHeight: 24 },
});
