import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, radii, sizes, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetProps {
  title: string;
  subtitle?: ReactNode;
  /** Stays above the scrolling content, such as a SearchField. */
  header?: ReactNode;
  children?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** Keeps one height while the content changes, as search results do. */
  isTall?: boolean;
}

/** Returns a function that closes this screen or sheet, and does nothing if it has already closed. */
export function useClose(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const state = navigation.getState();
    if (state?.routes.some((route) => route.key === key)) {
      navigation.dispatch({ type: 'GO_BACK', source: key, target: state.key });
    }
  }, [navigation, key]);
}

/** The content of a route with `SHEET_OPTIONS`. It closes by drag, backdrop, button and Android's back. */
export function Sheet({
  title,
  subtitle,
  header,
  children,
  footer,
  isTall,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeSheet = useClose();
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      const targetOffset = isDismissed ? translationY + ENTRY_OFFSET : 0;
      offset.set(withTiming(targetOffset, { duration: MOTION_DURATION_MS }));
      if (isDismissed) closeSheet();
    });

  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            { paddingBottom: insets.bottom + spacing.md },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <View style={styles.titles}>
                  <Text role="heading" variant="title" numberOfLines={3}>
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="caption" color="textSecondary">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon="close" label="Close" onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          <OfflineBanner />
          {header}
          <SheetScrollView>{children}</SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tallSheet: { height: 640 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  titles: { flex: 1 },
  footer: { gap: spacing.sm },
}));
