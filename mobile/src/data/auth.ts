import { useMutation } from '@tanstack/react-query';

import { requestCode } from '../api/account';
import { deleteAccountAndSignOut, signIn, signOut } from './session-lifecycle';

export function useRequestCode() {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: signIn });
}

/** Deletes the account's queue, drafts and cache from the device; confirm with the driver first. */
export function useSignOut() {
  return useMutation({ mutationFn: signOut });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: deleteAccountAndSignOut });
}
