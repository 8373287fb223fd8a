import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/layout';

interface InsightCardProps {
  title: string;
  caption?: string;
  /** Replaces the content when there is nothing to show. */
  emptyMessage?: string | false;
  children: ReactNode;
}

export function InsightCard({
  title,
  caption,
  emptyMessage,
  children,
}: InsightCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
        {!emptyMessage && caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {emptyMessage ? <Text color="textSecondary">{emptyMessage}</Text> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
