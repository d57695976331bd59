import type {Coordinates} from '../domain/records';

export type Unsubscribe = () => void;

export interface Clock {
  getTimeMs(): number;
}

export interface NetworkMonitor {
  /** Reports the radio's state. It is a hint to retry; it does not prove that the API responds. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type LocationResult =
  | {status: 'located'; position: Coordinates; accuracyMeters: number}
  | {status: 'denied' | 'unavailable'};

export interface LocationProvider {
  /** Shows the system prompt if the user has not decided yet. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts and never rejects. Resolves to `unavailable` after `timeoutMs`. */
  getCurrentPosition(timeoutMs: number): Promise<LocationResult>;
}

export interface LinkSource {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Both methods also resolve when the user cancels. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  /** `path` is a `FileStore` path. */
  shareFile(path: string, mediaType: string): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string | null;
  fullName: string | null;
}

export interface AppleSignIn {
  isSupported: boolean;
  /** Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
