import { Circle } from 'react-native-svg';

import { colors } from '../../../theme';
import type { Center } from './geometry';

export function TyreCircle({ centerX, centerY, tyreRadius }: Center & { tyreRadius: number }) {
  return (
    <Circle
      cx={centerX}
      cy={centerY}
      r={tyreRadius}
      fill={colors.border}
      stroke={colors.brand}
      strokeWidth={8}
    />
  );
}
