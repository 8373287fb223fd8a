import { getInitials } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '../theme/colors';
import { radii } from '../theme/layout';

import { Text } from './Text';

function getAvatarColor(name: string): string | undefined {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      <Text
        variant="bodyStrong"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
