import AsyncStorage from '@react-native-async-storage/async-storage';
import { countRemainingScans } from '@treadlight/domain/plan';
import { addDays } from 'date-fns/addDays';

import { fetchInspection } from '@/mobile/src/api/inspections';
import { createVehicle } from '@/mobile/src/api/vehicles';
import { submitDraft } from '@/mobile/src/data/outbox/drafts';
import {
  discardFromOutbox,
  enqueueVehicle,
  moveQueuedInspection,
  setRejection,
} from '@/mobile/src/data/outbox/queue';
import { useUploadState } from '@/mobile/src/data/uploads';
import { useCreateVehicle, useDeleteVehicle, useUpdateVehicle } from '@/mobile/src/data/vehicles';
import { createId } from '@/mobile/src/services/create-id';

import { device, emptyCacheDirectory, listFileUris, relocateContainer } from './stand-ins/device';
import { parseImage } from './stand-ins/images';
import { countRequests, injectFault, network } from './stand-ins/network';
import {
  advanceTime,
  goOffline,
  goOnline,
  launchApp,
  launchWithHook,
  runAction,
  signInAs,
  signInWithVehicle,
  submitInspection,
  submitPhotos,
} from './support/app';

const UPLOAD_ROUTE = 'POST /inspections';
const UPLOADED_IMAGE = { format: 'jpeg', width: 1200, height: 1600 };

async function submitOffline() {
  const { serverAccount, vehicleId } = await signInWithVehicle();
  const app = await launchApp();
  await goOffline();
  const inspectionId = await submitInspection(vehicleId);
  return { app, serverAccount, vehicleId, inspectionId };
}

describe('an upload', () => {
  it('arrives as three JPEG parts', async () => {
    const { serverAccount, vehicleId } = await signInWithVehicle();

    await submitInspection(vehicleId);

    const images = [...serverAccount.photoFilesById.values()].map(parseImage);
    expect(images).toMatchObject([UPLOADED_IMAGE, UPLOADED_IMAGE, UPLOADED_IMAGE]);
  });

  it('arrives whole when it is repeated after a 401', async () => {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    network.api.expireAccessTokens();

    await submitInspection(vehicleId);

    expect(network.requestLog.slice(-3)).toEqual([
      UPLOAD_ROUTE,
      'POST /auth/refresh',
      UPLOAD_ROUTE,
    ]);
    expect(serverAccount.photoFilesById.size).toBe(3);
  });

  it('deletes the local photos once the server has them', async () => {
    const { vehicleId } = await signInWithVehicle();

    await submitInspection(vehicleId);

    expect(listFileUris('/outbox/')).toEqual([]);
  });

  it('uses the last scan once when the response is lost', async () => {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    serverAccount.scansUsed = 2;
    const app = await launchApp();
    injectFault(UPLOAD_ROUTE, 'lost_response');

    const inspectionId = await submitInspection(vehicleId);
    await advanceTime(2_000);

    expect(countRequests(UPLOAD_ROUTE)).toBe(2);
    expect(app.current).toMatchObject({
      inspections: [{ id: inspectionId, status: 'done' }],
      entitlement: { scansUsed: 3, scansPending: 0 },
      queuedCount: 0,
    });
  });

  it.each([429, 503])('is retried with a growing delay after status %d', async (status) => {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    injectFault(UPLOAD_ROUTE, { status });
    injectFault(UPLOAD_ROUTE, { status });

    await submitInspection(vehicleId);
    await advanceTime(3_200);
    expect(countRequests(UPLOAD_ROUTE)).toBe(2);

    await advanceTime(2_500);
    expect(serverAccount.inspections).toHaveLength(1);
  });

  it('is dropped when the accepted inspection has since been deleted', async () => {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    injectFault(UPLOAD_ROUTE, 'lost_response');
    await submitInspection(vehicleId);
    serverAccount.deleteInspection(serverAccount.inspections[0]);

    const app = await launchApp();

    expect(app.current).toMatchObject({ inspections: [], queuedCount: 0 });
  });
});

