import type { Severity } from '@treadlight/domain/analysis';
import type { Rating } from '@treadlight/domain/rating';

import type { Tone } from '../theme';
import type { IconName } from './Icon';

export interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

export interface LabelledStatus extends StatusAppearance {
  label: string;
}

export const RATING_APPEARANCES: Record<Rating, StatusAppearance> = {
  good: { tone: 'success', icon: 'check' },
  monitor: { tone: 'warning', icon: 'eye' },
  seek_professional: { tone: 'danger', icon: 'alert-triangle' },
  inconclusive: { tone: 'neutral', icon: 'help-circle' },
};

export const SEVERITY_APPEARANCES: Record<Severity, StatusAppearance> = {
  none: RATING_APPEARANCES.good,
  minor: { tone: 'neutral', icon: 'info' },
  moderate: RATING_APPEARANCES.monitor,
  severe: RATING_APPEARANCES.seek_professional,
  unknown: RATING_APPEARANCES.inconclusive,
};
