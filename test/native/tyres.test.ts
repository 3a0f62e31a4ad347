import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { formatLocalDay } from '@treadlight/domain/tyres/record-day';

import { injectFault } from './stand-ins/network';
import { goOffline, goOnline, runAction, signInWithVehicle } from './support/app';
import { launchScreens, pressButton } from './support/screens';

jest.mock('@react-native-community/datetimepicker', () => () => null);

async function launchVehicleScreen(getPath: (vehicleId: string) => string) {
  const { serverAccount, vehicleId } = await signInWithVehicle();
  await launchScreens(`/vehicles/${vehicleId}/${getPath(vehicleId)}`);
  return { vehicleId, getServerRecords: () => serverAccount.tyreRecordsByVehicleId.get(vehicleId) };
}

async function launchDepthForm(depth: string) {
  const result = await launchVehicleScreen((vehicleId) => `tyres/${vehicleId}_FL/depth`);
  fireEvent.changeText(screen.getByLabelText('Depth in mm'), depth);
  return result;
}

describe('a depth reading', () => {
  it('is dated with the day from the date picker', async () => {
    const { getServerRecords } = await launchDepthForm('4');

    await pressButton(/^Measured on/);
    const { onChange } = screen.UNSAFE_getByType(DateTimePicker).props;
    await runAction(async () => onChange({ type: 'set' }, new Date(2026, 2, 1)));
    await pressButton('Save');

    expect(formatLocalDay(getServerRecords().depthReadings[0].measuredAt)).toBe('2026-03-01');
  });

  it('saved offline is sent after a restart', async () => {
    const { getServerRecords } = await launchDepthForm('4/32');
    await goOffline();
    await pressButton('Save');

    await launchScreens('/');
    await goOnline();

    expect(getServerRecords().depthReadings).toMatchObject([{ depthMm: 3.18, unit: '32nds' }]);
  });

  it('is stored once when its response is lost', async () => {
    const { vehicleId, getServerRecords } = await launchDepthForm('4');
    injectFault(`POST /vehicles/${vehicleId}/depth-readings`, 'lost_response');

    await pressButton('Save');

    expect(getServerRecords().depthReadings).toHaveLength(1);
  });

  it('rejected from the queue stays on the phone with a notice', async () => {
    const { vehicleId } = await launchDepthForm('2,9');
    injectFault(`POST /vehicles/${vehicleId}/depth-readings`, { status: 403 });
    await goOffline();
    await pressButton('Save');

    await goOnline();
    await launchScreens(`/vehicles/${vehicleId}`);

    expect(screen.getByText(/depth reading.*wasn't sent/)).toBeOnTheScreen();
    expect(screen.getByText(/Measured at 2.9 mm/)).toBeOnTheScreen();
  });
});

describe('a tyre change', () => {
  it('is stored once when Save is repeated after a lost response', async () => {
    const { vehicleId, getServerRecords } = await launchVehicleScreen(() => 'changes/rotation');
    injectFault(`POST /vehicles/${vehicleId}/tyre-changes`, 'lost_response');

    await pressButton('Save');
    await pressButton('Save');

    expect(getServerRecords().changes).toHaveLength(1);
  });

  it('without a position shows an inline error and keeps the typed name', async () => {
    await launchVehicleScreen(() => 'changes/replacement');
    fireEvent.changeText(screen.getByLabelText(/^Name for these tyres/), 'Winter');

    await pressButton('Save');

    expect(screen.getByText('Choose at least one tyre.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Winter')).toBeOnTheScreen();
  });
});

describe('a checklist', () => {
  it('without an answer shows an inline error', async () => {
    await launchVehicleScreen(() => 'checklist');

    await pressButton('Save');

    expect(screen.getByText('Answer at least one item.')).toBeOnTheScreen();
  });
});
