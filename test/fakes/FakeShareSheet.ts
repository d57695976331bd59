import type {ShareSheet} from '../../src/platform/device';

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: {path: string; mediaType: string}[] = [];

  async shareText(message: string): Promise<void> {
    this.sharedTexts.push(message);
  }

  async shareFile(path: string, mediaType: string): Promise<void> {
    this.sharedFiles.push({path, mediaType});
  }
}
