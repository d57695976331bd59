import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {
  getWindFromDeg,
  listStepsAround,
  type ForecastStep,
} from '../../../domain/forecast';
import {getWallClock, HOUR_MS} from '../../../domain/slots';
import {getWindSector} from '../../../domain/wind';
import {useClub} from '../../../hooks/useClubRecords';
import {formatHour} from '../../../i18n/dates';
import {formatQuantity} from '../../../i18n/units';
import {usePalette} from '../../../theme/ThemeScope';

const VISIBLE_RADIUS_MS = 2 * HOUR_MS;
// Points south, the way that a north wind blows.
const ARROW_PATH = 'M12 21 5.5 4.5 12 8l6.5-3.5z';

interface HourlyForecastProps {
  steps: ForecastStep[];
  selectedStep: ForecastStep;
}

function StepValue({children}: {children: string}): ReactNode {
  return (
    <AppText variant="badge" color="muted" className="text-center">
      {children}
    </AppText>
  );
}

function StepValues({step}: {step: ForecastStep}): ReactNode {
  const {timezone, units} = useClub();
  const palette = usePalette();
  const {tempC = null, windSpeedMs = null} = step;
  const windFromDeg = getWindFromDeg(step);
  const {time} = getWallClock(Date.parse(step.time), timezone);
  return (
    <>
      <StepValue>{formatHour(Number(time.slice(0, 2)))}</StepValue>
      <Svg width={24} height={24}>
        {windFromDeg !== null && (
          <Path
            d={ARROW_PATH}
            fill={palette.link}
            transform={`rotate(${windFromDeg} 12 12)`}
          />
        )}
      </Svg>
      <AppText variant="label">
        {windFromDeg === null ? '–' : getWindSector(windFromDeg)}
      </AppText>
      {windSpeedMs !== null && (
        <StepValue>{formatQuantity('windSpeed', windSpeedMs, units)}</StepValue>
      )}
      {tempC !== null && (
        <StepValue>{formatQuantity('temperature', tempC, units)}</StepValue>
      )}
    </>
  );
}

export function HourlyForecast({
  steps,
  selectedStep,
}: HourlyForecastProps): ReactNode {
  const timeMs = Date.parse(selectedStep.time);
  return (
    <View className="-mx-2 flex-row">
      {listStepsAround(steps, timeMs, VISIBLE_RADIUS_MS).map(step => (
        <View
          key={step.time}
          accessible
          className={`flex-1 items-center gap-0.5 rounded-field py-2 ${step === selectedStep ? 'bg-surface-raised' : 'bg-transparent'}`}>
          <StepValues step={step} />
        </View>
      ))}
    </View>
  );
}
