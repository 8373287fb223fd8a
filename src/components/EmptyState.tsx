import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/layout';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  /** An icon's name, or a drawing. */
  picture: IconName | Exclude<ReactNode, string>;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills the space that content would, and says what to do next. */
export function EmptyState({
  picture,
  tone = 'success',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {typeof picture === 'string' ? (
          <IconTile icon={picture as IconName} tone={tone} size={76} />
        ) : (
          picture
        )}
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  picture: { marginBottom: spacing.md },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: 20 },
});
