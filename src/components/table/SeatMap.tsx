import type { Seat } from '@floorcall/domain/seating/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { getSeatNumbers } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { COLORS_BY_SCHEME } from '../../theme/colors';
import { typography } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { Text } from '../Text';

import { DealerMarker } from './DealerMarker';
import { getSeatPoint, type Size } from './seatGeometry';
import { getSeatMapLayout, MIN_SEAT_MAP_HEIGHT, NAME_TAG_OVERHANG } from './seatMapLayout';
import { SeatMarker, type SeatMarkerProps } from './SeatMarker';
import { FeltLine, TableSurface } from './TableSurface';

const RAIL_WIDTH = 18;
const BETTING_LINE_INSET = 48;
/** Gold in both themes, since the felt and the rail are dark in both. */
const TRIM_COLOR = COLORS_BY_SCHEME.dark.accent;

export type GetSeatProps = (seatNo: number, seat: Seat | undefined) => Partial<SeatMarkerProps>;

interface SeatMapProps {
  table: Table;
  seats: readonly Seat[];
  dealerName: string | null;
  /** What each seat shows and does beyond its document. Without it the map is read-only. */
  getSeatProps?: GetSeatProps;
}

/** Grows to fill its parent. */
export function SeatMap({ table, seats, dealerName, getSeatProps }: SeatMapProps): ReactNode {
  const colors = useColors();
  const [container, setContainer] = useState<Size>({ width: 320, height: MIN_SEAT_MAP_HEIGHT });
  const { center, rail, diameter, markerWidth } = getSeatMapLayout(container, table.maxSeats);

  function getMarkerStyle(seatNo: number): ViewStyle {
    const { x, y } = getSeatPoint(rail, table.maxSeats, seatNo);
    return {
      position: 'absolute',
      width: markerWidth,
      left: center.x + x - markerWidth / 2,
      top: center.y + y - diameter / 2,
    };
  }

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setContainer({ width: layout.width, height: layout.height })
      }
    >
      <Svg aria-hidden {...container} style={StyleSheet.absoluteFill}>
        <TableSurface center={center} rail={rail} railWidth={RAIL_WIDTH} />
        <FeltLine
          center={center}
          rail={rail}
          inset={RAIL_WIDTH / 2}
          color={TRIM_COLOR}
          opacity={0.45}
        />
        <FeltLine
          center={center}
          rail={rail}
          inset={BETTING_LINE_INSET}
          color={colors.onTable}
          opacity={0.14}
        />
      </Svg>
      <View style={[styles.summary, { width: rail.width - 2 * BETTING_LINE_INSET }]}>
        <Text variant="hero" color="onTable" maxFontSizeMultiplier={1.1}>
          {seats.length}
          <Text color="onTable" style={styles.capacity}>
            /{table.maxSeats}
          </Text>
        </Text>
        <Text variant="bodyStrong" color="onTable" isCentered maxFontSizeMultiplier={1.2}>
          {formatGame(table)}
        </Text>
      </View>
      <LayoutAnimationConfig skipEntering>
        {getSeatNumbers(table).map((seatNo) => {
          const seat = seats.find((candidate) => candidate.seatNo === seatNo);
          return (
            <View key={seatNo} style={getMarkerStyle(seatNo)}>
              <SeatMarker
                seatNo={seatNo}
                seat={seat}
                diameter={diameter}
                {...getSeatProps?.(seatNo, seat)}
              />
            </View>
          );
        })}
      </LayoutAnimationConfig>
      <View style={getMarkerStyle(0)}>
        <DealerMarker name={dealerName} diameter={diameter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    minHeight: MIN_SEAT_MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { alignItems: 'center', paddingBottom: NAME_TAG_OVERHANG },
  capacity: { ...typography.title, fontSize: 24, opacity: 0.75 },
});
