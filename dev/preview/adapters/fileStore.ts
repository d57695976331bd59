import {
  DOWNLOAD_TIMEOUT_MS,
  getFileName,
  getParentDirectory,
  isStorableResponse,
} from '../../../src/platform/fileRules';
import type {FileEntry, FileStore} from '../../../src/platform/files';
import {isWithinPath} from '../../fakes/filePaths';

const MODIFIED_AT_HEADER = 'X-Modified-At-Ms';

function openCache(): Promise<Cache> {
  return caches.open('standboard-files');
}

function getCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

async function listPaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(request => decodeURIComponent(getFileName(request.url)));
}

async function findFile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(getCacheKey(path));
}

async function openFile(path: string): Promise<Response> {
  const response = await findFile(path);
  if (!response) {
    throw new Error(`path=${path} does not exist`);
  }
  return response;
}

async function readBlob(path: string): Promise<Blob> {
  return (await openFile(path)).blob();
}

async function readEntry(path: string): Promise<FileEntry> {
  const {headers} = await openFile(path);
  return {
    name: getFileName(path),
    byteCount: Number(headers.get('Content-Length')),
    modifiedAtMs: Number(headers.get(MODIFIED_AT_HEADER)),
  };
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const headers = {
    'Content-Type': blob.type,
    'Content-Length': String(blob.size),
    [MODIFIED_AT_HEADER]: String(Date.now()),
  };
  await (
    await openCache()
  ).put(getCacheKey(path), new Response(blob, {headers}));
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in the browser's Cache Storage, whose writes are atomic and survive a reload. */
export const fileStore: FileStore = {
  async downloadFile(request) {
    const response = await fetch(request.url, {
      headers: request.headers,
      // The HTTP cache would serve files offline that the app never stored.
      cache: 'no-store',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    const blob = await response.blob();
    const metadata = {
      status: response.status,
      mediaType: blob.type,
      byteCount: blob.size,
    };
    const isStored = isStorableResponse(request, metadata);
    if (isStored) {
      await writeBlob(request.path, blob);
    }
    return {...metadata, isStored};
  },

  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
    URL.revokeObjectURL(sourceUri);
  },

  async hasFile(path) {
    return (await findFile(path)) !== undefined;
  },

  async listFiles(directory) {
    const paths = await listPaths();
    return Promise.all(
      paths
        .filter(path => getParentDirectory(path) === directory)
        .map(readEntry),
    );
  },

  async readBase64(path) {
    const dataUrl = await readDataUrl(await readBlob(path));
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },

  async getFileUri(path) {
    return URL.createObjectURL(await readBlob(path));
  },

  async getUploadPart(path, mediaType) {
    return new File([await readBlob(path)], getFileName(path), {
      type: mediaType,
    });
  },

  async getFreeByteCount() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },

  async removePath(rootPath) {
    const cache = await openCache();
    const paths = (await listPaths()).filter(path =>
      isWithinPath(path, rootPath),
    );
    await Promise.all(paths.map(path => cache.delete(getCacheKey(path))));
  },
};
