import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

/** Leads a row with a table's label, or for null with the break icon. */
export function StepTile({ table }: { table: Table | null }): ReactNode {
  const styles = useStyles();
  if (!table) return <IconTile icon="cafe" tone="warning" />;
  const isRunning = isTableRunning(table);
  return (
    <View style={[styles.tile, !isRunning && styles.closed]}>
      <Text
        variant={table.label.length > 3 ? 'badge' : 'bodyStrong'}
        color={isRunning ? 'onTable' : 'textSecondary'}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
      >
        {table.label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 40,
    maxWidth: 68,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.icon,
    backgroundColor: colors.tableGradientEnd,
  },
  closed: { backgroundColor: colors.surfaceRaised },
}));
