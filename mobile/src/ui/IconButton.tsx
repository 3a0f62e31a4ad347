import { StyleSheet } from 'react-native';

import { colors, radii, sizes, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isActive, isDisabled }: IconButtonProps) {
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.active, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color={isActive ? colors.brand : colors.text} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: tones.brand.border, backgroundColor: tones.brand.fill },
  disabled: { opacity: 0.45 },
});
