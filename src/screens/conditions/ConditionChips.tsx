import SunFog from 'iconsax-react-nativejs/dist/cjs/SunFog';
import Wind from 'iconsax-react-nativejs/dist/cjs/Wind';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingChip} from '../../components/FloatingChip';
import {DAY_MS} from '../../domain/slots';
import {useClub} from '../../hooks/useClubRecords';
import {useCurrentTimeMs, useSelectedSlot} from '../../hooks/useClubTime';
import {useForecast, useSlotForecast} from '../../hooks/useForecast';
import {useSunTimes} from '../../hooks/useSunTimes';
import {formatInstant} from '../../i18n/dates';
import {formatWind} from '../../i18n/weather';
import {BestBetsSheet} from './BestBetsSheet';
import {ConditionsSheet} from './ConditionsSheet';

function WindChip({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'conditions'});
  const {units} = useClub();
  const nowMs = useCurrentTimeMs();
  const {data: forecast} = useForecast();
  const wind = formatWind(useSlotForecast(useSelectedSlot()) ?? {}, units);
  if (!forecast || !wind) {
    return null;
  }
  const ageDays = Math.floor((nowMs - Date.parse(forecast.fetchedAt)) / DAY_MS);
  const isStale = ageDays > 0;
  const label = isStale ? t('staleWind', {wind, count: ageDays}) : wind;
  return (
    <FloatingChip
      glyph={Wind}
      label={label}
      color={isStale ? 'warning' : 'foreground'}
      accessibilityLabel={t('windLabel', {wind: label})}
      onPress={onPress}
    />
  );
}

function SunChip({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'conditions'});
  const {timezone} = useClub();
  const {date, slot} = useSelectedSlot();
  const event = slot === 'am' ? 'sunrise' : 'sunset';
  const timeMs = useSunTimes(date)[`${event}Ms`];
  if (timeMs === null) {
    return null;
  }
  const time = formatInstant(timeMs, timezone, date);
  return (
    <FloatingChip
      glyph={SunFog}
      label={time}
      accessibilityLabel={`${t(event)} ${time}`}
      onPress={onPress}
    />
  );
}

export function ConditionChips(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'conditions' | 'bestBets'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <WindChip onPress={() => setOpenSheet('conditions')} />
      <SunChip onPress={() => setOpenSheet('conditions')} />
      {openSheet === 'conditions' && (
        <ConditionsSheet
          onOpenBestBets={() => setOpenSheet('bestBets')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'bestBets' && <BestBetsSheet onClose={closeSheet} />}
    </>
  );
}
