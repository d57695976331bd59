import type {Device} from './Device';
import type {TestApi} from './TestApi';

/** Submits the sign-in screen and returns the code that the server sent. */
export async function requestCode(device: Device, api: TestApi, email: string) {
  await device.page.getByLabel('E-mail address').fill(email);
  await device.getButton('Send me a code').click();
  await device.page.getByLabel('6-digit code').waitFor();
  const emails = await api.listEmails(email);
  return emails.at(-1)!.subject.slice(0, 6);
}

/** Pass `displayName` for an address that has no account yet. */
export async function signInWithCode(
  device: Device,
  api: TestApi,
  email: string,
  displayName?: string,
) {
  const code = await requestCode(device, api, email);
  await device.page.getByLabel('6-digit code').fill(code);
  if (displayName) {
    await device.page.getByLabel('Your name').fill(displayName);
    await device.getButton('Continue').click();
  }
}
