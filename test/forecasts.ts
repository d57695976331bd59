import {screen} from '@testing-library/react-native';
import type {Forecast, ForecastStep} from '../src/domain/forecast';
import type {ClubRecords} from '../src/domain/records';
import {HOUR_MS, serializeInstant} from '../src/domain/slots';
import {NOW} from './builders';
import {createSignedInDevice, renderApp} from './renderApp';

/** Returns 36 hourly steps from `NOW`. The default wind is NW at 7 mph. */
export function buildForecast(fields: Partial<ForecastStep> = {}): Forecast {
  return {
    fetchedAt: NOW,
    attribution: 'Test weather',
    steps: Array.from({length: 36}, (_, index) => ({
      time: serializeInstant(Date.parse(NOW) + index * HOUR_MS),
      windFromDeg: 315,
      windSpeedMs: 3.1,
      tempC: 4,
      symbol: 'clear',
      ...fields,
    })),
  };
}

/** Launches the app and waits until the map shows the default forecast. */
export async function renderMapWithForecast(
  records: Partial<ClubRecords> = {},
) {
  const device = await createSignedInDevice(records);
  device.api.routes['GET /weather/forecast'] = () => buildForecast();
  renderApp(device);
  await screen.findByRole('button', {name: 'Wind NW 7 mph'});
  return device;
}
