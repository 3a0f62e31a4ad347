import { openSystemSettings } from '../../services/system-settings';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { SystemSettingsButton } from '../../ui/SystemSettingsButton';

interface CameraUnavailableViewProps {
  isPermissionDenied: boolean;
  onRetry: () => void;
}

export function CameraUnavailableView({ isPermissionDenied, onRetry }: CameraUnavailableViewProps) {
  if (!isPermissionDenied) {
    return (
      <EmptyView
        icon="camera-off"
        tone="neutral"
        title="The camera didn't start"
        message="Close any other app that is using it, then try again."
      >
        <Button label="Try again" icon="refresh-cw" variant="outline" onPress={onRetry} />
      </EmptyView>
    );
  }

  const instruction = openSystemSettings
    ? "Allow it in your phone's settings."
    : "Allow it in your browser's site settings, then reload.";
  return (
    <EmptyView
      icon="camera-off"
      title="Camera access is off"
      message={`Treadlight needs the camera to photograph your tyre. ${instruction}`}
    >
      <SystemSettingsButton />
    </EmptyView>
  );
}
