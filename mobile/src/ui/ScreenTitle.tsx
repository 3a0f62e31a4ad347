import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

const MAX_LARGE_TITLE_LENGTH = 28;

interface ScreenTitleProps {
  overline: string;
  title: string;
  description?: string;
}

export function ScreenTitle({ overline, title, description }: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      <AppText variant="overline">{overline}</AppText>
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'title'}
      >
        {title}
      </AppText>
      {description ? <AppText variant="muted">{description}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
