import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColours } from '../theme';
import {
  fonts,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  typography,
  type ColourName,
} from '../tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  colour?: ColourName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colours = useColours();
  const isTitle = typography[variant].fontFamily === fonts.serif;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyles[variant], { color: colours[colour], textAlign: align }, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