describe('an offline submission', () => {
  it('appears as uploading in the history and on its vehicle', async () => {
    const { app, inspectionId } = await submitOffline();

    const expectedInspection = { id: inspectionId, status: 'uploading' };
    expect(app.current.inspections).toMatchObject([expectedInspection]);
    expect(app.current.vehicles[0].positions.FL.unfinishedInspection).toMatchObject(
      expectedInspection,
    );
  });

  it('reserves a scan', async () => {
    const { app } = await submitOffline();

    expect(countRemainingScans(app.current.entitlement)).toBe(2);
  });

  it.each([
    ['the system empties the cache directory', emptyCacheDirectory],
    ['an update relocates the container', () => relocateContainer('file:///containers/second')],
  ])('uploads after %s and the app restarts', async (_name, changeStorage) => {
    const { serverAccount, inspectionId } = await submitOffline();

    changeStorage();
    await launchApp();
    await goOnline();

    expect(serverAccount.inspections).toMatchObject([{ id: inspectionId }]);
  });

  it('keeps its capture time when it is sent days later', async () => {
    const { app, serverAccount } = await submitOffline();
    const [{ capturedAt }] = app.current.inspections;

    jest.setSystemTime(addDays(Date.now(), 5));
    await goOnline();

    expect(serverAccount.inspections).toMatchObject([{ capturedAt }]);
  });

  it('deletes its photos when it is discarded', async () => {
    const { inspectionId } = await submitOffline();

    await runAction(() => discardFromOutbox(inspectionId));

    expect(listFileUris('/outbox/')).toEqual([]);
  });

  it('is rejected with the reason when one of its files is missing', async () => {
    const { inspectionId } = await submitOffline();
    device.files.delete(listFileUris('/outbox/')[0]);
    const uploadState = await launchWithHook(() => useUploadState(inspectionId));

    await goOnline();

    expect(uploadState.current).toMatchObject({
      rejection: { detail: 'The tread photo is no longer on this phone.' },
    });
  });

  it('keeps its photos when the outbox cannot be written', async () => {
    const { app, inspectionId } = await submitOffline();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

    await expect(discardFromOutbox(inspectionId)).rejects.toThrow('The disk is full.');

    expect(app.current.queuedCount).toBe(1);
    expect(listFileUris('/outbox/')).toHaveLength(3);
  });

  it('cannot be submitted a second time', async () => {
    const { vehicleId } = await submitOffline();

    await expect(submitDraft({ vehicleId, position: 'FL' })).rejects.toThrow('No draft');
  });
});

describe('a rejected inspection', () => {
  async function submitToLockedPosition() {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    return { serverAccount, vehicleId, inspectionId: await submitInspection(vehicleId, 'RL') };
  }

  it('keeps its photos and is not retried', async () => {
    await submitToLockedPosition();

    await launchApp();

    expect(listFileUris('/outbox/')).toHaveLength(3);
    expect(countRequests(UPLOAD_ROUTE)).toBe(1);
  });

  it('reports the reset date of an exhausted allowance', async () => {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    serverAccount.scansUsed = 3;
    const inspectionId = await submitInspection(vehicleId);

    const uploadState = await launchWithHook(() => useUploadState(inspectionId));

    const { resetsOn } = serverAccount.serialise().entitlement;
    expect(uploadState.current).toMatchObject({
      rejection: { code: 'allowance_exhausted', resetsOn },
    });
  });

  it('does not block later items', async () => {
    const { serverAccount, vehicleId } = await submitToLockedPosition();

    await submitInspection(vehicleId, 'FR');

    expect(serverAccount.inspections).toMatchObject([{ position: 'FR' }]);
  });

  it('reserves no scan', async () => {
    await submitToLockedPosition();

    const app = await launchApp();

    expect(countRemainingScans(app.current.entitlement)).toBe(3);
  });

  it('is sent again on request', async () => {
    const { serverAccount, inspectionId } = await submitToLockedPosition();
    serverAccount.plan = 'premium';

    await runAction(() => setRejection(inspectionId, null));

    expect(serverAccount.inspections).toMatchObject([{ id: inspectionId }]);
  });

  it('is deleted with its vehicle', async () => {
    const { vehicleId } = await submitToLockedPosition();
    const deleteVehicle = await launchWithHook(useDeleteVehicle);

    await runAction(() => deleteVehicle.current.mutateAsync(vehicleId));

    expect(listFileUris('/outbox/')).toEqual([]);
  });
});

