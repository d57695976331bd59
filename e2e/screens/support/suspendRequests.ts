import type {Device} from '../../support/Device';

/** Leaves matching requests unanswered. The returned function aborts them and all later ones. */
export async function suspendRequests(device: Device, urlPattern: string) {
  let abortRequests!: () => void;
  const abort = new Promise<void>(resolve => (abortRequests = resolve));
  await device.page.route(urlPattern, async route => {
    await abort;
    await route.abort();
  });
  return abortRequests;
}
