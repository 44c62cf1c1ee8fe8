import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColours, useIsDarkTheme } from '../ui/theme';

/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

interface NavigationRootProps<Params extends ParamListBase> {
  linking?: LinkingOptions<Params>;
  initialState?: InitialState;
}

export function NavigationRoot<Params extends ParamListBase>({
  linking,
  initialState,
  children,
}: PropsWithChildren<NavigationRootProps<Params>>): ReactElement {
  const colours = useColours();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colours.background, card: colours.background },
    }),
    [baseTheme, colours],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} initialState={initialState}>
      {children}
    </NavigationContainer>
  );
}
