import type { SummaryStatus } from '@treadlight/domain/tyres/summary/summarise-vehicle';
import type { SummaryLevel } from '@treadlight/domain/tyres/summary/summary-item';

import { RATING_APPEARANCES, type StatusAppearance } from '../../ui/status-appearance';

export const SUMMARY_APPEARANCES: Record<SummaryStatus | SummaryLevel, StatusAppearance> = {
  urgent: RATING_APPEARANCES.seek_professional,
  caution: RATING_APPEARANCES.monitor,
  clear: RATING_APPEARANCES.good,
  info: { tone: 'neutral', icon: 'info' },
  incomplete: { tone: 'neutral', icon: 'pie-chart' },
  unchecked: { tone: 'neutral', icon: 'pie-chart' },
};
