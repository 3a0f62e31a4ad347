import { randomUUID } from 'node:crypto';

import { accountSchema } from '@treadlight/domain/account';
import { tokenPairSchema } from '@treadlight/domain/auth';
import { vehicleSchema } from '@treadlight/domain/vehicle';
import { secondsInYear } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';

import { buildForm, createApiClient, getSuccessBody, type ApiClient } from '../api-client';
import type { MailInbox } from '../mail-inbox';
import { readSamplePhotos } from '../sample-photos';
import type { SandboxStore } from '../sandbox-store';
import { requestSignInCode } from '../sign-in-code';
import { DEMO_EMAIL, DEMO_VEHICLES, type DemoVehicle } from './demo-garage';

interface SeedOptions {
  apiUrl: string;
  inbox: MailInbox;
  store: SandboxStore;
}

/** Fills a new demo account through the public API, so that every result comes from the worker. */
export async function seedDemoAccount({ apiUrl, inbox, store }: SeedOptions): Promise<void> {
  const client = await signInAsDemoUser(apiUrl, inbox);
  const { user } = accountSchema.parse(getSuccessBody(await client.get('/me')));
  const isSeeded = user.disclaimerAcceptedAt !== null;
  if (isSeeded) return;

  console.log(`Filling the garage of ${DEMO_EMAIL}…`);
  const receipt = await store.signReceipt(user.id, secondsInYear);
  getSuccessBody(await client.post('/me/disclaimer'));
  getSuccessBody(await client.put('/me/entitlement', { receipt }));
  for (const demoVehicle of DEMO_VEHICLES) await seedVehicle(client, demoVehicle);
}

async function signInAsDemoUser(apiUrl: string, inbox: MailInbox): Promise<ApiClient> {
  const code = await requestSignInCode({ url: apiUrl, inbox }, DEMO_EMAIL);
  const response = await createApiClient(apiUrl).post('/auth/verify', { email: DEMO_EMAIL, code });
  return createApiClient(apiUrl, tokenPairSchema.parse(getSuccessBody(response)).accessToken);
}

async function seedVehicle(client: ApiClient, demoVehicle: DemoVehicle): Promise<void> {
  const response = await client.post('/vehicles', demoVehicle.fields);
  const vehicleId = vehicleSchema.parse(getSuccessBody(response)).id;

  for (const { position, sampleName, ageDays } of demoVehicle.inspections) {
    const fields = { id: randomUUID(), vehicleId, position, capturedAt: getPastTimestamp(ageDays) };
    const form = buildForm({ ...fields, ...(await readSamplePhotos(sampleName)) });
    getSuccessBody(await client.post('/inspections', form));
  }
  for (const { position, depthMm, ageDays } of demoVehicle.depthReadings) {
    const reading = { position, depth: depthMm, measuredAt: getPastTimestamp(ageDays) };
    getSuccessBody(await client.post(`/vehicles/${vehicleId}/depth-readings`, reading));
  }
}

function getPastTimestamp(ageDays: number): string {
  return subDays(new Date(), ageDays).toISOString();
}
