import type {NetworkMonitor} from '../../../src/platform/device';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const {signal} = controller;
    window.addEventListener('online', () => listener(true), {signal});
    window.addEventListener('offline', () => listener(false), {signal});
    return () => controller.abort();
  },
};
