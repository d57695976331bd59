import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {getMoonPhase} from '../../../domain/sun';
import {useClub} from '../../../hooks/useClubRecords';
import {useSunTimes} from '../../../hooks/useSunTimes';
import {formatInstant} from '../../../i18n/dates';
import {usePalette} from '../../../theme/ThemeScope';
import {MoonDisc} from './MoonDisc';

interface SunEventProps {
  date: string;
  event: 'sunrise' | 'sunset';
}

function SunEvent({date, event}: SunEventProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'conditions'});
  const {timezone} = useClub();
  const timeMs = useSunTimes(date)[`${event}Ms`];
  return (
    <View
      accessible
      className={event === 'sunrise' ? 'items-start' : 'items-end'}>
      <AppText variant="heading">
        {timeMs === null
          ? t('noSunEvent')
          : formatInstant(timeMs, timezone, date)}
      </AppText>
      <AppText variant="caption" color="muted">
        {t(event)}
      </AppText>
    </View>
  );
}

function SunArc(): ReactNode {
  const color = usePalette()['chart-am'];
  return (
    <View aria-hidden className="flex-1">
      <Svg width="100%" height={40} viewBox="0 0 120 40">
        <Path
          d="M2 38Q60-12 118 38"
          fill={color}
          fillOpacity={0.12}
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Circle cx={60} cy={13} r={12} fill={color} opacity={0.2} />
        <Circle cx={60} cy={13} r={7} fill={color} />
      </Svg>
    </View>
  );
}

export function SunAndMoonCard({date}: {date: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'conditions'});
  const moonPhase = getMoonPhase(date, useClub().timezone);
  return (
    <ListCard>
      <View className="flex-row items-center gap-3 py-2">
        <SunEvent date={date} event="sunrise" />
        <SunArc />
        <SunEvent date={date} event="sunset" />
      </View>
      <ListRow
        accessible
        leading={<MoonDisc {...moonPhase} />}
        title={t(`moonPhases.${moonPhase.name}`)}
        subtitle={t('moonIllumination', {
          percent: Math.round(moonPhase.illuminatedFraction * 100),
        })}
      />
    </ListCard>
  );
}
