import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

import { Text } from './Text';

export interface FieldProps {
  label?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  errorMessage?: string | null;
}

/** Puts a label above a control, and its error or hint under it. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

/** The outlined box that text and picker fields share. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
