import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListCard } from './ListCard';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  chip?: ReactNode;
}

interface RadioListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly RadioOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function RadioList<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={({ pressed }) => [styles.option, pressed && styles.pressed]}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle'}
                size={20}
                color={isSelected ? colors.brand : colors.textMuted}
              />
              <View style={styles.content}>
                <AppText variant="strong">{option.label}</AppText>
                {option.description !== undefined && (
                  <AppText variant="label">{option.description}</AppText>
                )}
                {option.chip}
              </View>
            </Pressable>
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  pressed: { opacity: 0.6 },
  content: { flex: 1, gap: 2 },
});
