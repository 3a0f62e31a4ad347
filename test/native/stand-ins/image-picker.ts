import { createDevicePermissionHook } from './permission-hook';

export const useMediaLibraryPermissions = createDevicePermissionHook('library');

export const launchImageLibraryAsync = jest
  .fn()
  .mockResolvedValue({ canceled: true, assets: null });
