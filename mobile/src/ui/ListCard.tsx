import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { DividedList } from './DividedList';

/** A card for rows that have their own vertical padding, such as `MenuItem` and `FactList`. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
