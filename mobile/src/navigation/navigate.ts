import type { PhotoStep } from '@treadlight/domain/analysis';
import type { Position } from '@treadlight/domain/position';
import { router } from 'expo-router';

/** Pops the current screen, or opens the Garage when the stack has no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPlan(): void {
  // From a stack screen, `navigate` would push a second tab navigator.
  if (router.canDismiss()) router.dismissTo('/plan');
  else router.navigate('/plan');
}

export function openCapture(vehicleId: string, position: Position): void {
  router.push({ pathname: '/capture', params: { vehicleId, position } });
}

export function openPhoto(inspectionId: string, step: PhotoStep): void {
  router.push({ pathname: '/inspections/[inspectionId]/photos', params: { inspectionId, step } });
}
