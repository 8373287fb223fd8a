import { StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from '../stores/appearanceStore';

import { COLORS_BY_SCHEME, type Colors } from './colors';

export function useColorSchemeName(): 'dark' | 'light' {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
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
