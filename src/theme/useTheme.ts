import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { useAppearanceStore } from '../stores/appearanceStore';

import { COLORS_BY_SCHEME, type Colors } from './colors';

/** One subscription for the app, so that a component which mounts during a change cannot miss it. */
const useSystemSchemeStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemSchemeStore.setState({ colorScheme }));

export function useColorSchemeName(): 'dark' | 'light' {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useSystemSchemeStore((state) => state.colorScheme);
  if (appearance !== 'system') return appearance;
  return systemScheme === 'light' ? 'light' : 'dark';
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useColorSchemeName()];
}

/** Builds a style sheet per theme, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(getStyles(COLORS_BY_SCHEME.dark)),
    light: StyleSheet.create(getStyles(COLORS_BY_SCHEME.light)),
  };
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()];
  };
}
