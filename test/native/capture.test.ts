import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState, Linking } from 'react-native';

import { formatLongDate } from '@/mobile/src/ui/format-date';

import { device, listFileUris } from './stand-ins/device';
import { launchImageLibraryAsync } from './stand-ins/image-picker';
import { CAMERA_IMAGE, writeTemporaryImage, type ImageDescription } from './stand-ins/images';
import { network } from './stand-ins/network';
import { goOffline, runAction, signInWithVehicle, submitInspection } from './support/app';
import { launchScreens, pressButton, takePhotos } from './support/screens';

let serverAccount;
let vehicleId;

beforeEach(async () => {
  ({ serverAccount, vehicleId } = await signInWithVehicle());
});

function openCapture(position = 'FL') {
  return launchScreens(`/capture?vehicleId=${vehicleId}&position=${position}`);
}

function pickFromLibrary(image: ImageDescription) {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: writeTemporaryImage(image) }] });
  return pressButton('Choose from library');
}

function returnToForeground() {
  return runAction(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('background');
      listener('active');
    }
  });
}

describe('Capture', () => {
  it('opens the result after three photos and Submit', async () => {
    const app = await openCapture();

    await takePhotos(3);
    await pressButton('Submit');

    expect(app.getPathname()).toBe(`/inspections/${serverAccount.inspections[0].id}`);
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(
      Haptics.NotificationFeedbackType.Success,
    );
  });

  it('says "Will send when online" after an offline Submit', async () => {
    await openCapture();
    await goOffline();

    await takePhotos(3);
    await pressButton('Submit');

    expect(screen.getAllByText('Will send when online')[0]).toBeOnTheScreen();
  });

  it('resumes the draft after a restart', async () => {
    await openCapture();
    await takePhotos(2);

    await openCapture();

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  it('replaces only the retaken photo and returns to the review', async () => {
    await openCapture();
    await takePhotos(3);
    const [treadUri, sidewallUri, wheelUri] = listFileUris('/outbox/');

    await pressButton('Retake sidewall photo');
    await takePhotos(1);

    expect(screen.getByText('Review photos')).toBeOnTheScreen();
    expect(listFileUris('/outbox/')).toEqual([
      treadUri,
      wheelUri,
      expect.not.stringContaining(sidewallUri),
    ]);
  });

  it('keeps the first photo and offers the camera when the second cannot be decoded', async () => {
    await openCapture();
    await takePhotos(1);

    await pickFromLibrary({ ...CAMERA_IMAGE, isUndecodable: true });

    expect(screen.getByText("We couldn't use that photo")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(listFileUris('/outbox/')).toHaveLength(1);
  });

  it('gives the reason when a picked photo is too small', async () => {
    await openCapture();

    await pickFromLibrary({ ...CAMERA_IMAGE, width: 1000, height: 799 });

    expect(screen.getByText(/needs at least 800 pixels/)).toBeOnTheScreen();
  });

  it('keeps the torch on for the next step', async () => {
    await openCapture();

    await pressButton('Turn torch on');
    await takePhotos(1);

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  it('is blocked with the reset date when the allowance is exhausted', async () => {
    serverAccount.scansUsed = 3;

    await openCapture();

    const resetDate = formatLongDate(serverAccount.serialise().entitlement.resetsOn);
    expect(screen.getByText(resetDate, { exact: false })).toBeOnTheScreen();
    expect(device.permissions.camera).toBe('undetermined');
  });

  it('is blocked for a locked position', async () => {
    await openCapture('RL');

    expect(screen.getByText('Rear tyres need Premium')).toBeOnTheScreen();
  });
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    device.deniedPrompts.add('camera');
    await openCapture();
  });

  it('links to the system settings', async () => {
    await runAction(async () =>
      fireEvent.press(screen.getByRole('link', { name: 'Open settings' })),
    );

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still accepts a photo from the library', async () => {
    await pickFromLibrary(CAMERA_IMAGE);

    expect(screen.getByRole('button', { name: 'Use photo' })).toBeOnTheScreen();
  });

  it('starts the camera once the permission is granted in the settings', async () => {
    device.permissions.camera = 'granted';

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('with the library permission denied', () => {
  it('offers only the camera', async () => {
    device.deniedPrompts.add('library');
    await openCapture();

    await pressButton('Choose from library');

    expect(screen.queryByRole('button', { name: 'Choose from library' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('a retake', () => {
  async function openResult(outcome: 'unusable_tread' | 'inconclusive') {
    network.api.analyser.setOutcome(outcome);
    await launchScreens(`/inspections/${await submitInspection(vehicleId)}`);
    network.api.analyser.setOutcome('done');
  }

  it('needs only the unusable photo of a failed inspection', async () => {
    await openResult('unusable_tread');

    await pressButton('Retake tread photo');
    await takePhotos(1);
    await pressButton('Submit');

    expect(serverAccount.inspections).toMatchObject([{ overall: 'good' }]);
  });

  it('repeats the advice for a blurred photo beside the viewfinder', async () => {
    await openResult('unusable_tread');

    await pressButton('Retake tread photo');

    expect(screen.getByText('Your last photo')).toBeOnTheScreen();
    expect(screen.getByText(/Move back a little/)).toBeOnTheScreen();
  });

  it('is allowed for an inconclusive inspection that used the last scan', async () => {
    serverAccount.scansUsed = 2;
    await openResult('inconclusive');

    await pressButton('Retake 2 photos');
    await takePhotos(2);
    await pressButton('Submit');

    expect(serverAccount).toMatchObject({ inspections: [{ overall: 'good' }], scansUsed: 3 });
  });
});

describe('the walk round the car', () => {
  const openWalkRound = () => launchScreens(`/walk-round?vehicleId=${vehicleId}`);

  async function submitNextPosition() {
    await pressButton('Take photos');
    await takePhotos(3);
    await pressButton('Submit');
  }

  it('goes clockwise, omits skipped positions and ends on the vehicle', async () => {
    serverAccount.plan = 'premium';
    const app = await openWalkRound();

    await submitNextPosition();
    await pressButton('Skip this tyre');
    await submitNextPosition();
    await pressButton('Skip this tyre');

    expect(serverAccount.inspections.map(({ position }) => position)).toEqual(['FL', 'RR']);
    expect(app.getPathname()).toBe(`/vehicles/${vehicleId}`);
  });

  it('ends when the remaining scans are used', async () => {
    serverAccount.scansUsed = 2;
    const app = await openWalkRound();

    await submitNextPosition();

    expect(app.getPathname()).toBe(`/vehicles/${vehicleId}`);
  });
});
