import type {Coordinates} from '../../src/domain/records';
import type {LocationProvider, LocationResult} from '../../src/platform/device';

export class FakeLocationProvider implements LocationProvider {
  isPermissionGranted = true;
  /** Null simulates a device without a fix. */
  position: Coordinates | null = null;
  accuracyMeters = 5;

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async getCurrentPosition(): Promise<LocationResult> {
    if (!this.isPermissionGranted) {
      return {status: 'denied'};
    }
    const {position, accuracyMeters} = this;
    return position
      ? {status: 'located', position, accuracyMeters}
      : {status: 'unavailable'};
  }
}
