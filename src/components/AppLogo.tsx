import type { ReactNode } from 'react';
import { Image } from 'react-native';

import appIcon from '../../assets/logo.png';

export function AppLogo({ size = 88 }: { size?: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={appIcon}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
