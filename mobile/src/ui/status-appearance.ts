import type { Severity } from '@treadlight/domain/analysis';
import type { Rating } from '@treadlight/domain/rating';
import { RATING_TONES, SEVERITY_TONES } from '@treadlight/domain/status-tones';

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
  good: { tone: RATING_TONES.good, icon: 'check' },
  monitor: { tone: RATING_TONES.monitor, icon: 'eye' },
  seek_professional: { tone: RATING_TONES.seek_professional, icon: 'alert-triangle' },
  inconclusive: { tone: RATING_TONES.inconclusive, icon: 'help-circle' },
};

export const SEVERITY_APPEARANCES: Record<Severity, StatusAppearance> = {
  none: { tone: SEVERITY_TONES.none, icon: 'check' },
  minor: { tone: SEVERITY_TONES.minor, icon: 'info' },
  moderate: { tone: SEVERITY_TONES.moderate, icon: 'eye' },
  severe: { tone: SEVERITY_TONES.severe, icon: 'alert-triangle' },
  unknown: { tone: SEVERITY_TONES.unknown, icon: 'help-circle' },
};
