import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';
import { useTheme } from './useTheme';

/** Returns a hook that gives the style sheet of `defineStyles(colors)` for the current theme. */
export function createThemedStyles(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
