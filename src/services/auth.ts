import type {Schemas} from '../domain/records';
import type {ApiClient} from './client';

export type Credentials = Schemas['TokenResponse'];

export async function requestSignInCode(
  client: ApiClient,
  email: string,
): Promise<void> {
  await client.post('/auth/codes', {email});
}

export async function createToken(
  client: ApiClient,
  request: Schemas['TokenRequest'],
): Promise<Credentials> {
  return (await client.post('/auth/tokens', request)).data;
}

export async function revokeToken(client: ApiClient): Promise<void> {
  await client.delete('/auth/tokens/current');
}

export async function fetchSignInMethods(
  client: ApiClient,
): Promise<Schemas['SignInMethodsResponse']> {
  return (await client.get('/auth/methods')).data;
}

export async function createAppleNonce(client: ApiClient): Promise<string> {
  return (await client.post('/auth/apple/nonces')).data.nonce;
}

export async function createAppleToken(
  client: ApiClient,
  request: Schemas['AppleTokenRequest'],
): Promise<Credentials> {
  return (await client.post('/auth/apple/tokens', request)).data;
}
