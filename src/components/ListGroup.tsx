import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radii } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

import { Card } from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({ children, tone }: { children: ReactNode; tone?: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <Card tone={tone} style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

interface ListGroupItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a ListGroup. */
export function ListGroupItem({ index, itemCount, children }: ListGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
      ]}
    >
      <View style={index > 0 && styles.divider}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { paddingVertical: 0, gap: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  item: {
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
