import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { fill, border, text } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="caption" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
