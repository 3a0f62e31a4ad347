import { describe } from 'vitest';

import { defineAccountCases } from './account-cases';
import { defineInspectionCases } from './inspection-cases';
import { defineResultCases } from './result-cases';
import { createContractTest, startFakeTarget, startRealTarget } from './targets';
import { defineVehicleCases } from './vehicle-cases';

describe.each([
  ['real API', createContractTest(startRealTarget)],
  ['fake API', createContractTest(startFakeTarget)],
])('%s', (_name, test) => {
  defineAccountCases(test);
  defineVehicleCases(test);
  defineInspectionCases(test);
  defineResultCases(test);
});
