/** A file in the form that the host's `FormData` accepts. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

export interface FileEntry {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** A response whose Content-Type lacks this prefix, such as a captive portal's, is discarded. */
  mediaTypePrefix: string;
}

export interface DownloadResult {
  isStored: boolean;
  status: number;
  mediaType: string;
  byteCount: number;
}

/**
 * Files in the app's documents directory. Paths are relative, because the absolute path changes
 * with an iOS update. Parent directories are created as needed.
 */
export interface FileStore {
  /** Stores a 200 response whole or not at all. Rejects on a network error, timeout or full disk. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Moves a picker's temporary file into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Lists the files directly in `directory`. A missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readBase64(path: string): Promise<string>;
  /** Returns a URI for `<Image>`, valid until the app restarts. */
  getFileUri(path: string): Promise<string>;
  getUploadPart(path: string, mediaType: string): Promise<UploadPart>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}

/** An upright JPEG whose long edge is at most 2048 pixels. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  | {status: 'picked'; photos: PickedPhoto[]}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickerResult>;
}

export interface PickedDocument {
  name: string;
  byteCount: number | null;
  uploadPart: UploadPart;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
