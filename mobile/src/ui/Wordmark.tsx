import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import markImage from '../../assets/mark.png';
import { colors, fonts, spacing } from '../theme';

export function Wordmark() {
  return (
    <View accessible role="img" aria-label="Treadlight" style={styles.wordmark}>
      <Image source={markImage} accessibilityLabel="" style={styles.mark} />
      <View>
        <Text allowFontScaling={false} style={styles.word}>
          TREAD
        </Text>
        <Text allowFontScaling={false} style={[styles.word, styles.secondWord]}>
          LIGHT
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  mark: { width: 42, height: 42, marginLeft: -6 },
  word: {
    fontFamily: fonts.display,
    fontSize: 22,
    lineHeight: 26,
    letterSpacing: 0.5,
    color: colors.text,
  },
  secondWord: { marginTop: -6, color: colors.brand },
});
