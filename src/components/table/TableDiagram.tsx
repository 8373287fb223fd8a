import type { Seat } from '@floorcall/domain/seating/types';
import { getSeatNumbers } from '@floorcall/domain/tables/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import { Text } from '../Text';

import { getSeatPoint } from './seatGeometry';
import { TableSurface } from './TableSurface';

const VIEW_BOX = { width: 140, height: 70 };
const CENTER = { x: 70, y: 35 };
const RAIL = { width: 126, height: 56 };

// The dots sit on the rail, which is dark in both themes.
const { surface, success, onTable, tableBorder, warning } = COLORS_BY_SCHEME.dark;
const DOT_STYLES = {
  empty: { r: 4.5, fill: surface, stroke: success },
  occupied: { r: 5.25, fill: onTable, stroke: tableBorder },
  onBreak: { r: 5.25, fill: warning, stroke: tableBorder },
};

interface TableDiagramProps {
  maxSeats: number;
  seats?: readonly Seat[];
  label?: string;
  isClosed?: boolean;
  width?: number;
}

/** A small picture of a table, with a dot per seat. */
export function TableDiagram({
  maxSeats,
  seats = [],
  label,
  isClosed,
  width = VIEW_BOX.width,
}: TableDiagramProps): ReactNode {
  return (
    <View aria-hidden style={[styles.diagram, { width }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        style={StyleSheet.absoluteFill}
      >
        <TableSurface center={CENTER} rail={RAIL} railWidth={6} isClosed={isClosed} />
        {!isClosed &&
          getSeatNumbers({ maxSeats }).map((seatNo) => {
            const { x, y } = getSeatPoint(RAIL, maxSeats, seatNo);
            const state = seats.find((seat) => seat.seatNo === seatNo)?.state ?? 'empty';
            return (
              <Circle
                key={seatNo}
                cx={CENTER.x + x}
                cy={CENTER.y + y}
                strokeWidth={1.75}
                {...DOT_STYLES[state]}
              />
            );
          })}
      </Svg>
      {label !== undefined && (
        <Text
          color={isClosed ? 'textSecondary' : 'onTable'}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, label.length > 7 && styles.longLabel]}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    maxWidth: '100%',
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { maxWidth: '78%', fontFamily: fonts.display, fontSize: 18, lineHeight: 24 },
  longLabel: { fontSize: 12 },
});
