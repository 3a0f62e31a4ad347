import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface LabelledFieldProps {
  /** Visual only; the control in `children` supplies its own accessible name. */
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

export function LabelledField({ label, errorMessage, children }: LabelledFieldProps) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      {/* Above the control, where neither the keyboard nor the footer can cover it. */}
      <FieldError message={errorMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
