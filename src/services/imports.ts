import {MAX_IMPORT_BYTE_COUNT, type ImportPreview} from '../domain/imports';
import type {PickedDocument} from '../platform/files';
import type {ApiClient} from './client';
import {ApiError} from './errors';

const UPLOAD_TIMEOUT_MS = 120_000;

export async function previewImport(
  client: ApiClient,
  clubId: string,
  {byteCount, uploadPart}: PickedDocument,
): Promise<ImportPreview> {
  // Refused before the upload, with the error that the server would return after it.
  if (byteCount !== null && byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ApiError(
      413,
      'import_too_large',
      `byteCount=${byteCount} exceeds maxByteCount=${MAX_IMPORT_BYTE_COUNT}`,
    );
  }
  const form = new FormData();
  form.append('file', uploadPart as Blob);
  const response = await client.postForm(
    `/clubs/${clubId}/imports/preview`,
    form,
    {timeout: UPLOAD_TIMEOUT_MS},
  );
  return response.data;
}
