import { PHOTO_STEPS, photoStepSchema } from '@treadlight/domain/analysis';
import type { Inspection } from '@treadlight/domain/inspection';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { ChipSelector } from '../../ui/ChipSelector';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { InspectionLoader } from '../result/InspectionLoader';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { AnnotationList } from './AnnotationList';
import { getPhotoAspectRatio, listPhotoAnnotations, PHOTO_STEP_LABELS } from './photo-annotations';
import { usePhotoZoom } from './use-photo-zoom';

const STEP_OPTIONS = PHOTO_STEPS.map((step) => ({ value: step, label: PHOTO_STEP_LABELS[step] }));
const ZOOM_FACTOR = 2;

export function PhotoViewerScreen() {
  return (
    <InspectionLoader>{(inspection) => <PhotoViewer inspection={inspection} />}</InspectionLoader>
  );
}

function PhotoViewer({ inspection }: { inspection: Inspection }) {
  const step = photoStepSchema.catch('tread').parse(useLocalSearchParams().step);
  const { zoomRef, multiplyScale, zoomToRegion } = usePhotoZoom();
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const photoSize = fitContainer(getPhotoAspectRatio(inspection, step), viewportSize);

  const zoomButtons = (
    <>
      <IconButton icon="zoom-out" label="Zoom out" onPress={() => multiplyScale(1 / ZOOM_FACTOR)} />
      <IconButton icon="zoom-in" label="Zoom in" onPress={() => multiplyScale(ZOOM_FACTOR)} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar backIcon="x" action={zoomButtons} />}
      footer={
        <ChipSelector
          label="Photo"
          options={STEP_OPTIONS}
          selectedValue={step}
          onSelect={(selectedStep) => router.setParams({ step: selectedStep })}
        />
      }
    >
      <View style={styles.viewport} onLayout={(event) => setViewportSize(event.nativeEvent.layout)}>
        <ResumableZoom key={step} ref={zoomRef} extendGestures>
          <AnnotatedPhoto
            inspection={inspection}
            step={step}
            variant="full"
            width={photoSize.width}
          />
        </ResumableZoom>
      </View>
      <AnnotationList
        annotations={listPhotoAnnotations(inspection, step)}
        onSelectRegion={zoomToRegion}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
