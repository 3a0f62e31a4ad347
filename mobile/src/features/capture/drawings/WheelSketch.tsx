import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../../theme';
import { getRotation, GROUND_Y, WHEEL } from './geometry';
import { TyreCircle } from './TyreCircle';

const { centerX, centerY, rimRadius } = WHEEL;
const SPOKE_DEGREES = [0, 72, 144, 216, 288];
const BODY_PATH = 'M0 0H300V196A150 150 0 0 0 0 196Z';
const ROAD_PATH = `M0 ${GROUND_Y}H300V400H0Z`;

export function WheelSketch() {
  return (
    <G>
      <Path d={BODY_PATH} fill={colors.borderStrong} />
      <Path d={ROAD_PATH} fill={colors.card} />
      <TyreCircle {...WHEEL} />
      <Circle
        cx={centerX}
        cy={centerY}
        r={rimRadius}
        fill={colors.page}
        stroke={colors.text}
        strokeWidth={10}
      />
      {SPOKE_DEGREES.map((degrees) => (
        <Path
          key={degrees}
          d={`M${centerX - 14} ${centerY}l5 ${-rimRadius}h18l5 ${rimRadius}Z`}
          transform={getRotation(WHEEL, degrees)}
          fill={colors.text}
        />
      ))}
      <Circle
        cx={centerX}
        cy={centerY}
        r={18}
        fill={colors.page}
        stroke={colors.text}
        strokeWidth={16}
      />
    </G>
  );
}
