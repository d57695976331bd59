import Sun from 'iconsax-react-nativejs/dist/cjs/Sun1';
import SunFog from 'iconsax-react-nativejs/dist/cjs/SunFog';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {getMoonPhase, type MoonPhase} from '../../../domain/sun';
import {useClub} from '../../../hooks/useClubRecords';
import {useSunTimes} from '../../../hooks/usePropertyCenter';
import {formatInstant} from '../../../i18n/dates';
import {usePalette} from '../../../theme/ThemeScope';

const SUN_EVENTS = [
  {event: 'sunrise', glyph: Sun},
  {event: 'sunset', glyph: SunFog},
] as const;
const MOON_RADIUS = 11;

function MoonDisc({illuminatedFraction, isWaxing}: MoonPhase): ReactNode {
  const color = usePalette()['chart-pm'];
  // The lit area lies between the right limb and the terminator, which is half an ellipse.
  const terminatorRadius = MOON_RADIUS * Math.abs(2 * illuminatedFraction - 1);
  const sweepFlag = Number(illuminatedFraction > 0.5);
  const litPath = [
    `M0 ${-MOON_RADIUS}`,
    `A${MOON_RADIUS} ${MOON_RADIUS} 0 0 1 0 ${MOON_RADIUS}`,
    `A${terminatorRadius} ${MOON_RADIUS} 0 0 ${sweepFlag} 0 ${-MOON_RADIUS}`,
  ].join('');
  return (
    <View aria-hidden className="rounded-full bg-chart-pm/15">
      <Svg width={40} height={40} viewBox="-20 -20 40 40">
        <Circle r={MOON_RADIUS} fill={color} opacity={0.25} />
        <Path
          d={litPath}
          fill={color}
          transform={`rotate(${isWaxing ? 0 : 180})`}
        />
      </Svg>
    </View>
  );
}

export function SunAndMoonCard({date}: {date: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'conditions'});
  const {timezone} = useClub();
  const sunTimes = useSunTimes(date);
  const moonPhase = getMoonPhase(date, timezone);
  return (
    <ListCard>
      <View className="flex-row">
        {SUN_EVENTS.map(({event, glyph}) => {
          const timeMs = sunTimes[`${event}Ms`];
          return (
            <View key={event} className="flex-1">
              <ListRow
                accessible
                leading={<Avatar glyph={glyph} tone="warning" />}
                title={
                  timeMs === null
                    ? t('noSunEvent')
                    : formatInstant(timeMs, timezone, date)
                }
                subtitle={t(event)}
              />
            </View>
          );
        })}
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
