/** The `/dev` routes, which only the development server has. */

import type {Role, User} from '../../src/domain/records';
import type {Adapters} from '../../src/platform/adapters';
import type {PushData} from '../../src/platform/notifications';
import {createApiClient, type ApiClient} from '../../src/services/client';
import {startSession} from '../../src/store/sessionStore';

interface TestLogin {
  displayName: string | null;
  email: string;
  role: Role | null;
}

interface RecordedEmail {
  recipient: string;
  subject: string;
  body: string;
}

export interface RecordedPush {
  /** Null for a silent push. */
  title: string | null;
  message: string | null;
  data: PushData;
}

function createDevClient({apiUrl}: Adapters): ApiClient {
  return createApiClient({baseUrl: `${apiUrl}/dev`});
}

export async function listTestLogins(adapters: Adapters): Promise<TestLogin[]> {
  return (await createDevClient(adapters).get('/logins')).data;
}

export async function listEmails(adapters: Adapters): Promise<RecordedEmail[]> {
  return (await createDevClient(adapters).get('/emails')).data;
}

export async function listPushes(
  adapters: Adapters,
  token: string,
): Promise<RecordedPush[]> {
  return (await createDevClient(adapters).get('/pushes', {params: {token}}))
    .data;
}

export async function signInWithTestLogin(
  adapters: Adapters,
  email: string,
): Promise<User> {
  const {data: credentials} = await createDevClient(adapters).post('/tokens', {
    email,
  });
  await startSession(adapters, credentials);
  return credentials.user;
}
