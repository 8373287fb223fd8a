import type { Seat } from '@floorcall/domain/seating/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { getSeatNumbers } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { typography } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { Text } from '../Text';

import { DealerMarker } from './DealerMarker';
import { MARKER_WIDTH } from './NameTag';
import { getSeatPoint, type Size } from './seatGeometry';
import { SeatMarker, type SeatMarkerProps } from './SeatMarker';
import { TableSurface } from './TableSurface';

/** Ten seats overlap in less, so a smaller screen scrolls. */
const MIN_HEIGHT = 380;
const NAME_TAG_HEIGHT = 20;
const RAIL_WIDTH = 18;
const BETTING_LINE_INSET = 48;

export type GetSeatProps = (seatNo: number, seat: Seat | undefined) => Partial<SeatMarkerProps>;

interface SeatMapProps {
  table: Table;
  seats: readonly Seat[];
  dealerName: string | null;
  /** What each seat shows and does beyond its document. Without it the map is read-only. */
  getSeatProps?: GetSeatProps;
}

function getRailSize(container: Size, diameter: number): Size {
  const height = Math.min(container.height - diameter - NAME_TAG_HEIGHT - 8, 640);
  return {
    width: Math.min(container.width - MARKER_WIDTH - 8, Math.max(height * 0.62, 220)),
    height,
  };
}

/** Grows to fill its parent. */
export function SeatMap({ table, seats, dealerName, getSeatProps }: SeatMapProps): ReactNode {
  const colors = useColors();
  const [container, setContainer] = useState<Size>({ width: 320, height: MIN_HEIGHT });
  const diameter = container.height < 440 ? 46 : 52;
  const rail = getRailSize(container, diameter);
  const center = { x: container.width / 2, y: (container.height - NAME_TAG_HEIGHT) / 2 + 2 };
  const bettingLine = {
    width: rail.width - 2 * BETTING_LINE_INSET,
    height: rail.height - 2 * BETTING_LINE_INSET,
  };

  function getMarkerStyle(seatNo: number): ViewStyle {
    const { x, y } = getSeatPoint(rail, table.maxSeats, seatNo);
    return {
      position: 'absolute',
      left: center.x + x - MARKER_WIDTH / 2,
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
        <Rect
          x={center.x - bettingLine.width / 2}
          y={center.y - bettingLine.height / 2}
          {...bettingLine}
          rx={bettingLine.width / 2}
          fill="none"
          stroke={colors.onTable}
          strokeOpacity={0.14}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={[styles.summary, { width: bettingLine.width }]}>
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
  map: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  summary: { alignItems: 'center', paddingBottom: NAME_TAG_HEIGHT },
  capacity: { ...typography.title, fontSize: 24, opacity: 0.75 },
});
