/** Every capture drawing uses this 3:4 coordinate system. */
export const VIEW_BOX = '0 0 300 400';
export const PHOTO_ASPECT_RATIO = 3 / 4;
export const FRAME_PATH = 'M0 0H300V400H0Z';

export const TREAD_PATH =
  'M84 22H216Q250 22 255 62Q268 200 255 338Q250 378 216 378H84Q50 378 45 338Q32 200 45 62Q50 22 84 22Z';

/** The circumferential grooves, which bow with the tyre's profile. */
export const GROOVE_PATHS = ['M98 23Q88 200 98 377', 'M150 23V377', 'M202 23Q212 200 202 377'];

/** The sidewall view shows the top of a wheel whose centre lies below the frame. */
export const SIDEWALL = { centerX: 150, centerY: 490, tyreRadius: 382, rimRadius: 250 };

export const WHEEL = { centerX: 150, centerY: 196, tyreRadius: 126, rimRadius: 82 };
export const GROUND_Y = WHEEL.centerY + WHEEL.tyreRadius;

export interface Center {
  centerX: number;
  centerY: number;
}

/** Returns the upper half of a circle, drawn from left to right. */
export function getArcPath({ centerX, centerY }: Center, radius: number): string {
  return `M${centerX - radius} ${centerY}a${radius} ${radius} 0 0 1 ${2 * radius} 0`;
}

export function getCirclePath(center: Center, radius: number): string {
  return `${getArcPath(center, radius)}a${radius} ${radius} 0 0 1 ${-2 * radius} 0Z`;
}

export function getRotation({ centerX, centerY }: Center, degrees: number): string {
  return `rotate(${degrees} ${centerX} ${centerY})`;
}
