import { Appearance } from 'react-native';

import { useAppearanceStore } from '../../stores/appearanceStore';

function applyAppearance(): void {
  const { appearance } = useAppearanceStore.getState();
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

/** Makes what the system draws, such as Android's date dialog, follow the app's Appearance setting. */
export function startNativeAppearanceSync(): () => void {
  applyAppearance();
  return useAppearanceStore.subscribe(applyAppearance);
}
