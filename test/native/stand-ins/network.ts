import {
  buildVehicleTyres,
  EMPTY_TYRE_RECORDS,
} from '@treadlight/domain/tyres/build-vehicle-tyres';

import { createFakeApi } from '../../stand-ins/fake-api/fake-api';
import { device } from './device';

/** `lost_response` fails the connection after the API has handled the request. */
type Fault = 'lost_response' | { status: number };

export class ConnectionError extends Error {}

/** Adds the tyre summary route, which the screens call, to the fake API. */
function createApi() {
  const api = createFakeApi();
  api.app.get('/vehicles/:vehicleId/tyres', (context) => {
    const vehicleId = context.req.param('vehicleId');
    const inspections = context.var.account.listInspections({ vehicleId });
    return context.json(buildVehicleTyres(vehicleId, EMPTY_TYRE_RECORDS, inspections));
  });
  return api;
}

function createNetworkState() {
  return {
    api: createApi(),
    /** Each request that left the device, as `METHOD /path`. */
    requestLog: new Array<string>(),
    faults: new Array<{ route: string; fault: Fault }>(),
  };
}

export const network = createNetworkState();

export function resetNetwork() {
  Object.assign(network, createNetworkState());
}

/** Applies `fault` to the next request for `route`, such as `POST /inspections`. */
export function injectFault(route: string, fault: Fault) {
  network.faults.push({ route, fault });
}

export function countRequests(route: string) {
  return network.requestLog.filter((entry) => entry === route).length;
}

export async function sendRequest(request: Request): Promise<Response> {
  if (!device.isConnected) throw new ConnectionError('The network is unreachable.');
  const route = `${request.method} ${new URL(request.url).pathname}`;
  network.requestLog.push(route);

  const injection = network.faults.find((entry) => entry.route === route);
  if (!injection) return network.api.fetch(request);
  network.faults = network.faults.filter((entry) => entry !== injection);
  if (injection.fault !== 'lost_response') return new Response('Proxy error', injection.fault);
  await network.api.fetch(request);
  throw new ConnectionError('The connection was lost.');
}
