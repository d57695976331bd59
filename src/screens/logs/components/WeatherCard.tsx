import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {getWeatherGlyph} from '../../../components/weatherGlyphs';
import type {Weather} from '../../../domain/records';
import {getWallClock} from '../../../domain/slots';
import {useClub} from '../../../hooks/useClubRecords';
import {formatDate, formatTimeOfDay} from '../../../i18n/dates';
import {joinDetails} from '../../../i18n/text';
import {formatQuantity} from '../../../i18n/units';
import {formatWeatherSymbol, formatWind} from '../../../i18n/weather';

interface WeatherCardProps {
  weather: Weather | null;
  /** Shown until the weather source has supplied values. */
  pendingText: string;
  /** A control at the end of the first row. */
  action?: ReactNode;
  /** A control at the end of the last row. */
  footerAction?: ReactNode;
}

function WeatherMeasures({weather}: {weather: Weather}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'weather'});
  const {units} = useClub();
  const {pressureHpa, humidityPct = null} = weather;
  const measures = [
    {label: t('wind'), text: formatWind(weather, units)},
    {
      label: t('pressure'),
      text: pressureHpa && formatQuantity('pressure', pressureHpa, units),
    },
    {
      label: t('humidity'),
      text:
        humidityPct !== null && t('percent', {value: Math.round(humidityPct)}),
    },
  ].filter(measure => measure.text);

  return (
    measures.length > 0 && (
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {measures.map(({label, text}) => (
          <View key={label} accessible className="grow">
            <AppText variant="strong">{text}</AppText>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    )
  );
}

export function WeatherCard({
  weather,
  pendingText,
  action,
  footerAction,
}: WeatherCardProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'weather'});
  const {units, timezone} = useClub();
  const {
    tempC = null,
    cloudPct = null,
    symbol,
    sourceTime,
    approximate,
    attribution,
    editedFields = [],
  } = weather ?? {};
  const headline = joinDetails([
    tempC !== null && formatQuantity('temperature', tempC, units),
    formatWeatherSymbol(symbol),
  ]);
  const footnote = joinDetails([
    cloudPct !== null && t('cloudCover', {value: Math.round(cloudPct)}),
    attribution,
    editedFields.length > 0 && t('edited'),
  ]);

  function describeSource(): string {
    if (!sourceTime) {
      return pendingText;
    }
    const {date, time} = getWallClock(Date.parse(sourceTime), timezone);
    return t(approximate ? 'approximate' : 'atStand', {
      date: formatDate(date, 'monthDay'),
      time: formatTimeOfDay(time),
    });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Icon
          glyph={symbol ? getWeatherGlyph(symbol) : CloudChange}
          color={symbol ? 'chart-am' : 'muted'}
          size={34}
        />
        <View className="flex-1">
          <AppText variant="heading">{headline || t('title')}</AppText>
          <AppText
            aria-live="polite"
            variant="caption"
            color={approximate ? 'warning' : 'muted'}>
            {describeSource()}
          </AppText>
        </View>
        <View className="-mr-2">{action}</View>
      </View>
      {weather && <WeatherMeasures weather={weather} />}
      {footnote || footerAction ? (
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" color="muted" className="flex-1">
            {footnote}
          </AppText>
          <View className="-my-3">{footerAction}</View>
        </View>
      ) : null}
    </Card>
  );
}
