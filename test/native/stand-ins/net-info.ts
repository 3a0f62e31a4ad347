import { device } from './device';

type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();

async function refresh() {
  listeners.forEach((listener) => listener({ isConnected: device.isConnected }));
}

export function setConnected(isConnected: boolean) {
  device.isConnected = isConnected;
  return refresh();
}

export default {
  configure: jest.fn(),
  refresh,
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected: device.isConnected });
    return () => listeners.delete(listener);
  },
};
