import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';

import { device } from './stand-ins/device';
import { tapNotification } from './stand-ins/notifications';
import { runAction, signInWithVehicle } from './support/app';
import { launchScreens } from './support/screens';

let app;
let reminder;
let vehiclePath;

beforeEach(async () => {
  const { vehicleId } = await signInWithVehicle();
  vehiclePath = `/vehicles/${vehicleId}`;
  app = await launchScreens('/settings');
  const notificationSwitch = screen.getByLabelText('Notify me when a check is due');
  await runAction(async () => fireEvent(notificationSwitch, 'valueChange', true));
  [reminder] = device.notifications;
});

describe('tapping a reminder', () => {
  it('opens its vehicle in the running app', async () => {
    await runAction(() => tapNotification(reminder));

    expect(app.getPathname()).toBe(vehiclePath);
  });

  it('opens its vehicle after a cold start', async () => {
    await cleanupAsync();
    await tapNotification(reminder);

    expect((await launchScreens('/')).getPathname()).toBe(vehiclePath);
  });

  it('does not open its vehicle again at the next start', async () => {
    await runAction(() => tapNotification(reminder));

    expect((await launchScreens('/')).getPathname()).toBe('/');
  });
});
