import { G, Text } from 'react-native-svg';

import { fonts } from '../../../theme';
import { getRotation, SIDEWALL } from './geometry';

const LINES = [
  { text: '205/55 R16', radius: 326, fontSize: 56, degreesPerCharacter: 4.2 },
  { text: 'DOT 4B08 2324', radius: 258, fontSize: 34, degreesPerCharacter: 3.4 },
];

/** Example markings that follow the curve of the sidewall. */
export function SidewallLettering({ color, opacity }: { color: string; opacity?: number }) {
  return (
    <G fill={color} opacity={opacity}>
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
