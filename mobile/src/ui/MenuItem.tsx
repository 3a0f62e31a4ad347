import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MenuItemProps {
  icon: IconName;
  iconColor?: string;
  label: string;
  description?: string;
  trailingIcon?: IconName;
  role?: 'button' | 'link';
  onPress: () => void;
}

/** A row for `ListCard`. */
export function MenuItem({
  icon,
  iconColor = colors.brand,
  label,
  description,
  trailingIcon = 'chevron-right',
  role = 'button',
  onPress,
}: MenuItemProps) {
  return (
    <Pressable
      role={role}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <AppText variant="strong">{label}</AppText>
        {description !== undefined && <AppText variant="label">{description}</AppText>}
      </View>
      <Icon name={trailingIcon} color={colors.textMuted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: 0.6 },
  content: { flex: 1 },
});
