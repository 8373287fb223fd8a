import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/useTheme';

const COLLAPSED_ROW_COUNT = 5;

export interface FigureRow {
  key: string;
  label: string;
  /** Drawn as a bar beside the label, from 0 to 1. */
  ratio?: number;
  /** One for each header. */
  cells: string[];
}

interface FigureTableProps {
  headers: string[];
  rows: FigureRow[];
  /** Completes "Show all 9 ...". */
  itemName: string;
}

export function FigureTable({ headers, rows, itemName }: FigureTableProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = rows.length > COLLAPSED_ROW_COUNT + 1;
  const visibleRows = isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
  const cellStyle = [styles.cell, headers.length > 2 && styles.narrowCell];

  function describeRow({ label, cells }: FigureRow): string {
    return [label, ...cells.map((cell, index) => `${headers[index]} ${cell}`)].join(', ');
  }

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.headerRow}>
        {headers.map((header) => (
          <Text
            key={header}
            numberOfLines={1}
            adjustsFontSizeToFit
            variant="caption"
            color="textSecondary"
            style={cellStyle}
          >
            {header}
          </Text>
        ))}
      </View>
      {visibleRows.map((row) => (
        <View
          key={row.key}
          accessible
          role="group"
          aria-label={describeRow(row)}
          style={styles.row}
        >
          <Text
            numberOfLines={3}
            style={row.ratio === undefined ? styles.flexible : styles.shortLabel}
          >
            {row.label}
          </Text>
          {row.ratio !== undefined && (
            <View style={styles.flexible}>
              <ProgressBar ratio={row.ratio} />
            </View>
          )}
          {row.cells.map((cell, index) => (
            <Text
              key={index}
              variant={index === 0 ? 'bodyStrong' : 'body'}
              isTabular
              style={cellStyle}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${rows.length} ${itemName}`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  headerRow: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingBottom: 6,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  flexible: { flex: 1 },
  shortLabel: { width: '17%' },
  cell: { width: '28%', textAlign: 'right' },
  narrowCell: { width: '20%' },
}));
