import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyViewProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  /** Actions, rendered at full width below the message. */
  children?: ReactNode;
}

export function EmptyView({ title, message, icon, tone, illustration, children }: EmptyViewProps) {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        {icon ? <IconBadge icon={icon} tone={tone} size={64} /> : illustration}
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="muted" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  title: { paddingTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 300, textAlign: 'center' },
});
