import { create } from 'zustand';

const TOAST_DURATION_MS = 3_500;

const useToastStore = create<{ message: string | null }>(() => ({ message: null }));
let dismissalTimer: ReturnType<typeof setTimeout> | undefined;

export function showInAppToast(message: string): void {
  clearTimeout(dismissalTimer);
  useToastStore.setState({ message });
  dismissalTimer = setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
}

export function useInAppToastMessage(): string | null {
  return useToastStore((state) => state.message);
}
