import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import type {DocumentPicker} from '../files';
import {hasNativeErrorCode} from './errors';

// The app refuses a larger file by its `byteCount`, and copying it would only delay that message.
const MAX_COPY_BYTES = 50_000_000;

/** An Android `content://` stream may have no length, which an upload needs. */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copy of fileName=${fileName} failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers label GPX and KML files inconsistently.
      const [file] = await pick({mode: 'import'});
      const name = file.name ?? 'document';
      const uri =
        (file.size ?? 0) > MAX_COPY_BYTES
          ? file.uri
          : await copyToCache(file.uri, name);
      const type = file.type ?? 'application/octet-stream';
      return {name, byteCount: file.size, uploadPart: {uri, name, type}};
    } catch (error) {
      if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};
