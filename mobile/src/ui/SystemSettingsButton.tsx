import { openSystemSettings } from '../services/system-settings';
import { Button } from './Button';

/** Renders nothing on a platform that has no system settings. */
export function SystemSettingsButton() {
  if (!openSystemSettings) return null;
  return (
    <Button
      role="link"
      label="Open settings"
      icon="settings"
      variant="outline"
      onPress={openSystemSettings}
    />
  );
}
