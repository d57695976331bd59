import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {listStepsAround, type ForecastStep} from '../../../domain/forecast';
import {getWallClock, HOUR_MS} from '../../../domain/slots';
import {getDisplayValue} from '../../../domain/units';
import {getWindFromDeg, getWindSector} from '../../../domain/wind';
import {useClub} from '../../../hooks/useClubRecords';
import {formatHour} from '../../../i18n/dates';
import {joinDetails} from '../../../i18n/text';
import {formatQuantity} from '../../../i18n/units';
import {formatWind} from '../../../i18n/weather';
import {usePalette} from '../../../theme/ThemeScope';

const VISIBLE_RADIUS_MS = 2 * HOUR_MS;
// Points south, the way that a north wind blows.
const ARROW_PATH = 'M12 21 5.5 4.5 12 8l6.5-3.5z';

interface StepColumnProps {
  step: ForecastStep;
  isSelected: boolean;
}

interface HourlyForecastProps {
  steps: ForecastStep[];
  selectedStep: ForecastStep;
}

function StepColumn({step, isSelected}: StepColumnProps): ReactNode {
  const {timezone, units} = useClub();
  const palette = usePalette();
  const {tempC = null, windSpeedMs = null} = step;
  const windFromDeg = getWindFromDeg(step);
  const {time} = getWallClock(Date.parse(step.time), timezone);
  const hour = formatHour(Number(time.slice(0, 2)));
  const temperature =
    tempC !== null && formatQuantity('temperature', tempC, units);
  // The speed's unit does not fit in a column. The card's title has it.
  const windParts = [
    windFromDeg !== null && getWindSector(windFromDeg),
    windSpeedMs !== null &&
      String(getDisplayValue('windSpeed', windSpeedMs, units)),
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([hour, formatWind(step, units), temperature])}
      className={`grow items-center gap-0.5 rounded-field py-2 ${isSelected ? 'bg-surface-raised' : 'bg-transparent'}`}>
      <AppText variant="badge" color="muted">
        {hour}
      </AppText>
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
        {windParts.filter(Boolean).join(' ') || '–'}
      </AppText>
      <AppText variant="badge" color="muted">
        {temperature || '–'}
      </AppText>
    </View>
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
        <StepColumn
          key={step.time}
          step={step}
          isSelected={step === selectedStep}
        />
      ))}
    </View>
  );
}
