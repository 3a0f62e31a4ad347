import type { Position } from './position';

// The top-down car that the app and the PDF report share. The origin is on the car's centre line
// at the front bumper.

/** SVG paths of the car's right half. */
export const CAR_HALF_PATHS = {
  body: 'M0 0C24 0 42 4 51 15C58 24 61 40 61 60C61 80 59 92 59 110V190C59 205 62 216 62 236C62 256 59 274 52 284C45 294 24 297 0 297',
  glass: 'M0 80C20 80 38 85 48 95C52 130 52 205 45 252C36 264 18 268 0 268',
  roof: 'M0 120C14 120 28 122 38 126C39 160 39 200 36 234C26 238 12 239 0 239',
  pillars: 'M38 126L49 95M38 176H51M36 233L46 251',
  sunroof: 'M0 134H21Q26 134 26 139V161Q26 166 21 166H0',
  creases: 'M20 12C29 30 35 56 38 79M0 7C8 7 14 7 20 8M0 277C12 277 24 276 33 273M0 218V230',
  mirror: 'M58 103L70 106Q75 108 74 113Q73 116 69 115L58 112Z',
  headlight: 'M27 7C38 9 48 15 53 30C45 24 35 18 27 7Z',
  tailLight: 'M25 289C36 288 46 284 52 274',
} as const;

export const TYRE_CENTERS: Record<Position, { x: number; y: number }> = {
  FL: { x: -65, y: 60 },
  FR: { x: 65, y: 60 },
  RL: { x: -65, y: 236 },
  RR: { x: 65, y: 236 },
};

/** Relative to a tyre's centre. */
export const TREAD_PATH = [-17, -8, 1, 10, 19].map((y) => `M-6 ${y}l6 -4l6 4`).join('');
