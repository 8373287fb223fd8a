import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

import { NameTag, TagText } from './NameTag';

export function DealerMarker({
  name,
  diameter,
}: {
  name: string | null;
  diameter: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={name ? `Dealer, ${name}` : 'No dealer'}
      style={styles.marker}
    >
      <View
        style={[
          styles.dealer,
          !name && styles.missingDealer,
          { width: diameter, height: diameter, borderRadius: diameter * 0.3 },
        ]}
      >
        <Text variant="title" color={name ? 'background' : 'warning'} allowFontScaling={false}>
          D
        </Text>
      </View>
      <NameTag isWide={!name}>
        <TagText color={name ? undefined : 'warning'}>{name ?? 'No dealer'}</TagText>
      </NameTag>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { alignItems: 'center' },
  dealer: {
    borderWidth: 2,
    borderColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textPrimary,
  },
  missingDealer: {
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
}));
