import type { PhotoStep } from '@treadlight/domain/analysis';

import type { GreyImage } from '../grey-image';
import { normalisePoint } from '../wheel/fit-ellipse';
import type { Ellipse, Point, WheelGeometry } from '../wheel/wheel-geometry';
import type { Defect, DefectDetector } from './defect-detector';
import { computePeakScore, findPeakBox, type Box, type DefectMap } from './defect-map';

export interface DefectEvidence {
  step: PhotoStep;
  defect: Defect;
  /** An uncalibrated logit; `DEFECT_GRADES` interprets it. */
  score: number;
  box: Box;
}

/** Wear and bulges show in a tyre's overall shape; hairline cracks need more pixels. */
const OVERVIEW_SIDE_PX = 384;
const DETAIL_SIDE_PX = 768;
const WHEEL_SIDE_PX = 448;

const PEAK_CELL_COUNTS: Record<Defect, number> = { worn: 48, cracked: 48, bulge: 6 };

export async function findCloseUpEvidence(
  { detectDefects }: DefectDetector,
  step: 'tread' | 'sidewall',
  image: GreyImage,
): Promise<DefectEvidence[]> {
  const [overview, detail] = await Promise.all([
    detectDefects(image, OVERVIEW_SIDE_PX),
    detectDefects(image, DETAIL_SIDE_PX),
  ]);
  return [
    summariseMap(step, 'worn', overview.worn),
    summariseMap(step, 'bulge', overview.bulge),
    summariseMap(step, 'cracked', detail.cracked),
  ];
}

export async function findWheelEvidence(
  { detectDefects }: DefectDetector,
  image: GreyImage,
  wheel: WheelGeometry,
): Promise<DefectEvidence[]> {
  const { bulge, cracked } = await detectDefects(image, WHEEL_SIDE_PX);
  return [
    summariseMap('wheel', 'bulge', restrictToSidewall(bulge, wheel)),
    summariseMap('wheel', 'cracked', restrictToSidewall(cracked, wheel)),
  ];
}

function summariseMap(step: PhotoStep, defect: Defect, map: DefectMap): DefectEvidence {
  const score = computePeakScore(map, PEAK_CELL_COUNTS[defect]);
  return { step, defect, score, box: findPeakBox(map) };
}

function restrictToSidewall(map: DefectMap, wheel: WheelGeometry): DefectMap {
  const cells = map.cells.filter(({ column, row }) => {
    const centre = {
      x: ((column + 0.5) / map.columnCount) * wheel.imageWidth,
      y: ((row + 0.5) / map.rowCount) * wheel.imageHeight,
    };
    return isInsideEllipse(centre, wheel.tyre) && !isInsideEllipse(centre, wheel.rim);
  });
  return { ...map, cells };
}

function isInsideEllipse(point: Point, ellipse: Ellipse): boolean {
  const { x, y } = normalisePoint(point, ellipse);
  return Math.hypot(x, y) <= 1;
}
