import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { useColours, useIsDarkTheme } from '../ui/theme';

/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

interface NavigationRootProps<Params extends ParamListBase> {
  linking?: LinkingOptions<Params>;
  initialState?: InitialState;
  ref?: Ref<NavigationContainerRef<Params>>;
}

export function NavigationRoot<Params extends ParamListBase>({
  children,
  ...containerProps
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
    <NavigationContainer theme={theme} {...containerProps}>
      {children}
    </NavigationContainer>
  );
}
