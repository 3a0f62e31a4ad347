import { MARKING_FIELDS } from '@treadlight/domain/analysis';
import fc from 'fast-check';
import { expect } from 'vitest';

import type { ApiResponse } from '@/dev/api-client';

import { MINIMAL_JPEG } from '../support/test-photos';
import { createBackendTest } from './fixtures';
import { formatPartHeader, MULTIPART_BOUNDARY, openRawUpload } from './raw-request';

const test = createBackendTest({ hasStubWorker: false });

const SEED = 20270108;

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 50 }),
  fc.string({
    unit: fc.constantFrom(
      '\0',
      '\ud800',
      '\u200b',
      'ß',
      'ﬃ',
      '😀',
      '\r\n',
      "'",
      '\\',
      '%',
      'a',
      '1',
      ' ',
    ),
    maxLength: 45,
  }),
);
const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: textArbitrary },
  fc.double(),
  fc.integer({ min: 1940, max: 2040 }),
  fc.jsonValue(),
);
const timestampArbitrary = fc.oneof(
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999-23:59',
    '2025-02-30T00:00:00Z',
  ),
  fc
    .integer({ min: 1, max: 120 })
    .map((digitCount) => `2025-01-01T00:00:00.${'9'.repeat(digitCount)}Z`),
);

function createObjectArbitrary(fieldNames: readonly string[]) {
  return fc.dictionary(fc.constantFrom(...fieldNames), valueArbitrary, { maxKeys: 2 });
}

async function assertNoServerError<Input>(
  arbitrary: fc.Arbitrary<Input>,
  sendRequest: (input: Input) => Promise<ApiResponse>,
) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    expect((await sendRequest(input)).status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
}

test.for([
  ['POST', '/auth/code', { email: 'sam@example.com' }],
  ['POST', '/auth/verify', { email: 'sam@example.com', code: '123456' }],
  ['POST', '/auth/refresh', { refreshToken: 'a.b.c' }],
  ['POST', '/auth/sign-out', { refreshToken: 'a.b.c' }],
  ['PUT', '/me/entitlement', { receipt: 'a.b.c' }],
  ['POST', '/vehicles', { id: undefined, nickname: 'Van' }],
] as const)(
  '%s %s gives no 5xx for arbitrary JSON',
  async ([method, path, validBody], { user }) => {
    const mutatedBodyArbitrary = createObjectArbitrary(Object.keys(validBody)).map((fields) => ({
      ...validBody,
      ...fields,
    }));
    await assertNoServerError(fc.oneof(mutatedBodyArbitrary, fc.jsonValue()), (body) =>
      user.sendRequest(method, path, body),
    );
  },
);

test('a vehicle patch gives no 5xx for arbitrary fields', async ({ user, vehicle }) => {
  const patchArbitrary = createObjectArbitrary([
    'nickname',
    'make',
    'model',
    'year',
    'registration',
    'userId',
  ]);
  await assertNoServerError(patchArbitrary, (patch) =>
    user.patch(`/vehicles/${vehicle.id}`, patch),
  );
});

test('an inspection patch gives no 5xx for arbitrary notes and markings', async ({
  user,
  vehicle,
}) => {
  const { body: inspection } = await user.submitInspection(vehicle.id);
  const patchArbitrary = fc.oneof(
    createObjectArbitrary(['notes', 'markings']),
    fc.record({ markings: createObjectArbitrary(MARKING_FIELDS) }),
  );
  await assertNoServerError(patchArbitrary, (patch) =>
    user.patch(`/inspections/${inspection.id}`, patch),
  );
});

test('the history list gives no 5xx for arbitrary query parameters', async ({ user }) => {
  const cursorArbitrary = fc
    .tuple(timestampArbitrary, fc.uuid())
    .map((values) => Buffer.from(values.join(' ')).toString('base64url'));
  const queryArbitrary = fc.oneof(
    fc.dictionary(fc.constantFrom('vehicleId', 'position', 'cursor'), textArbitrary),
    fc.record({ cursor: cursorArbitrary }),
  );
  await assertNoServerError(queryArbitrary, (query) =>
    user.get(`/inspections?${new URLSearchParams(query)}`),
  );
});

test('an arbitrary path id gives no 5xx', async ({ user }) => {
  const segmentArbitrary = fc.string({
    unit: fc.constantFrom('%', '%00', '%ff', '%2f', 'a', '-', '.'),
    minLength: 1,
  });
  await assertNoServerError(segmentArbitrary, (segment) => user.get(`/vehicles/${segment}`));
});

test('a submission gives no 5xx for arbitrary fields and corrupted photos', async ({
  user,
  vehicle,
}) => {
  const corruptJpegArbitrary = fc
    .tuple(fc.nat({ max: 300 }), fc.nat({ max: 255 }))
    .map(([index, byte]) => Buffer.from(MINIMAL_JPEG.with(index, byte)));
  const partsArbitrary = fc.oneof(
    fc.dictionary(fc.constantFrom('id', 'vehicleId', 'position', '__proto__'), textArbitrary),
    fc.record({ capturedAt: timestampArbitrary }),
    fc.record({ tread: corruptJpegArbitrary }),
  );
  await assertNoServerError(partsArbitrary, async (parts) => {
    const response = await user.submitInspection(vehicle.id, parts);
    // Frees the reserved scan, so that later runs get past the allowance check.
    if (response.status === 201) await user.delete(`/inspections/${response.body.id}`);
    return response;
  });
});

test('a submission gives no 5xx for arbitrary multipart framing', async ({ backend, user }) => {
  const fragmentArbitrary = fc.constantFrom(
    formatPartHeader('tread'),
    formatPartHeader('id'),
    `--${MULTIPART_BOUNDARY}`,
    '--',
    '\r\n',
    'data',
  );
  await assertNoServerError(fc.string({ unit: fragmentArbitrary }), (body) => {
    const upload = openRawUpload(`${backend.url}/inspections`, user.accessToken);
    upload.request.end(body);
    return upload.readResponse();
  });
});
