import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { DividedList } from './DividedList';

export interface Fact {
  label: string;
  value: string;
}

export function FactList({ facts }: { facts: readonly Fact[] }) {
  return (
    <DividedList>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="muted">{label}</AppText>
          <AppText variant="strong" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 10,
  },
  value: { flexShrink: 1 },
});
