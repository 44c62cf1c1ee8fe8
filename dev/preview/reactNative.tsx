// The preview's `react-native`: react-native-web plus the system text size, which a browser lacks.
import type { ComponentType, ReactElement } from 'react';
import type { ScaledSize, TextProps } from 'react-native';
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
