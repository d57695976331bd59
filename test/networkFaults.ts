import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {ApiError} from '../src/services/errors';

/** Returns or throws a response, as an axios adapter does for that `status`. */
export function settleRequest(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  const response = {status, statusText: '', headers: {}, config, data};
  if (status >= 400) {
    throw new AxiosError(`status=${status}`, undefined, config, null, response);
  }
  return response;
}

export function createStaticAdapter(
  status: number,
  data: unknown,
): AxiosAdapter {
  return async config => settleRequest(config, status, data);
}

/** What a device can receive in place of the API's response. */
export const NETWORK_FAULTS = {
  'a timeout': async config => {
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
  },
  'a 503': createStaticAdapter(503, {
    code: 'database_unavailable',
    detail: 'the database is unavailable',
  }),
  "a captive portal's HTML 200": createStaticAdapter(200, '<h1>Log in</h1>'),
  "a captive portal's JSON 200": createStaticAdapter(200, {captive: true}),
  "a proxy's 404": createStaticAdapter(404, '<h1>Not Found</h1>'),
} satisfies Record<string, AxiosAdapter>;

export function buildErrorHandler(status: number, code: string) {
  return () => {
    throw new ApiError(status, code, `code=${code}`);
  };
}
