import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {ListRow} from '../../../components/ListRow';
import {Skeleton} from '../../../components/Skeleton';
import {getWeatherGlyph} from '../../../components/weatherGlyphs';
import type {ForecastStep} from '../../../domain/forecast';
import type {DateSlot} from '../../../domain/slots';
import {getWindFromDeg, getWindSector} from '../../../domain/wind';
import {useClub} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {useForecast, useSlotForecast} from '../../../hooks/useForecast';
import {formatAge} from '../../../i18n/dates';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {joinDetails} from '../../../i18n/text';
import {formatWeatherSymbol, formatWind} from '../../../i18n/weather';
import {HourlyForecast} from './HourlyForecast';

function StepSummary({step}: {step: ForecastStep}): ReactNode {
  const {t} = useTranslation();
  const {units} = useClub();
  const windFromDeg = getWindFromDeg(step);
  const downwindSector =
    windFromDeg === null ? undefined : getWindSector((windFromDeg + 180) % 360);
  return (
    <ListRow
      leading={<Avatar glyph={getWeatherGlyph(step.symbol)} tone="accent" />}
      title={joinDetails([
        formatWind(step, units),
        formatWeatherSymbol(step.symbol),
      ])}
      subtitle={
        downwindSector &&
        t('conditions.scent', {direction: t(`directions.${downwindSector}`)})
      }
    />
  );
}

export function ForecastCard({dateSlot}: {dateSlot: DateSlot}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'conditions'});
  const {data: forecast, error, isFetching, refetch} = useForecast();
  const step = useSlotForecast(dateSlot);
  const nowMs = useCurrentTimeMs();
  if (!forecast && !error) {
    return <Skeleton rowCount={2} />;
  }

  const errorMessage = error ? getErrorMessage(error) : undefined;
  const refreshButton = (
    <LinkButton
      label={t('refresh')}
      isDisabled={isFetching}
      onPress={refetch}
    />
  );
  if (!forecast) {
    return (
      <ListCard>
        <ListRow
          leading={<Avatar glyph={CloudCross} />}
          title={t('noForecast')}
          subtitle={errorMessage}
        />
        {refreshButton}
      </ListCard>
    );
  }

  return (
    <ListCard>
      {step ? (
        <>
          <StepSummary step={step} />
          <HourlyForecast steps={forecast.steps} selectedStep={step} />
        </>
      ) : (
        <ListRow
          leading={<Avatar glyph={CloudCross} />}
          title={t('beyondForecast')}
        />
      )}
      <View className="flex-row items-center gap-3 py-1">
        <View className="flex-1">
          <AppText variant="caption">
            {t('updated', {
              age: formatAge(nowMs - Date.parse(forecast.fetchedAt)),
            })}
          </AppText>
          <AppText variant="caption" color="muted">
            {forecast.attribution}
          </AppText>
        </View>
        {refreshButton}
      </View>
      {errorMessage && (
        <AppText variant="caption" color="warning" className="pb-2">
          {errorMessage}
        </AppText>
      )}
    </ListCard>
  );
}
