import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import LocationSlash from 'iconsax-react-nativejs/dist/cjs/LocationSlash';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useLocateDevice} from '../../../hooks/useLocateDevice';

/** Asks for the permission and starts the GPS in advance, so that neither delays the check-in. */
export function LocationNotice(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.location'});
  const {mutate: locateDevice, data} = useLocateDevice();
  useEffect(() => {
    locateDevice();
  }, [locateDevice]);

  const status = data?.status ?? 'located';
  return (
    <Notice
      tone="neutral"
      glyph={status === 'located' ? Location : LocationSlash}
      message={t(status)}
    />
  );
}
