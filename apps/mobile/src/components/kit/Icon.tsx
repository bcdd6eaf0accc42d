import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors } from '../../theme';
import type { Ink } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, ink = 'muted' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[ink]} aria-hidden />;
}
