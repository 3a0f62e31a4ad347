import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

interface ChipSelectorProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single-choice row that scrolls horizontally when its options overflow. */
export function ChipSelector<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipSelectorProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <ScalePressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText
                variant="label"
                numberOfLines={1}
                color={isSelected ? tones.brand.text : colors.text}
              >
                {option.label}
              </AppText>
            </ScalePressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.sm },
  option: {
    flexGrow: 1,
    maxWidth: 200,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.fill },
});
