import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useColours } from '../theme';
import type { ColourName } from '../tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decorative: the control that holds it carries the accessible label. */
export function Icon({ name, size = 22, colour = 'text' }: IconProps): ReactElement {
  const colours = useColours();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colours[colour]} />;
}
