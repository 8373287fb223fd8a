import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Says what a short form is for. It is one row, so that the fields stay above the keyboard. */
export function FormIntroduction({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="success" size={52} />
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  message: { flex: 1 },
});
