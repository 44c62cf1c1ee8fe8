import { StyleSheet, useColorScheme } from 'react-native';
import { darkColours, lightColours, type Colours } from './tokens';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColours(): Colours {
  return useIsDarkTheme() ? darkColours : lightColours;
}

/** Builds the style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colours: Colours) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColours));
  const darkStyles = StyleSheet.create(createStyles(darkColours));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
