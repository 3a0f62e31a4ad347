import { POSITIONS, type Position } from '@treadlight/domain/position';
import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop, type PathProps } from 'react-native-svg';

import { colors, tones, type Tone } from '../../theme';

// The origin is on the car's centre line at the front bumper. Each path is the right half.
const BODY_PATH =
  'M0 0C24 0 42 4 51 15C58 24 61 40 61 60C61 80 59 92 59 110V190C59 205 62 216 62 236C62 256 59 274 52 284C45 294 24 297 0 297';
const GLASS_PATH = 'M0 80C20 80 38 85 48 95C52 130 52 205 45 252C36 264 18 268 0 268';
const ROOF_PATH = 'M0 120C14 120 28 122 38 126C39 160 39 200 36 234C26 238 12 239 0 239';
const PILLARS_PATH = 'M38 126L49 95M38 176H51M36 233L46 251';
const SUNROOF_PATH = 'M0 134H21Q26 134 26 139V161Q26 166 21 166H0';
const CREASES_PATH =
  'M20 12C29 30 35 56 38 79M0 7C8 7 14 7 20 8M0 277C12 277 24 276 33 273M1 218V230';
const MIRROR_PATH = 'M58 103L70 106Q75 108 74 113Q73 116 69 115L58 112Z';
const HEADLIGHT_PATH = 'M27 7C38 9 48 15 53 30C45 24 35 18 27 7Z';
const TAIL_LIGHT_PATH = 'M25 289C36 288 46 284 52 274';
const BEAM_PATH = 'M28 10L6 -38H80L50 22Z';

const TYRE_CENTERS: Record<Position, string> = {
  FL: '-65 60',
  FR: '65 60',
  RL: '-65 236',
  RR: '65 236',
};
const TREAD_PATH = [-17, -8, 1, 10, 19].map((y) => `M-6 ${y}l6 -4l6 4`).join('');

interface CarDrawingProps {
  /** A position without a tone is drawn as a hollow tyre. */
  tyreTones?: Partial<Record<Position, Tone>>;
  dimmedPositions?: readonly Position[];
  /** Points the car to the right instead of up. */
  isHorizontal?: boolean;
}

/** A car seen from above, scaled to fit its parent. */
export function CarDrawing({
  tyreTones = {},
  dimmedPositions = [],
  isHorizontal,
}: CarDrawingProps) {
  const beamId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={isHorizontal ? '-306 -84 344 168' : '-84 -38 168 344'}
    >
      <Defs>
        <LinearGradient id={beamId} x1="0" y1="1" x2="0" y2="0">
          <Stop offset="0" stopColor={colors.brand} stopOpacity={0.7} />
          <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform={`rotate(${isHorizontal ? 90 : 0})`}>
        <Bodywork beamId={beamId} />
        {POSITIONS.map((position) => (
          <G key={position} transform={`translate(${TYRE_CENTERS[position]})`}>
            <Tyre tone={tyreTones[position]} isDimmed={dimmedPositions.includes(position)} />
          </G>
        ))}
      </G>
    </Svg>
  );
}

function Bodywork({ beamId }: { beamId: string }) {
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <MirroredPath d={BEAM_PATH} fill={`url(#${beamId})`} />
      <MirroredPath d={MIRROR_PATH} fill={colors.border} stroke={colors.borderStrong} />
      <MirroredPath
        d={BODY_PATH}
        fill={colors.border}
        stroke={colors.borderStrong}
        strokeWidth={1.5}
      />
      <MirroredPath d={GLASS_PATH} fill={colors.page} />
      <MirroredPath d={PILLARS_PATH} fill="none" stroke={colors.border} strokeWidth={4} />
      <MirroredPath
        d={ROOF_PATH}
        fill={colors.border}
        stroke={colors.borderStrong}
        strokeOpacity={0.6}
      />
      <MirroredPath d={SUNROOF_PATH} fill={colors.surface} />
      <MirroredPath d={CREASES_PATH} fill="none" stroke={colors.borderStrong} strokeOpacity={0.7} />
      <MirroredPath d={HEADLIGHT_PATH} fill={colors.text} />
      <MirroredPath d={TAIL_LIGHT_PATH} fill="none" stroke={colors.brandPressed} strokeWidth={3} />
    </G>
  );
}

/** Draws both halves, overlapping at the centre line so that anti-aliasing leaves no seam. */
function MirroredPath(pathProps: PathProps) {
  return (
    <>
      <Path {...pathProps} transform="translate(-1 0)" />
      <Path {...pathProps} transform="translate(1 0) scale(-1 1)" />
    </>
  );
}

function Tyre({ tone, isDimmed }: { tone: Tone | undefined; isDimmed: boolean }) {
  const hollowColor = isDimmed ? colors.border : colors.textMuted;
  const toneColors = tone && tones[tone];
  return (
    <>
      {toneColors && <Rect x={-18} y={-34} width={36} height={68} rx={14} fill={toneColors.fill} />}
      <Rect
        x={-11}
        y={-27}
        width={22}
        height={54}
        rx={8}
        fill={toneColors ? toneColors.color : colors.page}
        stroke={toneColors ? colors.page : hollowColor}
        strokeWidth={2}
      />
      <Path
        d={TREAD_PATH}
        fill="none"
        stroke={toneColors ? colors.page : colors.border}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
