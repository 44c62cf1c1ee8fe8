import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColours } from '../theme';

const BACK_LACE = 'M12 12L34 24L16 36';
const FRONT_LACE = 'M36 12L14 24L32 36';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const colours = useColours();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={48} height={48} rx={12} fill={colours.logoBackground} />
      <Path d={BACK_LACE} stroke={colours.accent} strokeWidth={4.5} />
      <Path d={FRONT_LACE} stroke={colours.logoBackground} strokeWidth={7.5} />
      <Path d={FRONT_LACE} stroke={colours.logoLace} strokeWidth={4.5} />
    </Svg>
  );
}
