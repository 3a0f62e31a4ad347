import { G, Text } from 'react-native-svg';

import { colors, fonts } from '../../../theme';
import { getRotation, SIDEWALL } from './geometry';

const LINES = [
  { text: '205/55 R16', radius: 302, fontSize: 56, degreesPerCharacter: 4.4 },
  { text: 'DOT 4B08 2324', radius: 265, fontSize: 34, degreesPerCharacter: 3.4 },
];

/** Example markings that follow the curve of the sidewall. */
export function SidewallLettering() {
  return (
    <G fill={colors.text}>
      {LINES.flatMap(({ text, radius, fontSize, degreesPerCharacter }) =>
        Array.from(text, (character, index) => (
          <Text
            key={`${radius}-${index}`}
            x={SIDEWALL.centerX}
            y={SIDEWALL.centerY - radius}
            transform={getRotation(SIDEWALL, (index - (text.length - 1) / 2) * degreesPerCharacter)}
            textAnchor="middle"
            fontFamily={fonts.display}
            fontSize={fontSize}
          >
            {character}
          </Text>
        )),
      )}
    </G>
  );
}
