import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import {z} from 'zod';
import {ApiError, ConnectionError, hasErrorCode} from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

const errorBodySchema = z.object({code: z.string(), detail: z.string()});

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onUnauthorized?(): void;
}

function requireJsonBody(response: AxiosResponse): AxiosResponse {
  if (response.status !== 204 && typeof response.data !== 'object') {
    throw new ConnectionError(
      `status=${response.status} response has no JSON body`,
    );
  }
  return response;
}

function convertError({response, message}: AxiosError): Error {
  const body = errorBodySchema.safeParse(response?.data).data;
  return response && body
    ? new ApiError(response.status, body.code, body.detail)
    : new ConnectionError(message, response !== undefined);
}

/** Creates a client whose requests reject with `ApiError` or `ConnectionError`. */
export function createApiClient({
  baseUrl,
  token,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  client.interceptors.response.use(
    requireJsonBody,
    (axiosError: AxiosError) => {
      const error = convertError(axiosError);
      if (hasErrorCode(error, 'unauthorized')) {
        onUnauthorized?.();
      }
      throw error;
    },
  );
  return client;
}

/** Builds the URL and headers for a download that bypasses axios. */
export function buildAuthorizedRequest(
  client: ApiClient,
  path: string,
): {url: string; headers: Record<string, string>} {
  return {
    url: client.getUri({url: path}),
    headers: {Authorization: String(client.defaults.headers.Authorization)},
  };
}
