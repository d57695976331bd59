import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  type DownloadResultT,
  type MkdirOptionsT,
} from '@dr.pogodin/react-native-fs';
import {v4 as generateUuid} from 'uuid';
import {
  DOWNLOAD_TIMEOUT_MS,
  getFileName,
  getParentDirectory,
  isStorableResponse,
} from '../fileRules';
import type {DownloadRequest, FileStore} from '../files';

// On Android a move out of the caches directory can be a copy, which is not atomic.
const PARTIAL_DOWNLOADS_DIRECTORY = 'partial-downloads';
// Apple requires that files which can be downloaded again stay out of iCloud backups.
const EXCLUDED_FROM_BACKUP = {NSURLIsExcludedFromBackupKey: true};

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

function hasPath(path: string): Promise<boolean> {
  return exists(resolvePath(path));
}

async function getFileUri(path: string): Promise<string> {
  if (!(await hasPath(path))) {
    throw new Error(`path=${path} does not exist`);
  }
  const segments = resolvePath(path).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

async function removePath(path: string): Promise<void> {
  if (await hasPath(path)) {
    await unlink(resolvePath(path));
  }
}

async function replaceFile(
  absoluteSourcePath: string,
  path: string,
  directoryOptions?: MkdirOptionsT,
): Promise<void> {
  await mkdir(resolvePath(getParentDirectory(path)), directoryOptions);
  // iOS refuses to move onto an existing file.
  await removePath(path);
  await moveFile(absoluteSourcePath, resolvePath(path));
}

function downloadToPath(
  {url, headers}: DownloadRequest,
  path: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: resolvePath(path),
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS an interrupted download that could be resumed never settles its promise.
      resumable: () =>
        reject(new Error(`Download of url=${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });
}

function getMediaType({headers = {}}: DownloadResultT): string {
  const name = Object.keys(headers).find(
    key => key.toLowerCase() === 'content-type',
  );
  return name ? headers[name].toLowerCase() : '';
}

/** Removes the files of downloads that a crash interrupted. Call it before the first download. */
export function removePartialDownloads(): Promise<void> {
  return removePath(PARTIAL_DOWNLOADS_DIRECTORY);
}

export const fileStore: FileStore = {
  hasFile: hasPath,
  getFileUri,
  removePath,

  async downloadFile(request) {
    const partialPath = `${PARTIAL_DOWNLOADS_DIRECTORY}/${generateUuid()}`;
    await mkdir(resolvePath(PARTIAL_DOWNLOADS_DIRECTORY), EXCLUDED_FROM_BACKUP);
    try {
      const response = await downloadToPath(request, partialPath);
      const status = response.statusCode;
      const mediaType = getMediaType(response);
      const isStored = isStorableResponse(request, {status, mediaType});
      if (isStored) {
        await replaceFile(
          resolvePath(partialPath),
          request.path,
          EXCLUDED_FROM_BACKUP,
        );
      }
      return {
        isStored,
        status,
        mediaType,
        byteCount: response.bytesWritten ?? 0,
      };
    } finally {
      await removePath(partialPath);
    }
  },

  importFile(sourceUri, path) {
    return replaceFile(
      decodeURIComponent(sourceUri.replace(/^file:\/\//, '')),
      path,
    );
  },

  async listFiles(directory) {
    const entries = (await hasPath(directory))
      ? await readDir(resolvePath(directory))
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({name, size, mtime}) => ({
        name,
        byteCount: size,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }));
  },

  async getFreeByteCount() {
    return (await getFSInfo()).freeSpace;
  },

  readBase64(path) {
    return readFile(resolvePath(path), 'base64');
  },

  async getUploadPart(path, mediaType) {
    return {
      uri: await getFileUri(path),
      name: getFileName(path),
      type: mediaType,
    };
  },
};
