import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../../theme';
import { getRotation, SIDEWALL } from './geometry';
import { SidewallLettering } from './SidewallLettering';
import { TyreCircle } from './TyreCircle';

const { centerX, centerY, tyreRadius, rimRadius } = SIDEWALL;
const SHOULDER_SLOT_DEGREES = [-20, -15, -10, -5, 0, 5, 10, 15, 20];
const SPOKE_DEGREES = [-24, 24];

export function SidewallSketch() {
  return (
    <G>
      <TyreCircle {...SIDEWALL} />
      {SHOULDER_SLOT_DEGREES.map((degrees) => (
        <Path
          key={degrees}
          d={`M${centerX} ${centerY - tyreRadius + 4}v26`}
          transform={getRotation(SIDEWALL, degrees)}
          stroke={colors.page}
          strokeWidth={8}
        />
      ))}
      <SidewallLettering />
      <Circle
        cx={centerX}
        cy={centerY}
        r={rimRadius}
        fill={colors.textMuted}
        stroke={colors.brand}
        strokeWidth={8}
      />
      <Circle cx={centerX} cy={centerY} r={rimRadius - 28} fill={colors.page} />
      {SPOKE_DEGREES.map((degrees) => (
        <Path
          key={degrees}
          d={`M${centerX} ${centerY}v${20 - rimRadius}`}
          transform={getRotation(SIDEWALL, degrees)}
          stroke={colors.textMuted}
          strokeWidth={38}
        />
      ))}
    </G>
  );
}
