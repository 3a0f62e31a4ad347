import { RATING_LABELS } from '@treadlight/domain/labels';
import { POSITION_LABELS, type Position } from '@treadlight/domain/position';
import type { Rating } from '@treadlight/domain/rating';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { AppText, HALF_WIDTH_MAX_FONT_MULTIPLIER } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { RatingDot } from './RatingDot';

interface PositionOptionProps {
  position: Position;
  rating: Rating | null;
  isLocked: boolean;
  onPress: () => void;
}

export function PositionOption({ position, rating, isLocked, onPress }: PositionOptionProps) {
  const ratingLabel = rating ? RATING_LABELS[rating] : 'Not checked';
  return (
    <ScalePressable
      disabled={isLocked}
      onPress={onPress}
      style={[styles.option, isLocked && styles.locked]}
    >
      {isLocked ? (
        <Icon name="lock" size={20} color={colors.borderStrong} />
      ) : (
        <RatingDot rating={rating} />
      )}
      <AppText
        variant="sectionTitle"
        color={isLocked ? colors.textMuted : colors.text}
        style={styles.title}
      >
        {POSITION_LABELS[position]}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={HALF_WIDTH_MAX_FONT_MULTIPLIER}>
        {isLocked ? 'Premium only' : ratingLabel}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  locked: { borderStyle: 'dashed', backgroundColor: colors.transparent },
  title: { paddingTop: spacing.sm },
});
