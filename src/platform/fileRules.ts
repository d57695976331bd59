import type {DownloadRequest, DownloadResult} from './files';

export const DOWNLOAD_TIMEOUT_MS = 30_000;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const PHOTO_QUALITY_PERCENT = 80;

export function isStorableResponse(
  request: DownloadRequest,
  response: Pick<DownloadResult, 'status' | 'mediaType'>,
): boolean {
  return (
    response.status === 200 &&
    response.mediaType.startsWith(request.mediaTypePrefix)
  );
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}
