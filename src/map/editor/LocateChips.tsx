import Gps from 'iconsax-react-nativejs/dist/cjs/Gps';
import Keyboard from 'iconsax-react-nativejs/dist/cjs/Keyboard';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {requestConfirmation} from '../../components/Confirmation';
import {FloatingChip} from '../../components/FloatingChip';
import {notifyFailure} from '../../components/Toast';
import {roundCoordinates} from '../../domain/coordinates';
import type {Coordinates} from '../../domain/records';
import {useAdapters} from '../../hooks/contexts';
import {useLocateDevice} from '../../hooks/useLocateDevice';
import type {LocationResult} from '../../platform/device';
import {CoordinatesSheet} from './CoordinatesSheet';

export interface LocateChipsProps {
  /** `accuracyMeters` is undefined for typed coordinates. */
  onLocate(position: Coordinates, accuracyMeters?: number): void;
}

/** Obtains a position from the GPS or from typed coordinates. */
export function LocateChips({onLocate}: LocateChipsProps): ReactNode {
  const {t} = useTranslation();
  const adapters = useAdapters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {mutate: locateDevice, isPending} = useLocateDevice();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('mapView.locationDenied.title'),
      message: t('mapView.locationDenied.message'),
      confirmLabel: t('common.openSettings'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await adapters.openSystemSettings();
    }
  }

  function handleResult(result: LocationResult): void {
    if (result.status === 'located') {
      onLocate(roundCoordinates(result.position), result.accuracyMeters);
    } else if (result.status === 'denied') {
      offerSettings();
    } else {
      notifyFailure(t('map.location.unavailable'));
    }
  }

  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap gap-x-1.5">
      <FloatingChip
        glyph={Gps}
        label={t(isPending ? 'mapView.locating' : 'mapView.useGps')}
        color={isPending ? 'muted' : undefined}
        onPress={() => locateDevice(undefined, {onSuccess: handleResult})}
      />
      <FloatingChip
        glyph={Keyboard}
        label={t('mapView.coordinates.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CoordinatesSheet
          onSubmit={onLocate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