describe('a vehicle added offline', () => {
  it('is sent before its inspection', async () => {
    const serverAccount = await signInAs();
    const creation = await launchWithHook(useCreateVehicle);
    await goOffline();
    const vehicle = await runAction(() => creation.current.mutateAsync({ nickname: 'For sale' }));
    await submitInspection(vehicle.id);

    await goOnline();

    expect(serverAccount.vehicles).toMatchObject([{ id: vehicle.id, nickname: 'For sale' }]);
    expect(serverAccount.inspections).toMatchObject([{ vehicleId: vehicle.id }]);
  });

  it('keeps an edit that follows a lost response', async () => {
    const serverAccount = await signInAs();
    const vehicleId = createId();
    await createVehicle({ id: vehicleId, nickname: 'Typo' });
    const update = await launchWithHook(() => useUpdateVehicle(vehicleId));
    await goOffline();
    await runAction(() => enqueueVehicle(vehicleId, { nickname: 'Typo' }));

    await runAction(() => update.current.mutateAsync({ nickname: 'Corrected' }));
    await goOnline();

    expect(serverAccount.vehicles).toMatchObject([{ nickname: 'Corrected' }]);
  });

  describe('beyond the vehicle limit', () => {
    async function submitToRejectedVehicle() {
      const { serverAccount, vehicleId } = await signInWithVehicle();
      await goOffline();
      const queuedVehicle = await enqueueVehicle(createId(), { nickname: 'For sale' });
      const inspectionId = await submitInspection(queuedVehicle.id);
      await goOnline();
      return { serverAccount, existingVehicleId: vehicleId, inspectionId };
    }

    it("holds back its inspection with the vehicle's rejection", async () => {
      const { inspectionId } = await submitToRejectedVehicle();

      const uploadState = await launchWithHook(() => useUploadState(inspectionId));

      expect(uploadState.current).toMatchObject({ rejection: { code: 'vehicle_limit_reached' } });
      expect(countRequests(UPLOAD_ROUTE)).toBe(0);
    });

    it('lets its inspection move to another vehicle', async () => {
      const { serverAccount, existingVehicleId, inspectionId } = await submitToRejectedVehicle();

      await runAction(() => moveQueuedInspection(inspectionId, existingVehicleId));

      expect(serverAccount.inspections).toMatchObject([
        { id: inspectionId, vehicleId: existingVehicleId },
      ]);
    });
  });
});

describe('a retake', () => {
  async function createUnusableInspection() {
    const { serverAccount, vehicleId } = await signInWithVehicle();
    network.api.analyser.setOutcome('unusable_tread');
    const inspection = await fetchInspection(await submitInspection(vehicleId));
    const submitRetake = () =>
      submitPhotos({ vehicleId, position: 'FL', retakenInspection: inspection }, ['tread']);
    return { serverAccount, inspection, submitRetake };
  }

  it('replaces only its own photo', async () => {
    const { serverAccount, inspection, submitRetake } = await createUnusableInspection();

    await submitRetake();

    const [tread, ...otherPhotos] = serverAccount.inspections[0].photos;
    expect(tread.id).not.toBe(inspection.photos[0].id);
    expect(otherPhotos).toEqual(inspection.photos.slice(1));
  });

  it('is not repeated after a lost response', async () => {
    const { inspection, submitRetake } = await createUnusableInspection();
    const retryRoute = `POST /inspections/${inspection.id}/retry`;
    injectFault(retryRoute, 'lost_response');

    await submitRetake();
    const app = await launchApp();

    expect(countRequests(retryRoute)).toBe(1);
    expect(app.current.queuedCount).toBe(0);
  });
});
