import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'brand', size = 40 }: IconBadgeProps) {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
