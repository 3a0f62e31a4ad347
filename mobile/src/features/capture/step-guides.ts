import type { PhotoStep } from '@treadlight/domain/analysis';
import type { Position } from '@treadlight/domain/position';

export const STEP_TITLES: Record<PhotoStep, string> = {
  tread: 'Tread face-on',
  sidewall: 'Sidewall with markings',
  wheel: 'Whole wheel',
};

/** What the driver should verify in each photo before using it. */
export const STEP_QUESTIONS: Record<PhotoStep, string> = {
  tread: 'Are all the grooves in focus?',
  sidewall: 'Can you read the size and the DOT code?',
  wheel: 'Is the whole tyre in view, down to the road?',
};

const DISTANCE_TIP = 'Keep at least 20 cm away';

export function listStepTips(step: PhotoStep, position: Position): string[] {
  const isSteered = position === 'FL' || position === 'FR';
  switch (step) {
    case 'tread':
      return [
        'Park safely, handbrake on',
        `${position.endsWith('L') ? 'Left' : 'Right'} side, as seated in the car`,
        isSteered ? 'Turn the steering fully' : 'Crouch behind the tyre',
        DISTANCE_TIP,
      ];
    case 'sidewall':
      return [
        'Get the tyre size in view',
        'Find the DOT code too',
        'Wipe off any mud',
        DISTANCE_TIP,
      ];
    case 'wheel':
      return [
        ...(isSteered ? ['Straighten the steering'] : []),
        'Crouch level with the hub',
        'Fit the tyre in the ring',
        'Show where it meets the road',
      ];
  }
}
