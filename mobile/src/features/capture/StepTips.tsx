import type { PhotoStep } from '@treadlight/domain/analysis';
import type { Position } from '@treadlight/domain/position';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { colors, radii, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PHOTO_ASPECT_RATIO, VIEW_BOX } from './drawings/geometry';
import { SidewallSketch } from './drawings/SidewallSketch';
import { TreadSketch } from './drawings/TreadSketch';
import { WheelSketch } from './drawings/WheelSketch';
import { listStepTips } from './step-guides';

const SKETCHES = { tread: TreadSketch, sidewall: SidewallSketch, wheel: WheelSketch };
const SKETCH_WINDOW_HEIGHT_FRACTION = 0.1;

export function StepTips({ step, position }: { step: PhotoStep; position: Position }) {
  const Sketch = SKETCHES[step];
  const sketchHeight = useWindowDimensions().height * SKETCH_WINDOW_HEIGHT_FRACTION;
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={`Like this: a good ${step} photo`}
        style={styles.figure}
      >
        <View style={styles.sketch}>
          <Svg width={sketchHeight * PHOTO_ASPECT_RATIO} height={sketchHeight} viewBox={VIEW_BOX}>
            <Sketch />
          </Svg>
        </View>
        <AppText variant="caption" color={colors.brand}>
          Like this
        </AppText>
      </View>
      <View role="list" aria-label="Tips" style={styles.tips}>
        {listStepTips(step, position).map((tip) => (
          <View key={tip} role="listitem" style={styles.tip}>
            <Icon name="check" size={14} color={colors.brand} />
            <AppText variant="label" color={colors.text} style={styles.tipText}>
              {tip}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.md },
  figure: { alignItems: 'center', gap: 2 },
  sketch: {
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  tips: { flex: 1, justifyContent: 'space-around' },
  tip: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tipText: { flex: 1 },
});
