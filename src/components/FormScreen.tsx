import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/layout';
import { useColors } from '../theme/useTheme';

import { Screen, scrollStyles, type ScreenProps } from './Screen';

interface FormScreenProps extends Omit<ScreenProps, 'isWide'> {
  /** Lets a sortable list scroll the form during a drag. */
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A Screen whose focused field and `footer` stay above the keyboard. */
export function FormScreen({
  header,
  children,
  footer,
  scrollViewRef,
}: FormScreenProps): ReactNode {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={scrollStyles.view}
        contentContainerStyle={scrollStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
