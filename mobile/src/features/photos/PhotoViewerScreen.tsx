import { PHOTO_STEPS, photoStepSchema } from '@treadlight/domain/analysis';
import { router, useLocalSearchParams } from 'expo-router';

import { ChipSelector } from '../../ui/ChipSelector';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { InspectionLoader } from '../result/InspectionLoader';
import { PHOTO_STEP_LABELS } from './photo-annotations';
import { ZoomablePhoto } from './ZoomablePhoto';

const STEP_OPTIONS = PHOTO_STEPS.map((step) => ({ value: step, label: PHOTO_STEP_LABELS[step] }));

export function PhotoViewerScreen() {
  const step = photoStepSchema.catch('tread').parse(useLocalSearchParams().step);
  return (
    <InspectionLoader>
      {(inspection) => (
        <Screen
          isScrollable={false}
          topBar={<TopBar backIcon="x" title={`${PHOTO_STEP_LABELS[step]} photo`} />}
          footer={
            <ChipSelector
              label="Photo"
              options={STEP_OPTIONS}
              selectedValue={step}
              onSelect={(selectedStep) => router.setParams({ step: selectedStep })}
            />
          }
        >
          <ZoomablePhoto key={step} inspection={inspection} step={step} />
        </Screen>
      )}
    </InspectionLoader>
  );
}
