import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';

import { colors } from '../theme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the enclosing control or adjacent text supplies the name. */
export function Icon({ name, size = 18, color = colors.text }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
