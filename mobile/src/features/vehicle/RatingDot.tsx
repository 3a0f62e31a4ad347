import type { Rating } from '@treadlight/domain/rating';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../theme';
import { Icon } from '../../ui/Icon';
import { RATING_APPEARANCES } from '../../ui/status-appearance';

const RATING_DOT_SIZE = 22;

interface RatingDotProps {
  rating: Rating | null;
  /** Adds a red ring, so that a better rating cannot mask a warning. */
  hasUrgentAlert?: boolean;
}

/** A filled dot with the rating's icon, or a hollow ring when `rating` is null. */
export function RatingDot({ rating, hasUrgentAlert }: RatingDotProps) {
  const dotStyle = [styles.dot, hasUrgentAlert && styles.alertRing];
  if (rating === null) return <View style={[dotStyle, styles.hollow]} />;
  const { tone, icon } = RATING_APPEARANCES[rating];
  return (
    <View style={[dotStyle, { backgroundColor: tones[tone].color }]}>
      <Icon name={icon} size={13} color={colors.page} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: RATING_DOT_SIZE,
    height: RATING_DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  alertRing: {
    outlineColor: colors.danger,
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineOffset: 1.5,
  },
  hollow: { borderWidth: 2, borderColor: colors.borderStrong, backgroundColor: colors.card },
});
