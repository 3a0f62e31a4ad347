import { focusManager } from '@tanstack/react-query';
import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useMediaLibraryPermissions } from 'expo-image-picker';
import { useEffect } from 'react';

export interface CapturePermissions {
  isCameraGranted: boolean;
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  /** Resolves with true when access is granted. */
  requestLibraryAccess: () => Promise<boolean>;
}

/** Requests the camera permission on mount. */
export function useCapturePermissions(): CapturePermissions {
  const [cameraPermission, , refreshCameraPermission] = useCameraPermissions({ request: true });
  const [libraryPermission, requestLibraryPermission, refreshLibraryPermission] =
    useMediaLibraryPermissions();

  // The driver may return from the system settings with different permissions.
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void Promise.all([refreshCameraPermission(), refreshLibraryPermission()]);
      }),
    [refreshCameraPermission, refreshLibraryPermission],
  );

  return {
    isCameraGranted: cameraPermission?.granted === true,
    isCameraDenied: cameraPermission?.granted === false,
    isLibraryDenied: libraryPermission?.status === PermissionStatus.DENIED,
    requestLibraryAccess: async () => (await requestLibraryPermission()).granted,
  };
}
