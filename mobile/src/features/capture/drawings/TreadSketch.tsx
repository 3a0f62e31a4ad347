import { G, Path } from 'react-native-svg';

import { colors } from '../../../theme';
import { GROOVE_PATHS, TREAD_PATH } from './geometry';

const BLOCK_ROW_YS = [70, 114, 158, 202, 246, 290, 334];

export function TreadSketch() {
  return (
    <G fill="none" stroke={colors.page}>
      <Path d={TREAD_PATH} fill={colors.borderStrong} />
      {BLOCK_ROW_YS.map((y) => (
        <Path
          key={y}
          d={`M38 ${y + 14}L94 ${y + 6}L150 ${y - 22}L206 ${y + 6}L262 ${y + 14}`}
          strokeWidth={8}
        />
      ))}
      {GROOVE_PATHS.map((groove) => (
        <Path key={groove} d={groove} strokeWidth={14} />
      ))}
      <Path d={TREAD_PATH} stroke={colors.brand} strokeWidth={8} />
    </G>
  );
}
