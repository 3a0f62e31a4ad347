import { ToastAndroid } from 'react-native';

import { showToast } from '@/mobile/src/services/toast';

it('shows a system toast', () => {
  showToast('Will send when online');

  expect(ToastAndroid.show).toHaveBeenCalledWith(
    'Will send when online',
    ToastAndroid.LONG,
    undefined,
  );
});
