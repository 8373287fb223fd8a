import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radii, spacing } from '../theme/layout';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  /** Nothing is rendered for null, so a command's `errorMessage` can be passed as it is. */
  message: string | null;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline refusal, warning or explanation. */
export function Notice({ message, title, tone = 'danger', icon }: NoticeProps): ReactNode {
  useEffect(() => {
    // VoiceOver has no live regions.
    if (message !== null && tone === 'danger' && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  if (message === null) return null;
  const defaultIcon =
    tone === 'danger' || tone === 'warning' ? 'alert-circle' : 'information-circle';
  return (
    <Card tone={tone} style={styles.notice}>
      <Icon name={icon ?? defaultIcon} size={22} color={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant={title ? 'caption' : 'body'} color={title ? 'textSecondary' : 'textPrimary'}>
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
