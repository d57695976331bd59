import type {ComponentType, Ref} from 'react';

export interface MapFrameHandle {
  /** Delivers `message` to the page as the `data` of a `message` event. */
  postMessage(message: string): void;
}

export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  /** A self-contained page. It replies through `window.ReactNativeWebView.postMessage`. */
  html: string;
  title: string;
  onMessage(message: string): void;
}

/** A transparent web view that fills its parent, and reloads after the OS terminates its process. */
export type MapFrameComponent = ComponentType<MapFrameProps>;

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:MM`: a wall-clock value, independent of the device's timezone. */
  value: string;
  maxDate?: string;
  onConfirm(value: string): void;
  /** Called after a confirmation or a cancellation. */
  onClose(): void;
}

/** A modal picker that is shown while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
