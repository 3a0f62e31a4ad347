import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

/** Stacks its children with a hairline between them. The first child must not be conditional. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.map(
        children,
        (child, index) => child && <View style={index > 0 && styles.divided}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
});
