import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName | null;
  isActive?: boolean;
  onPress: () => void;
}

/** Looks like a TextField, and opens a picker when tapped. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isActive,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[
          boxStyles.box,
          isActive && boxStyles.focused,
          Boolean(fieldProps.errorMessage) && boxStyles.invalid,
        ]}
      >
        <Text
          color={valueText === null ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16 },
});
