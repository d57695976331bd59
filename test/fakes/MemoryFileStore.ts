import {isWithinPath} from '../../dev/fakes/filePaths';
import type {Clock} from '../../src/platform/device';
import {
  getFileName,
  getParentDirectory,
  isStorableResponse,
} from '../../src/platform/fileRules';
import type {
  DownloadRequest,
  DownloadResult,
  FileEntry,
  FileStore,
  UploadPart,
} from '../../src/platform/files';
import {FakeClock} from './FakeClock';

interface FileContent {
  base64: string;
  byteCount: number;
}

export interface DownloadResponse extends FileContent {
  status: number;
  mediaType: string;
}

const DEFAULT_CONTENT: FileContent = {base64: 'AAAA', byteCount: 3};

export class MemoryFileStore implements FileStore {
  /** While true, every write rejects and changes nothing. */
  isFull = false;
  freeByteCount = 10e9;
  /** Serves downloads. Reject to simulate a network error. */
  handleDownload: (request: DownloadRequest) => Promise<DownloadResponse> =
    async ({mediaTypePrefix}) => ({
      ...DEFAULT_CONTENT,
      status: 200,
      mediaType: mediaTypePrefix,
    });

  readonly downloadRequests: DownloadRequest[] = [];
  private readonly filesByPath = new Map<
    string,
    FileContent & {modifiedAtMs: number}
  >();

  constructor(private readonly clock: Clock = new FakeClock()) {}

  writeFile(path: string, content = DEFAULT_CONTENT): void {
    if (this.isFull) {
      throw new Error(`ENOSPC: no space left for path=${path}`);
    }
    this.filesByPath.set(path, {
      ...content,
      modifiedAtMs: this.clock.getTimeMs(),
    });
  }

  listPaths(): string[] {
    return [...this.filesByPath.keys()];
  }

  async downloadFile(request: DownloadRequest): Promise<DownloadResult> {
    this.downloadRequests.push(request);
    const {base64, ...metadata} = await this.handleDownload(request);
    const isStored = isStorableResponse(request, metadata);
    if (isStored) {
      this.writeFile(request.path, {base64, byteCount: metadata.byteCount});
    }
    return {...metadata, isStored};
  }

  async importFile(_sourceUri: string, path: string): Promise<void> {
    this.writeFile(path);
  }

  async hasFile(path: string): Promise<boolean> {
    return this.filesByPath.has(path);
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return [...this.filesByPath]
      .filter(([path]) => getParentDirectory(path) === directory)
      .map(([path, {byteCount, modifiedAtMs}]) => ({
        name: getFileName(path),
        byteCount,
        modifiedAtMs,
      }));
  }

  async readBase64(path: string): Promise<string> {
    const file = this.filesByPath.get(path);
    if (!file) {
      throw new Error(`ENOENT: path=${path} does not exist`);
    }
    return file.base64;
  }

  async getFileUri(path: string): Promise<string> {
    return `file:///documents/${path}`;
  }

  async getUploadPart(path: string, mediaType: string): Promise<UploadPart> {
    return {
      uri: await this.getFileUri(path),
      name: getFileName(path),
      type: mediaType,
    };
  }

  async getFreeByteCount(): Promise<number> {
    return this.isFull ? 0 : this.freeByteCount;
  }

  async removePath(rootPath: string): Promise<void> {
    this.listPaths()
      .filter(path => isWithinPath(path, rootPath))
      .forEach(path => this.filesByPath.delete(path));
  }
}
