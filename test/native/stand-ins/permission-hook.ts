import { createPermissionHook } from 'expo-modules-core';

import { getPermission, requestPermission, type PermissionName } from './device';

export function createDevicePermissionHook(name: PermissionName) {
  return createPermissionHook({
    getMethod: () => getPermission(name),
    requestMethod: () => requestPermission(name),
  });
}
