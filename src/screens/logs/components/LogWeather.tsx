import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {buildDraftFromLog} from '../../../domain/logDrafts';
import type {HuntLog} from '../../../domain/records';
import {useDraftWeather} from '../../../hooks/useDraftWeather';
import {WeatherCard} from './WeatherCard';

/** Shows the stored weather. It promises a fill unless the server has no weather source. */
export function LogWeather({log}: {log: HuntLog}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'weather'});
  const {isConfigured} = useDraftWeather(buildDraftFromLog(log));
  return (
    <WeatherCard
      weather={log.weather}
      pendingText={t(isConfigured ? 'pending' : 'notConfigured')}
    />
  );
}
