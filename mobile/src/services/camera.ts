import type { Ref } from 'react';

export interface Camera {
  /** Returns the URI of a temporary full-size image. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<Camera>;
  isTorchOn: boolean;
  /** Called once `takePhoto` can succeed. */
  onReady: () => void;
  onError: () => void;
}
