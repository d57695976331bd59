import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Sheet, SheetTitle} from '../../components/Sheet';
import {useClub} from '../../hooks/useClubRecords';
import {useSelectedSlot, useToday} from '../../hooks/useClubTime';
import {useSlotForecast} from '../../hooks/useForecast';
import {useSlotIndex} from '../../hooks/useSlotIndex';
import {formatSlot} from '../../i18n/dates';
import {joinDetails} from '../../i18n/text';
import {formatWind} from '../../i18n/weather';
import {RankedStandList} from './components/RankedStandList';

/** Closes itself once the member books a stand, or follows a link to another screen. */
export function BestBetsSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bestBets'});
  const dateSlot = useSelectedSlot();
  const slotLabel = formatSlot(dateSlot, useToday());
  const wind = formatWind(useSlotForecast(dateSlot) ?? {}, useClub().units);

  const bookingId = useSlotIndex().findOwnBooking(dateSlot)?.id;
  const [initialBookingId] = useState(bookingId);
  const shouldClose = !useIsFocused() || bookingId !== initialBookingId;
  useEffect(() => {
    if (shouldClose) {
      onClose();
    }
  }, [shouldClose, onClose]);

  const header = (
    <View>
      <SheetTitle title={t('title')} />
      <AppText variant="caption" color="muted">
        {joinDetails([slotLabel, wind])}
      </AppText>
    </View>
  );
  return (
    <Sheet title={t('title')} header={header} onClose={onClose}>
      <RankedStandList dateSlot={dateSlot} onLeave={onClose} />
    </Sheet>
  );
}
