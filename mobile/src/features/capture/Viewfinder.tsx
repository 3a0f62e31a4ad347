import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { PHOTO_ASPECT_RATIO } from './drawings/geometry';

const MIN_HEIGHT = 180;

/** The largest 3:4 frame that fits the remaining space. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(MIN_HEIGHT);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setHeight(Math.min(layout.height, layout.width / PHOTO_ASPECT_RATIO))
      }
      style={styles.container}
    >
      <View style={[styles.frame, { width: height * PHOTO_ASPECT_RATIO, height }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  frame: {
    // Absolute, so that the frame's size does not affect the layout that it is computed from.
    position: 'absolute',
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
