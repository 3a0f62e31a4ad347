import { onlineManager } from '@tanstack/react-query';

/** React Query listens to the browser's events itself, but assumes that the page loads online. */
export function watchDeviceState(): void {
  onlineManager.setOnline(navigator.onLine);
}
