import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { applyOpacity } from '../theme/colors';
import { fonts, MAX_FONT_SCALE } from '../theme/typography';
import { useColors, useColorSchemeName } from '../theme/useTheme';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** An IconButton at the field's end. */
  trailing?: ReactNode;
  /** Adds a counter to the label. Longer text can be typed, and is refused by the form's schema. */
  lengthLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  icon,
  trailing,
  lengthLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const visibleLabel = lengthLimit
    ? `${label} · ${inputProps.value?.length ?? 0}/${lengthLimit}`
    : label;
  return (
    <Field label={visibleLabel} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          Boolean(errorMessage) && boxStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          keyboardAppearance={useColorSchemeName()}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          // Android paints the selection as given, and an opaque one would hide the text.
          selectionColor={
            Platform.OS === 'android' ? applyOpacity(colors.accent, 0.35) : colors.accent
          }
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
});
