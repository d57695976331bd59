import {useCallback, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {notifyFailure} from '../../../components/Toast';
import type {Coordinates} from '../../../domain/records';
import {useLocateDevice} from '../../../hooks/useLocateDevice';
import type {MapHandle} from '../../../map/MapView';

export interface LocateButton {
  isCenteredOnUser: boolean;
  isLocating: boolean;
  /** Alternates between the user's position and the whole property. */
  toggleCenter(): Promise<void>;
}

export function useLocateButton(
  mapRef: RefObject<MapHandle | null>,
): LocateButton & {userPosition: Coordinates | null} {
  const {t} = useTranslation('translation', {keyPrefix: 'map.location'});
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null);
  const [isCenteredOnUser, setIsCenteredOnUser] = useState(false);
  const {mutateAsync: locateDevice, isPending: isLocating} = useLocateDevice();

  const toggleCenter = useCallback(async () => {
    const result = isCenteredOnUser ? null : await locateDevice();
    setIsCenteredOnUser(result?.status === 'located');
    if (result?.status === 'located') {
      setUserPosition(result.position);
      mapRef.current?.centerOn(result.position);
      return;
    }
    mapRef.current?.fitProperty();
    if (result) {
      notifyFailure(t(result.status));
    }
  }, [isCenteredOnUser, locateDevice, mapRef, t]);

  return {userPosition, isCenteredOnUser, isLocating, toggleCenter};
}
