import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../theme';
import { InspectionPhoto, type InspectionPhotoProps } from './InspectionPhoto';
import { getPhotoAspectRatio, listPhotoAnnotations } from './photo-annotations';

/** The uncropped photo at `width`, with the regions of its findings and markings outlined. */
export function AnnotatedPhoto({ width, ...photoProps }: InspectionPhotoProps & { width: number }) {
  const { inspection, step } = photoProps;
  const height = width / getPhotoAspectRatio(inspection, step);
  return (
    <InspectionPhoto {...photoProps} style={{ width, height }}>
      {listPhotoAnnotations(inspection, step).map(({ label, tone, region }) => (
        <View
          key={label}
          role="img"
          aria-label={`Outline of ${label}`}
          aria-hidden={photoProps.variant === 'thumbnail'}
          style={[
            styles.outline,
            {
              left: region.x * width,
              top: region.y * height,
              width: region.width * width,
              height: region.height * height,
              borderColor: tones[tone].color,
            },
          ]}
        />
      ))}
    </InspectionPhoto>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: radii.sm,
    boxShadow: `0 0 0 1px ${colors.scrim}`,
  },
});
