import type {UploadPart} from '../platform/files';
import type {ApiClient} from './client';

const UPLOAD_TIMEOUT_MS = 180_000;

export async function uploadPhoto(
  client: ApiClient,
  {id, logId}: {id: string; logId: string},
  file: UploadPart,
): Promise<void> {
  const body = new FormData();
  body.append('id', id);
  body.append('logId', logId);
  body.append('file', file as Blob);
  await client.postForm('/photos', body, {timeout: UPLOAD_TIMEOUT_MS});
}
