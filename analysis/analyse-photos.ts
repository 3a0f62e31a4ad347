import { EMPTY_MARKING_VALUES, type AnalysisResult } from '@treadlight/domain/analysis';

import { assessCondition } from './assess-condition';
import { examinePhotos, type EncodedPhotos } from './examine-photos';
import type { AnalysisStages } from './stages';

export async function analysePhotos(
  stages: AnalysisStages,
  encodedPhotos: EncodedPhotos,
): Promise<AnalysisResult> {
  const photos = await examinePhotos(stages, encodedPhotos);
  const findings = assessCondition(photos);
  const qualityNotes = photos.flatMap(({ step, issues }) =>
    issues.map(({ code, message }) => ({ step, code, message })),
  );

  const letteredPhotos = photos.filter((photo) => photo.step !== 'tread');
  if (letteredPhotos.length === 0) {
    return { findings, markings: { ...EMPTY_MARKING_VALUES, regions: {} }, qualityNotes };
  }
  const { markings, finding } = await stages.readMarkings(
    letteredPhotos.filter((photo) => photo.isTyreVisible),
  );
  return { findings: [...findings, finding], markings, qualityNotes };
}
