import { isBreakOverdue } from '@floorcall/domain/seating/rules';
import type { Seat } from '@floorcall/domain/seating/types';
import { countMinutes } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useNow } from '../../hooks/useNow';
import { useVenue } from '../../stores/sessionStore';
import { MOTION_DURATION_MS, radii } from '../../theme/layout';
import { createThemedStyles, useColors } from '../../theme/useTheme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

import { NameTag, TagText } from './NameTag';

/** Separates a marker from the felt. */
const RING_WIDTH = 2;
const SEAT_NUMBER_OVERHANG = 9;
const SEAT_CHANGE_ANIMATION = ZoomIn.duration(MOTION_DURATION_MS);

export interface SeatMarkerProps {
  seatNo: number;
  seat: Seat | undefined;
  /** The full name, for staff who may see it. */
  guestName?: string;
  diameter: number;
  isSelected?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  /** A long press does the same as a tap. Without a handler the seat is read-only. */
  onPress?: () => unknown;
}

function useIsBreakOverdue(seat: Seat | undefined): boolean {
  const { settings } = useVenue();
  return useNow((now) => seat !== undefined && isBreakOverdue(seat, settings, now));
}

function BreakMarker({ seat, diameter }: { seat: Seat; diameter: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const minutes = useNow((now) => countMinutes(now - seat.since));
  const isOverdue = useIsBreakOverdue(seat);
  const tone = isOverdue ? 'danger' : 'warning';
  return (
    <>
      <View
        style={[styles.circle, { width: diameter, height: diameter, borderColor: colors[tone] }]}
      >
        <Icon name={isOverdue ? 'alert' : 'cafe'} size={20} color={tone} />
      </View>
      <NameTag isWide>
        <TagText>{seat.firstName}</TagText>
        <View>
          <TagText color={tone}>{minutes}m</TagText>
        </View>
      </NameTag>
    </>
  );
}

function MarkerContent({
  seat,
  guestName,
  diameter,
  isDisabled,
  onPress,
}: SeatMarkerProps): ReactNode {
  const styles = useStyles();
  const innerDiameter = diameter - 2 * RING_WIDTH;
  if (seat?.state === 'onBreak') return <BreakMarker seat={seat} diameter={diameter} />;
  if (seat) {
    return (
      <>
        <View style={styles.ring}>
          <Avatar name={guestName ?? seat.firstName} size={innerDiameter} />
        </View>
        <NameTag>
          <TagText>{seat.firstName}</TagText>
        </NameTag>
      </>
    );
  }
  return (
    <>
      <View style={styles.ring}>
        <View
          style={[
            styles.circle,
            styles.emptyCircle,
            isDisabled && styles.disabledCircle,
            { width: innerDiameter, height: innerDiameter },
          ]}
        >
          {onPress && !isDisabled && <Icon name="add" size={22} color="success" />}
        </View>
      </View>
      <NameTag>
        <TagText color={isDisabled ? 'textSecondary' : 'success'}>Open</TagText>
      </NameTag>
    </>
  );
}

function describeSeat({ seatNo, seat, guestName }: SeatMarkerProps, isOverdue: boolean): string {
  const parts = [
    `Seat ${seatNo}`,
    seat ? (guestName ?? seat.firstName) : 'open',
    seat?.state === 'onBreak' && 'on break',
    isOverdue && 'overdue',
  ];
  return parts.filter(Boolean).join(', ');
}

export function SeatMarker(props: SeatMarkerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { seatNo, seat, diameter, isSelected, isPending, isDisabled, onPress } = props;
  const spokenLabel = describeSeat(props, useIsBreakOverdue(seat));
  const content = (
    <>
      {isSelected && (
        <View style={[styles.selectionRing, { width: diameter + 8, height: diameter + 8 }]} />
      )}
      {/* The key replays the animation when the seat changes hands or state. */}
      <Animated.View
        key={`${seat?.guestId} ${seat?.state}`}
        entering={SEAT_CHANGE_ANIMATION}
        style={styles.content}
      >
        <MarkerContent {...props} />
      </Animated.View>
      {isPending && (
        <View style={[styles.circle, styles.pendingCircle, { width: diameter, height: diameter }]}>
          <ActivityIndicator aria-hidden color={colors.success} />
        </View>
      )}
      <View style={[styles.seatNumber, { marginLeft: -diameter / 2 - SEAT_NUMBER_OVERHANG }]}>
        <TagText>{seatNo}</TagText>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={spokenLabel} style={styles.marker}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={spokenLabel}
      isDisabled={isDisabled}
      onPress={onPress}
      onLongPress={() => void onPress()}
      style={[styles.marker, isDisabled && styles.opaque]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { alignItems: 'center' },
  content: { alignSelf: 'stretch', alignItems: 'center' },
  opaque: { opacity: 1 },
  circle: {
    borderRadius: radii.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  emptyCircle: { borderStyle: 'dashed', borderColor: colors.success },
  disabledCircle: { borderColor: colors.textSecondary },
  pendingCircle: { position: 'absolute', borderColor: colors.success },
  ring: { padding: RING_WIDTH, borderRadius: radii.pill, backgroundColor: colors.background },
  selectionRing: {
    position: 'absolute',
    top: -4,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  seatNumber: {
    position: 'absolute',
    top: -4,
    left: '50%',
    minWidth: 20,
    height: 20,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
