import type { PhotoStep } from '@treadlight/domain/analysis';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../../theme';
import {
  FRAME_PATH,
  getCirclePath,
  GROOVE_PATHS,
  GROUND_Y,
  SIDEWALL,
  TREAD_PATH,
  VIEW_BOX,
  WHEEL,
} from './geometry';

const CORNER_MARKS_PATH = 'M10 32V10H32M268 10H290V32M290 368V390H268M32 390H10V368';

/** `subject` is the area that the tyre should fill; `guides` mark its features. */
const OUTLINES: Record<PhotoStep, { subject: string; guides: string[] }> = {
  tread: { subject: TREAD_PATH, guides: GROOVE_PATHS },
  sidewall: {
    subject:
      getCirclePath(SIDEWALL, SIDEWALL.tyreRadius) + getCirclePath(SIDEWALL, SIDEWALL.rimRadius),
    guides: [],
  },
  wheel: {
    subject: getCirclePath(WHEEL, WHEEL.tyreRadius),
    guides: [
      getCirclePath(WHEEL, WHEEL.rimRadius),
      getCirclePath(WHEEL, 13.4),
      `M14 ${GROUND_Y + 4}H286`,
    ],
  },
};

/** The viewfinder overlay that shows where the tyre belongs in the frame. */
export function StepOutline({ step }: { step: PhotoStep }) {
  const { subject, guides } = OUTLINES[step];
  return (
    <View
      accessible
      role="img"
      aria-label={`Viewfinder with the ${step} outline`}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={FRAME_PATH + subject} fillRule="evenodd" fill={colors.page} opacity={0.55} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={subject} stroke={colors.brand} strokeWidth={9} opacity={0.22} />
          <Path d={subject} stroke={colors.brand} strokeWidth={2.5} />
          {guides.map((guide) => (
            <Path
              key={guide}
              d={guide}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray="6 8"
              opacity={0.7}
            />
          ))}
          <Path d={CORNER_MARKS_PATH} stroke={colors.text} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}
