import { RATING_LABELS } from '@treadlight/domain/labels';
import type { Rating } from '@treadlight/domain/rating';

import { Chip } from './Chip';
import { RATING_APPEARANCES } from './status-appearance';

export function RatingChip({ rating }: { rating: Rating }) {
  return <Chip label={RATING_LABELS[rating]} {...RATING_APPEARANCES[rating]} />;
}
