import { formatClockTime } from '@floorcall/domain/time/format';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { FloorContent } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { useIsOffline } from '../../stores/connectionStore';
import { useVenue } from '../../stores/sessionStore';
import { spacing } from '../../theme/layout';

import { DisplayPages } from './DisplayPages';
import { DisplaySkeleton } from './DisplayPlaceholders';
import { DisplayText } from './DisplayText';
import { useLeaveDisplay } from './useDisplayMode';

/** The board's sizes are given for a tablet whose shorter side is this long. */
const REFERENCE_SIDE = 820;
const MIN_SCALE = 0.7;
const MIN_COLUMN_WIDTH = 285;
const MIN_WIDTH_FOR_CLOCK = 480;

/** The lobby board, for a tablet or a mirrored TV. */
export function WaitlistDisplayScreen(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const venue = useVenue();
  const isStale = useIsOffline();
  const leaveDisplay = useLeaveDisplay();
  const { width, height } = useWindowDimensions();
  const scale = Math.max(MIN_SCALE, Math.min(width, height) / REFERENCE_SIDE);
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * scale)));

  const header = (
    <View style={[styles.header, { gap: spacing.md * scale }]}>
      <AppLogo size={52 * scale} />
      <DisplayText role="heading" variant="display" size={34 * scale} style={styles.name}>
        {venue.name}
      </DisplayText>
      {width >= MIN_WIDTH_FOR_CLOCK && (
        <DisplayText
          variant="display"
          size={28 * scale}
          color={isStale ? 'warning' : 'textSecondary'}
          isTabular
        >
          {isStale ? (
            'Not live'
          ) : (
            <LiveText getText={(now) => formatClockTime(now, venue.timeZone)} />
          )}
        </DisplayText>
      )}
      <IconButton
        icon="log-out-outline"
        label="Leave the lobby board"
        variant="plain"
        onPress={leaveDisplay}
      />
    </View>
  );

  return (
    <Screen isWide header={header}>
      <FloorContent skeleton={<DisplaySkeleton columnCount={columnCount} scale={scale} />}>
        <DisplayPages columnCount={columnCount} scale={scale} />
      </FloorContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  name: { flex: 1 },
});
