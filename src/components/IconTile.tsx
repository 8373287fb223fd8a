import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type Tone } from '../theme/colors';
import { radii } from '../theme/layout';
import { useColors } from '../theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square, which leads a row or an empty state. */
export function IconTile({ icon, tone = 'textSecondary', size = 40 }: IconTileProps): ReactNode {
  const backgroundColor = applyOpacity(useColors()[tone], 0.14);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: (radii.icon * size) / 40, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
