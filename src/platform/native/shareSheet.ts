import Share from 'react-native-share';
import type {ShareSheet} from '../device';
import {fileStore} from './fileStore';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  // Android can share only from the directories in res/xml/shared_file_paths.xml.
  async shareFile(path, mediaType) {
    const url = await fileStore.getFileUri(path);
    await Share.open({url, type: mediaType, failOnCancel: false});
  },
};
