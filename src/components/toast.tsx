import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MOTION_DURATION_MS, radii, sizes, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 76;

const ICONS_BY_TONE = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  warning: 'notifications',
  info: 'information-circle',
} as const;

export interface ToastContent {
  message: string;
  /** `warning` marks an alert from someone else, such as a dealer's request. */
  tone?: keyof typeof ICONS_BY_TONE;
  /** Such as Undo. */
  action?: { label: string; onPress: () => unknown };
}

/** Until this time a plain confirmation waits, so that it does not replace an unread alert. */
let alertReadAt = 0;
let waitingToastTimer: ReturnType<typeof setTimeout> | undefined;

function displayToast(content: ToastContent, visibilityTime: number): void {
  Toast.show({ type: 'message', props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showToast(content: ToastContent): void {
  clearTimeout(waitingToastTimer);
  const delayMs = alertReadAt - Date.now();
  if (content.action || content.tone === 'danger') {
    alertReadAt = content.tone === 'warning' ? Date.now() + SHORT_DURATION_MS : 0;
    displayToast(content, LONG_DURATION_MS);
  } else if (delayMs > 0) {
    waitingToastTimer = setTimeout(() => displayToast(content, SHORT_DURATION_MS), delayMs);
  } else {
    displayToast(content, SHORT_DURATION_MS);
  }
}

export function hideToast(): void {
  clearTimeout(waitingToastTimer);
  alertReadAt = 0;
  Toast.hide();
}

function ToastMessage({ message, tone = 'success', action }: ToastContent): ReactNode {
  const styles = useStyles();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      testID="toast"
      style={[styles.toast, { marginBottom: keyboardHeight }, !action && styles.passThrough]}
    >
      <Icon name={ICONS_BY_TONE[tone]} size={22} color={tone} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} variant="plain" isCompact onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const toast = (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration }}
      type="message"
      avoidKeyboard={false}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
  if (Platform.OS !== 'ios') return toast;
  // iOS presents a sheet above every view of the app, except for this overlay.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.button,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
}));
