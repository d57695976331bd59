import type {DownloadResponse} from './MemoryFileStore';

export const IMAGE_RESPONSE: DownloadResponse = {
  status: 200,
  mediaType: 'image/jpeg',
  base64: 'AAAA',
  byteCount: 1000,
};

export const NOT_FOUND_RESPONSE: DownloadResponse = {
  ...IMAGE_RESPONSE,
  status: 404,
  mediaType: 'application/json',
};

/** Download handlers, by name, after which a tile may still exist. */
export const FAILING_HANDLERS: [string, () => Promise<DownloadResponse>][] = [
  [
    'a network error',
    () => Promise.reject(new Error('Network request failed')),
  ],
  [
    "a captive portal's 200",
    async () => ({...IMAGE_RESPONSE, mediaType: 'text/html'}),
  ],
  [
    "a proxy's 404",
    async () => ({...NOT_FOUND_RESPONSE, mediaType: 'text/html'}),
  ],
  ['a 503', async () => ({...NOT_FOUND_RESPONSE, status: 503})],
];
