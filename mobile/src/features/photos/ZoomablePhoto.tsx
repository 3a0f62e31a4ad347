import type { PhotoStep, Region } from '@treadlight/domain/analysis';
import type { Inspection } from '@treadlight/domain/inspection';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { spacing, tones } from '../../theme';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { MenuItem } from '../../ui/MenuItem';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { getPhotoAspectRatio, listPhotoAnnotations } from './photo-annotations';

/** The fraction of the viewport that a region fills after `zoomToRegion`. */
const REGION_VIEWPORT_FRACTION = 0.8;
const ZOOM_STEP_FACTOR = 2;

export function ZoomablePhoto({ inspection, step }: { inspection: Inspection; step: PhotoStep }) {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const photoSize = fitContainer(getPhotoAspectRatio(inspection, step), viewportSize);
  const annotations = listPhotoAnnotations(inspection, step);

  const multiplyScale = (factor: number) =>
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);

  const zoomToRegion = ({ x, y, width, height }: Region) => {
    const fillScale = Math.min(
      viewportSize.width / (width * photoSize.width),
      viewportSize.height / (height * photoSize.height),
    );
    zoomRef.current?.zoom(fillScale * REGION_VIEWPORT_FRACTION, {
      x: (x + width / 2) * photoSize.width,
      y: (y + height / 2) * photoSize.height,
    });
  };

  return (
    <>
      <View style={styles.viewport} onLayout={(event) => setViewportSize(event.nativeEvent.layout)}>
        <ResumableZoom ref={zoomRef} extendGestures>
          <AnnotatedPhoto
            inspection={inspection}
            step={step}
            variant="full"
            width={photoSize.width}
          />
        </ResumableZoom>
        <View style={styles.zoomButtons}>
          <IconButton
            icon="zoom-out"
            label="Zoom out"
            onPress={() => multiplyScale(1 / ZOOM_STEP_FACTOR)}
          />
          <IconButton
            icon="zoom-in"
            label="Zoom in"
            onPress={() => multiplyScale(ZOOM_STEP_FACTOR)}
          />
        </View>
      </View>
      <ScrollView style={styles.legend} contentContainerStyle={styles.legendContent}>
        <AppText variant="label">
          {annotations.length > 0
            ? 'Pinch to zoom, or tap an item to see where it is.'
            : 'Pinch to zoom.'}
        </AppText>
        {annotations.map(({ label, description, tone, region }) => (
          <MenuItem
            key={label}
            icon="square"
            iconColor={tones[tone].color}
            label={label}
            description={description}
            onPress={() => zoomToRegion(region)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  zoomButtons: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  legend: { flexGrow: 0, maxHeight: '30%' },
  legendContent: { paddingHorizontal: spacing.page, paddingTop: spacing.md },
});
