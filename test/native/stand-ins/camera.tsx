import { Component } from 'react';
import { View } from 'react-native';

import { CAMERA_IMAGE, writeTemporaryImage } from './images';
import { createDevicePermissionHook } from './permission-hook';

export { PermissionStatus } from 'expo-modules-core';

export const useCameraPermissions = createDevicePermissionHook('camera');

export class CameraView extends Component<{ onCameraReady: () => void }> {
  override componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync() {
    return { uri: writeTemporaryImage(CAMERA_IMAGE) };
  }

  override render() {
    return <View testID="camera" {...this.props} />;
  }
}
