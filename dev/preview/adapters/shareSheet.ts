import type {ShareSheet} from '../../../src/platform/device';
import {getFileName} from '../../../src/platform/fileRules';
import {fileStore} from './fileStore';
import {showSystemDialog} from './systemDialog';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    showSystemDialog({
      title: 'Share',
      text: message,
      action: {
        label: 'Copy',
        onClick: () => navigator.clipboard.writeText(message),
      },
    });
  },

  async shareFile(path) {
    const link = document.createElement('a');
    link.href = await fileStore.getFileUri(path);
    link.download = getFileName(path);
    link.click();
  },
};
