import { act, renderHook } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { useInAppToastMessage } from '@/mobile/src/services/in-app-toast';
import { showToast } from '@/mobile/src/services/toast';

afterEach(() => {
  delete NativeModules.RNSimpleToast;
});

it('shows a native toast', () => {
  const show = jest.fn();
  NativeModules.RNSimpleToast = { getConstants: () => ({ LONG: 3.5 }), show };

  showToast('Will send when online');

  expect(show.mock.calls).toMatchObject([expect.arrayContaining(['Will send when online', 3.5])]);
});

it('shows a temporary in-app toast when the native module is absent', () => {
  const { result } = renderHook(useInAppToastMessage);

  act(() => showToast('Will send when online'));
  expect(result.current).toBe('Will send when online');

  act(() => jest.runOnlyPendingTimers());
  expect(result.current).toBeNull();
});
