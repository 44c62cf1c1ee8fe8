// The preview's `react-native`: react-native-web, adapted where it behaves unlike a phone.
import {
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
} from 'react';
import type { ScaledSize, TextProps, ViewProps } from 'react-native';
import * as web from 'react-native-web';

export * from 'react-native-web';

const fontScale = Number(localStorage.getItem('crosslace-text-scale') ?? 1);

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

function addFontScaling<Props extends ScalingProps>(
  Component: ComponentType<Props>,
): ComponentType<Props> {
  return function ScaledComponent(props: Props): ReactElement {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale ?? Infinity);
    if (scale === 1) {
      return <Component {...props} />;
    }
    const { fontSize, lineHeight } = web.StyleSheet.flatten([props.style]);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Component {...props} style={[props.style, scaledStyle]} />;
  };
}

export const Text = addFontScaling(web.Text);

export const TextInput = Object.assign(addFontScaling(web.TextInput), {
  State: web.TextInput.State,
});

export function useWindowDimensions(): ScaledSize {
  return { ...web.useWindowDimensions(), fontScale };
}

/**
 * react-native-web calls, one timer tick later, the `onLayout` that a view had when it was resized.
 * By then FlashList may have recycled the cell, and the old handler throws for its removed index.
 * A phone calls the current handler, and so does this.
 */
export function View({ onLayout, ...props }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
  }, [onLayout]);
  return <web.View {...props} onLayout={onLayout && (event => currentHandler.current?.(event))} />;
}

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
let isDarkScheme = darkSchemeQuery.matches;
darkSchemeQuery.addEventListener('change', event => (isDarkScheme = event.matches));

function subscribeToScheme(onChange: () => void): () => void {
  darkSchemeQuery.addEventListener('change', onChange);
  return () => darkSchemeQuery.removeEventListener('change', onChange);
}

/** react-native-web's hook can miss a change of scheme that coincides with a render. */
export function useColorScheme(): 'dark' | 'light' {
  return useSyncExternalStore(subscribeToScheme, () => (isDarkScheme ? 'dark' : 'light'));
}
