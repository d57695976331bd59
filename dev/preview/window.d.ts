import type {PreviewAdapters} from './adapters';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console control the fakes. */
    adapters: PreviewAdapters;
    /** Switches night mode from any screen. */
    setNightMode(isNightMode: boolean): void;
  }
}
