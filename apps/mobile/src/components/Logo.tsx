import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme';

/** The first leg of a course: a start triangle that points at a control. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.brand} />
      <G stroke={colors.onFill} strokeWidth={3.5} strokeLinejoin="round" fill="none">
        <Path d="M28 36 23.6 52.4 11.6 40.4Z M28 36 35.5 28.5" />
        <Circle cx={42} cy={22} r={9.5} />
      </G>
    </Svg>
  );
}
